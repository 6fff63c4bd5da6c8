import type { unitSettings as english } from "../en/unit-settings";

export const unitSettings: typeof english = {
  unitSettings: {
    title: "Ajustes del dispositivo",
    general: "General",
    hardware: "Unidad",
    startOver: "Empezar de cero",
    rename: "Cambiar nombre",
    renameHint: "El nombre solo se guarda en este teléfono.",
    changeWifi: "Cambiar Wi-Fi",
    ip: "Dirección IP",
    mac: "MAC",
    firmware: "Firmware",
  },
  changePin: {
    title: "Cambiar PIN",
    done: "El PIN se ha cambiado.",
    refused: "El PIN no se cambió. Sigue valiendo el anterior.",
    unconfirmed: "Sin confirmar. Puede que el PIN haya cambiado; prueba primero el nuevo.",
  },
  reset: {
    title: "Restablecer canales",
    detail: "Vuelven a los ajustes de fábrica",
    question: "¿Restablecer los seis canales?",
    warning:
      "Esto enciende las seis cargas a la vez si hay corriente. Cada canal vuelve a CON CA, sin retardo, sin horario y con su nombre de fábrica.",
    confirm: "Restablecer los seis",
    done: "Los seis canales se han restablecido.",
  },
  delete: {
    title: "Eliminar unidad",
    detail: "Quitarla y borrar su PIN",
    warning:
      "La unidad olvida su PIN para todos los teléfonos. Después, cualquiera que esté cerca puede configurarla.",
    explanation:
      "Sus canales siguen funcionando igual. Si no se puede contactar con la unidad, conserva su PIN y solo se quita de este teléfono.",
    typeName: "Escribe «{{name}}» para confirmar",
    unreachable: "Ahora no se puede contactar con la unidad, así que conservará su PIN.",
    forgotten: "{{name}} se ha eliminado y ha olvidado su PIN.",
    kept: "{{name}} se ha quitado de este teléfono, pero la unidad conserva su PIN.",
    maybeKept: "{{name}} se ha quitado de este teléfono. Puede que la unidad conserve su PIN.",
  },
};
