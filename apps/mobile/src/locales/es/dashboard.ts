import type { dashboard as english } from "../en/dashboard";

export const dashboard: typeof english = {
  ac: {
    PRESENT: "Con corriente",
    LOST: "Sin corriente",
    UNKNOWN: "Corriente desconocida",
  },
  state: {
    ON: "Encendido",
    OFF: "Apagado",
    PENDING: "Pendiente",
    UNKNOWN: "Sin datos",
  },
  dashboard: {
    lastKnown: "Último dato",
    signal: "Señal Wi-Fi",
    noNetwork: "Sin red",
    unitTime: "Hora de la unidad",
    unsynced: "Hora sin sincronizar; los horarios pueden fallar.",
    mayNeverSync:
      "Hora sin sincronizar; los horarios pueden fallar. Sin Wi-Fi, puede que nunca se sincronice.",
    age: "hace {{seconds}} s",
    clockAhead:
      "El reloj de la unidad va {{minutes}} min adelantado. Los horarios siguen a la unidad.",
    clockBehind:
      "El reloj de la unidad va {{minutes}} min atrasado. Los horarios siguen a la unidad.",
    clockFarOff:
      "El reloj de la unidad difiere mucho del de este teléfono. Los horarios siguen a la unidad.",
    editHint: "Abre los ajustes del canal",
  },
  tile: {
    mode: "Modo",
    normalMode: "Modo normal",
    timeout: { VIRTUAL: "Retardo", KNOB: "Retardo (mando)" },
    switchesIn: { on: "Se enciende en", off: "Se apaga en", unknown: "Fin del retardo en" },
    due: "Consultando…",
    sending: "Enviando…",
    switch: "Conmutar {{name}}",
    switchLabel: "Interruptor",
    notLive: "Sin datos en vivo",
  },
  reason: {
    powerPresent: "Con corriente",
    powerLost: "Sin corriente",
    always: "Haya o no corriente",
    manual: "Fijado a mano",
    until: "Hasta las {{time}}",
    outsideSchedule: "Fuera de horario",
    outsideScheduleUntil: "Fuera de horario hasta {{time}}",
    nextWeek: "el próximo {{weekday}} {{time}}",
  },
  hold: {
    action: { on: "Encender ya", off: "Parar ya" },
    title: { on: "¿Encender {{name}} ya?", off: "¿Parar {{name}} ya?" },
    held: { on: "Encendido forzado", off: "Apagado forzado" },
    lifted: {
      mode: "En Manual por ahora",
      schedule: "Horario omitido",
      timeout: "Sin retardo por ahora",
    },
    skipsTimeout: "Esta vez se omite su retardo de {{seconds}} s.",
    skipsSchedule: "Se omite su horario.",
    stays: {
      on: "Sigue encendido hasta que elijas «Volver a lo normal» en este teléfono.",
      off: "Sigue apagado hasta que elijas «Volver a lo normal» en este teléfono.",
    },
    nothingToRestore: "Conmuta al instante y sus ajustes no cambian.",
    missesPowerCut: "No se encenderá en un corte de corriente.",
    release: "Volver a lo normal",
    releaseTitle: "¿Devolver {{name}} a lo normal?",
    restores: "Vuelve al modo {{mode}}.",
    restoresScheduled: "Vuelve al modo {{mode}}, con su horario: {{schedule}}.",
  },
};
