import type { wifi as english } from "../en/wifi";

export const wifi: typeof english = {
  wifi: {
    title: "Wi-Fi",
    scanning: "La unidad está buscando redes…",
    pick: "Elige una red para la unidad",
    none: "No hay redes en la lista. Busca de nuevo o escribe su nombre.",
    rescan: "Buscar de nuevo",
    secured: "Protegida",
    open: "Abierta",
    hidden: "Red oculta",
    current: "La unidad está en «{{ssid}}».",
    currentUnnamed: "La unidad está en una red, pero no da su nombre.",
    notReachable:
      "Este teléfono no llega a ella ahí, así que usa Bluetooth. Comprueba que ambos están en la misma red, y que no es de invitados.",
    needsBluetooth: "El Wi-Fi se cambia por Bluetooth, así que quédate cerca de la unidad.",
    choose: "Elegir una red",
    chooseAnother: "Elegir otra red",
    keep: "Mantener la red actual",
    join: "Conectar",
    joinNamed: "Conectar a «{{ssid}}»",
    joining: "Conectando a «{{ssid}}»…",
    joiningFor: "Hasta {{seconds}} s más",
    ssid: {
      label: "Nombre de la red",
      empty: "Escribe el nombre de la red.",
      tooLong: "Un nombre de red tiene {{max}} bytes como máximo.",
      undecoded: "No se puede usar: su nombre no es texto válido (UTF-8). Cámbialo en el router.",
    },
    password: {
      label: "Contraseña",
      optional: "Contraseña, si tiene",
      empty: "Escribe la contraseña de la red.",
      tooLong: "Una contraseña Wi-Fi tiene {{max}} bytes como máximo.",
      show: "Mostrar contraseña",
      hide: "Ocultar contraseña",
    },
    failure: {
      WRONG_PASSWORD: "Contraseña incorrecta para «{{ssid}}».",
      NOT_FOUND: "No se encontró «{{ssid}}». Revisa el nombre y que sea una red de 2,4 GHz.",
      TIMEOUT:
        "Se agotó el tiempo al conectar a «{{ssid}}». Acerca la unidad al router y reinténtalo.",
      unconfirmed:
        "La unidad no mostró haberse conectado a «{{ssid}}». Revisa la contraseña y reinténtalo.",
      passwordUnproven:
        "La unidad ya estaba en «{{ssid}}» y puede que no haya aceptado esta contraseña. Revísala o mantén la red actual.",
      unknown: "Puede que la unidad se haya conectado a «{{ssid}}».",
      needsPin: "Pide su PIN antes de decirlo. Busca de nuevo para escribirlo.",
      noAddress:
        "La unidad se conectó a «{{ssid}}», pero aún no tiene dirección. Revisa el router.",
      needsSetup: "Hay que configurar esta unidad de nuevo.",
    },
  },
};
