import type { copy as english } from "../en/copy";

export const copy: typeof english = {
  copy: {
    title: "Copiar canales",
    from: "Copiar canales de…",
    onto: "A {{name}}",
    source: "De {{name}}",
    settingsAsOf: "Ajustes del {{time}}",
    undated: "Ajustes de fecha desconocida",
    noSources: "No hay otra unidad",
    noSourcesHint:
      "Los canales se copian de otra unidad guardada en este teléfono, aunque esté sin conexión.",
    timeout: {
      VIRTUAL: "{{seconds}} s",
      KNOB: "Mando de esta unidad, {{seconds}} s",
    },
    include: "Incluir el canal {{channel}}",
    replaces: "Sustituye a «{{name}}».",
    sourceHeld: "El original está forzado. Estos son sus ajustes normales.",
    endsHold: "Deja de estar forzado.",
    leftOut: "Excluido: «{{name}}» se queda como está.",
    notLive: "Para copiar hace falta conexión con la unidad.",
    start_zero: "Copiar canales",
    start_one: "Copiar {{count}} canal",
    start_other: "Copiar {{count}} canales",
    rest_one: "Copiar el que falta",
    rest_other: "Copiar los {{count}} restantes",
  },
};
