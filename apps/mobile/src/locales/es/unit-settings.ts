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
    needsConnection: "Hace falta conexión con la unidad",
    network: "Red Wi-Fi",
    none: "Ninguna",
    unknown: "Sin datos",
    ip: "Dirección IP",
    mac: "MAC",
    firmware: "Firmware",
  },
  changePin: {
    title: "Cambiar PIN",
  },
  reset: {
    title: "Restablecer canales",
    detail: "Vuelven a los ajustes de fábrica",
    question: "¿Restablecer los seis canales?",
    warning:
      "Esto enciende las seis cargas a la vez si hay corriente. Cada canal vuelve a CON CA, sin retardo, sin horario y con su nombre de fábrica.",
    endsHolds_one: "Eso incluye {{names}}, que este teléfono tiene forzado. Deja de estarlo.",
    endsHolds_other: "Eso incluye {{names}}, que este teléfono tiene forzados. Dejan de estarlo.",
    confirm: "Restablecer los seis",
  },
  delete: {
    title: "Eliminar unidad",
    detail: "Quitarla de este teléfono",
    warning:
      "La unidad olvida su PIN para todos los teléfonos. Después, cualquiera que esté cerca puede configurarla.",
    explanation: "Sus canales siguen funcionando igual.",
    ifUnreachable:
      "Si no se puede contactar con la unidad, conserva su PIN y solo se quita de este teléfono.",
    keepPin: "Conservar su PIN para otros teléfonos",
    changesNothing:
      "En la unidad no cambia nada. Conserva su PIN y los demás teléfonos siguen funcionando.",
    losesHolds_one:
      "{{names}} está forzado. Al eliminar la unidad se queda como está, en Manual, y se pierde «Volver a lo normal». Úsalo antes.",
    losesHolds_other:
      "{{names}} están forzados. Al eliminar la unidad se quedan como están, en Manual, y se pierde «Volver a lo normal». Úsalo antes.",
    removeAnyway: "Quitarla de todos modos",
    removeAnywayHint: "Se quita de este teléfono y conserva su PIN.",
    otherName: "Ese no es su nombre. Las tildes cuentan; las mayúsculas y los emojis, no.",
    typeName: "Escribe «{{name}}» para confirmar",
    unreachable: "Ahora no se puede contactar con la unidad, así que conservará su PIN.",
  },
};
