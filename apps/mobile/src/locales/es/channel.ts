import type { channel as english } from "../en/channel";

export const channel: typeof english = {
  preview: {
    subject: { save: "Guardar", release: "Esto", copy: "Copiar" },
    unknown: "La app no puede saber ahora si esto conmuta {{name}}.",
    stays: {
      on: "{{subject}} deja {{name}} encendido.",
      off: "{{subject}} deja {{name}} apagado.",
    },
    now: {
      on: "{{subject}} enciende {{name}} ahora.",
      off: "{{subject}} apaga {{name}} ahora.",
    },
    in: {
      on: "{{subject}} enciende {{name}} en {{seconds}} s.",
      off: "{{subject}} apaga {{name}} en {{seconds}} s.",
    },
    within: {
      on: "{{subject}} enciende {{name}} en {{seconds}} s como máximo.",
      off: "{{subject}} apaga {{name}} en {{seconds}} s como máximo.",
    },
    outsideSchedule: "El horario mantiene {{name}} apagado por ahora.",
    outsideScheduleUntil: "El horario mantiene {{name}} apagado hasta {{time}}.",
  },
  channel: {
    numbered: "Canal {{channel}}",
    notLive: "Para guardar hace falta conexión con la unidad.",
    invalid: "Corrige el campo marcado para guardar.",
    unchanged: "Aún no hay cambios.",
    allSaved: "La unidad tiene estos ajustes.",
    heldHint: "Normalmente: {{mode}}. Si guardas otro modo, deja de estar forzado.",
    copyFrom: "Copiar de…",
    noConfig: "Ajustes desconocidos",
    noConfigHint: "Aparecerán cuando la unidad informe de este canal.",
  },
  mode: {
    title: "Modo",
    manualOn: "Carga encendida",
    AC_ON: {
      name: "CON CA",
      hint: "Encendido mientras hay corriente.",
    },
    AC_OFF: {
      name: "SIN CA",
      hint: "Encendido mientras falta la corriente, como una luz de emergencia.",
    },
    ALWAYS: {
      name: "Siempre",
      hint: "Encendido haya o no corriente.",
    },
    MANUAL: {
      name: "Manual",
      hint: "Encendido o apagado según lo pongas, aquí o en su tarjeta.",
    },
  },
  timeout: {
    title: "Retardo",
    source: "Origen del retardo",
    KNOB: {
      name: "Mando físico",
      hint: "Retrasa tanto el encendido como el apagado. Gira el mando de la unidad para cambiarlo.",
    },
    VIRTUAL: {
      name: "Anillo virtual",
      hint: "Retrasa tanto el encendido como el apagado.",
    },
    typed: "Retardo en segundos",
    unit: "segundos",
    less: "Un segundo menos",
    more: "Un segundo más",
    spoken_one: "{{count}} segundo",
    spoken_other: "{{count}} segundos",
    invalid: "Escribe segundos enteros de 0 a {{max}}.",
  },
  schedule: {
    title: "Horario",
    none: "Sin horario",
    skipped: "Omitido mientras esté forzado: {{schedule}}",
    everyDay: "Todos los días",
    enable: "Usar un horario",
    offHint: "Con un horario, el canal solo puede encenderse los días y las horas que elijas.",
    days: "Días",
    hours: "Horas, según el reloj de la unidad",
    start: "Inicio",
    end: "Fin",
    noDays: "Elige al menos un día",
    startIsEnd: "El inicio y el fin deben ser horas distintas",
    overnight: "Pasa de la medianoche, hasta el día siguiente a cada día elegido.",
    acOffWarning: "Fuera de estas horas el canal sigue apagado, incluso durante un corte de luz.",
    savedWithChannel: "Llega a la unidad cuando guardas el canal.",
  },
};
