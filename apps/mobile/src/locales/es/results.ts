import type { results as english } from "../en/results";

export const results: typeof english = {
  failure: {
    unreachable: "No se pudo contactar con la unidad.",
    noAnswer: "La unidad no respondió.",
    busy: "La unidad está ocupada. Reinténtalo en un momento.",
    refused: "La unidad lo rechazó.",
    notUnderstood: "La app no entiende el firmware de esta unidad ({{where}}).",
    appError: "Algo falló en la app.",
  },
  result: {
    title: "Resultados",
    more_one: "{{count}} resultado más",
    more_other: "{{count}} resultados más",
    dismissAll: "Descartar todos",
    readHint: "Muestra el mensaje completo",
    action: {
      switchOn: { done: "Encendido", failed: "No se encendió", what: "la orden de encender" },
      switchOff: { done: "Apagado", failed: "No se apagó", what: "la orden de apagar" },
      holdOn: { done: "Encendido", failed: "No se encendió", what: "«Encender ya»" },
      holdOff: { done: "Parado", failed: "No se paró", what: "«Parar ya»" },
      release: {
        done: "De vuelta a lo normal",
        failed: "Sigue forzado",
        what: "«Volver a lo normal»",
      },
      save: { done: "Guardado", failed: "No se guardó", what: "tus cambios" },
      copy: { done: "Copiado", failed: "No se copió", what: "la copia" },
      reset: {
        done: "Los seis canales se han restablecido",
        failed: "Canales sin restablecer",
        what: "la orden de restablecer",
      },
      changePin: {
        done: "El PIN se ha cambiado",
        failed: "El PIN no se cambió",
        what: "el PIN nuevo",
      },
      changeWifi: { done: "Con Wi-Fi", failed: "El Wi-Fi no se cambió", what: "la red nueva" },
      connect: { done: "Conectada", failed: "No se conectó", what: "el PIN" },
      delete: { done: "Eliminada", failed: "No se eliminó", what: "la eliminación" },
    },
    mark: {
      nameNotKept: "Nombre no guardado",
      partial: "Guardado en parte",
      unconfirmed: "Sin confirmar",
      missing: "Sin efecto",
      overwritten: "Cambio tardío",
      holdEnded: "Ya no está forzado",
      notManual: "Ya no es Manual",
      mayBeUndone: "Puede deshacerse",
    },
    reason: {
      expired: "La app estuvo demasiado tiempo en segundo plano, así que no se envió nada.",
      needsSetup: "Hay que configurar esta unidad de nuevo.",
      notManual: "El canal ya no es Manual, así que no se envió nada.",
      previewChanged:
        "El canal cambió entretanto y la carga no habría hecho lo anunciado. No se envió nada: revisa el nuevo aviso.",
      invalid:
        "Con los ajustes actuales de la unidad, el resultado no sería válido. No se envió nada: revisa los ajustes del canal.",
      nameNotKept: "La unidad aceptó los ajustes, pero no el nombre.",
      partial: "La unidad solo aplicó parte de {{what}}. Revisa los ajustes del canal.",
      unconfirmed:
        "Puede que la unidad haya aplicado {{what}}, o que aún lo haga. Revisa su estado.",
      missing: "La unidad no refleja {{what}}, y no se enviará nada más.",
      overwritten:
        "Una orden anterior llegó tarde y deshizo un cambio más reciente. Revisa los ajustes del canal.",
      holdEnded: "Otra persona cambió el modo del canal, así que no hay nada que restaurar.",
    },
    load: {
      on: "{{name}} está encendido ahora.",
      off: "{{name}} está apagado ahora.",
      turningOn: "{{name}} está apagado ahora y se enciende tras su retardo.",
      turningOff: "{{name}} está encendido ahora y se apaga tras su retardo.",
      unknown: "La app no puede saber ahora si {{name}} está encendido.",
    },
    repeatOff: {
      done: "Apagado de nuevo",
      failed: "Se encendió tarde",
      sent: "Una orden anterior llegó tarde y lo encendió, así que la app repitió tu orden de apagar.",
      notSent:
        "Una orden anterior llegó tarde y lo encendió, y la app intentó repetir tu orden de apagar.",
    },
    delete: {
      forgotten: "La unidad ha olvidado su PIN.",
      keptAsAsked: "La unidad conserva su PIN para otros teléfonos.",
      pinKept: "Se ha quitado de este teléfono, pero la unidad conserva su PIN.",
      pinMaybeKept: "Se ha quitado de este teléfono. Puede que la unidad conserve su PIN.",
      partial:
        "Puede que la unidad ya no tenga PIN, pero el teléfono no pudo quitar su registro. Libera espacio y elimínala de nuevo.",
    },
    unchanged: "No se cambió nada, y no se enviará nada más tarde.",
    oldPin: "Sigue valiendo el PIN anterior.",
    pinLeftOpen:
      "Conserva los dos PIN. El nuevo puede valer ya o dentro de un minuto, aunque el anterior aún funcione.",
    mayBeUndone:
      "Una orden anterior quedó sin respuesta y aún podría deshacer esto. Mantén la app abierta un minuto.",
    copied: "{{copied}} de {{total}} canales copiados de {{source}}",
  },
};
