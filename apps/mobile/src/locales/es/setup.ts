import type { setup as english } from "../en/setup";

export const setup: typeof english = {
  scan: {
    pick: "Elige tu unidad",
    unnamed: "Unidad de relés",
    alreadyAdded: "Ya añadida",
    added: "Se ha añadido «{{name}}». Elige la siguiente unidad.",
    stillLooking: "Buscando más…",
    again: "Buscar de nuevo",
    retry: "Reintentar",
    looking: {
      title: "Buscando unidades",
      text: "Mantén el teléfono cerca de la unidad.",
    },
    finished: {
      title: "No se encontraron unidades",
      text: "Acércate, o apaga y enciende la unidad. Permanece oculta mientras otro teléfono está conectado.",
    },
    tooOften: {
      title: "Demasiadas búsquedas",
      text: "Android solo permite unas pocas búsquedas seguidas. Espera medio minuto y reinténtalo.",
    },
    failed: {
      title: "La búsqueda falló",
      text: "Desactiva y activa el Bluetooth y reinténtalo.",
    },
    denied: {
      title: "Falta el permiso de Bluetooth",
      text: "La app encuentra y configura las unidades por Bluetooth. Permítelo en Ajustes y la búsqueda empezará sola.",
    },
    off: {
      title: "El Bluetooth está desactivado",
      text: "Actívalo y la búsqueda empezará sola.",
    },
    unsupported: {
      title: "No hay Bluetooth",
      text: "Hace falta un teléfono con Bluetooth de baja energía.",
    },
    locationOff: {
      title: "La ubicación está desactivada",
      text: "Esta versión de Android solo busca con la ubicación activada. La app nunca lee tu ubicación.",
    },
  },
  setup: {
    step: "Paso {{step}} de {{steps}}",
    pinTitle: "PIN",
    nameTitle: "Nombra la unidad",
    connecting: "Conectando con {{name}}",
    pairingHint: "Acepta si el teléfono pide emparejar.",
    notConnected: "No se pudo conectar con {{name}}",
    chooseAnother: "Elegir otra unidad",
    updatesRecord: "Esta unidad ya está en este teléfono. Al guardar se actualiza.",
    busy: "{{name}} está ocupada",
    needsSetup: "Hay que configurar {{name}} de nuevo",
    saveAndAdd: "Guardar y añadir otra",
    copyFrom: "Copiar los canales de «{{name}}»",
    copyHint: "Al guardar, verás qué hará cada carga antes de copiar nada.",
    skipCopy: "Omitir",
    same: {
      title: "¿Configurar {{name}} como «{{model}}»?",
      network: "Usa el mismo PIN y se conecta a «{{ssid}}».",
      bluetoothOnly:
        "Usa el mismo PIN y no se conecta a ninguna red. Si no está en una, solo se llega a ella por Bluetooth.",
      pinOnly: "Usa el mismo PIN.",
      hasPin: "Esta unidad ya tiene PIN. Si es distinto, se gasta un intento.",
      both: "Usar el mismo PIN y la misma red",
      pin: "Usar el mismo PIN",
      createOther: "Crear otro PIN",
      enterOther: "Escribir otro PIN",
      joinAgain: "Conectar a «{{ssid}}» como «{{model}}»",
    },
    bluetoothOnly: {
      choose: "Usar solo Bluetooth",
      title: "Solo Bluetooth",
      clock:
        "Sin Wi-Fi, solo se llega a la unidad de cerca. Puede que su reloj nunca se sincronice y que los horarios fallen.",
      later: "Con Cambiar Wi-Fi, en sus ajustes, puedes añadir una red más tarde.",
      keepsAddress: "Su dirección guardada, {{ip}}, se conserva para cuando vuelva su Wi-Fi.",
    },
    lan: {
      label: "Desde este teléfono",
      checking: "Comprobando",
      reached: "Accesible",
      failed: "Inaccesible",
    },
  },
};
