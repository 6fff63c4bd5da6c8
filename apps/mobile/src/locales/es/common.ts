import type { common as english } from "../en/common";

export const common: typeof english = {
  common: {
    appName: "Relay Control",
    back: "Atrás",
    cancel: "Cancelar",
    dismiss: "Cerrar",
    done: "Listo",
    save: "Guardar",
    saving: "Guardando…",
    tryAgain: "Reintentar",
    openSettings: "Abrir Ajustes",
    allKeyboards: "Usar otros alfabetos",
    asciiKeyboard: "Usar letras simples y comillas rectas",
    seconds: "{{seconds}} s",
    notStored: "El teléfono no pudo guardarlo. Libera espacio y vuelve a intentarlo.",
  },
  signal: {
    bars: "Señal {{bars}} de 4",
    dbm: "{{rssi}} dBm",
  },
  name: {
    channel: "Nombre del canal",
    unit: "Nombre de la unidad",
    empty: "Escribe un nombre.",
    taken: "Otra unidad tiene este nombre. Costará distinguirlas.",
    undecoded: "Quita los caracteres que aparecen como �, que no se pudieron leer.",
    tooLong: "Usa {{max}} caracteres como máximo. Algunos emojis cuentan como varios.",
  },
  leave: {
    edits: {
      title: "¿Descartar los cambios?",
      text: "No se han guardado.",
      confirm: "Descartar",
      cancel: "Seguir editando",
    },
    deleting: {
      title: "Aún se está eliminando",
      text: "Sigue adelante aunque salgas, y el resultado aparece donde estés.",
      confirm: "Salir de todos modos",
      cancel: "Esperar",
    },
    saving: {
      title: "Aún se está guardando",
      text: "Continúa si sales, y verás el resultado estés donde estés. Si falla, tus cambios se pierden.",
      confirm: "Salir igualmente",
      cancel: "Esperar",
    },
    joining: {
      title: "Aún se está conectando",
      text: "La unidad puede pasar a esa red aunque salgas. El resultado aparece donde estés.",
      confirm: "Salir de todos modos",
      cancel: "Esperar",
    },
    setupJoining: {
      title: "¿Salir mientras se conecta?",
      text: "La unidad aún puede pasar a esa red, y el resultado aparece donde estés. Conserva su PIN, pero no se añade a este teléfono.",
      confirm: "Salir de todos modos",
      cancel: "Esperar",
    },
    setupAgain: {
      title: "¿Salir de la configuración?",
      text: "La unidad sigue en este teléfono con su nombre guardado, y conserva el PIN y la red que tiene ahora.",
      confirm: "Salir",
      cancel: "Continuar",
    },
    setup: {
      title: "¿Salir de la configuración?",
      text: "La unidad conserva su PIN, pero no se añade a este teléfono hasta terminar.",
      confirm: "Salir",
      cancel: "Continuar",
    },
  },
  errorScreen: {
    toDevices: "Volver a Dispositivos",
    notFound: {
      title: "Esa pantalla no existe",
      text: "Ese enlace no lleva a ninguna parte de la app.",
    },
    noUnit: {
      title: "Esa unidad no existe",
      text: "No está guardada en este teléfono. Puede que se haya eliminado.",
    },
    crash: {
      title: "Esta pantalla falló",
      text: "Tus unidades siguen funcionando igual.",
    },
  },
};
