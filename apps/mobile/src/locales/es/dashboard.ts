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
    UNKNOWN: "Desconocido",
  },
  dashboard: {
    lastKnown: "Último conocido",
    signal: "Señal Wi-Fi",
    noNetwork: "Sin red",
    unitTime: "Hora de la unidad",
    unsynced: "Hora sin sincronizar; los horarios pueden fallar.",
    clockAhead:
      "El reloj de la unidad va {{minutes}} min adelantado. Los horarios siguen a la unidad.",
    clockBehind:
      "El reloj de la unidad va {{minutes}} min atrasado. Los horarios siguen a la unidad.",
    clockFarOff:
      "El reloj de la unidad difiere mucho del de este teléfono. Los horarios siguen a la unidad.",
    sending: "Enviando…",
    scheduled: "Horario",
    switch: "Conmutar {{name}}",
    editHint: "Abre los ajustes del canal",
  },
  outlook: {
    cause: {
      powerPresent: "con corriente",
      powerLost: "sin corriente",
      always: "haya o no corriente",
      manual: "a mano",
      timeout: "por el retardo",
    },
    steady: {
      on: "Encendido · {{cause}}",
      off: "Apagado · {{cause}}",
    },
    switching: {
      on: "Se enciende en {{seconds}} s · {{cause}}",
      off: "Se apaga en {{seconds}} s · {{cause}}",
    },
    due: "Consultando a la unidad…",
    onUntil: "Encendido hasta {{time}}",
    outsideSchedule: "Apagado · fuera de horario",
    outsideScheduleUntil: "Apagado · fuera de horario hasta {{time}}",
  },
};
