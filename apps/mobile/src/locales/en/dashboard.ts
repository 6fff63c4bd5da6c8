export const dashboard = {
  ac: {
    PRESENT: "AC present",
    LOST: "AC lost",
    UNKNOWN: "AC unknown",
  },
  state: {
    ON: "On",
    OFF: "Off",
    PENDING: "Pending",
    UNKNOWN: "Unknown",
  },
  dashboard: {
    lastKnown: "Last known",
    signal: "Wi-Fi signal",
    noNetwork: "No network",
    unitTime: "Unit time",
    unsynced: "Time not synced; schedules may be wrong.",
    clockAhead:
      "The unit's clock is {{minutes}} min ahead of this phone's. Schedules follow the unit.",
    clockBehind:
      "The unit's clock is {{minutes}} min behind this phone's. Schedules follow the unit.",
    clockFarOff: "The unit's clock is far from this phone's. Schedules follow the unit.",
    sending: "Sending…",
    scheduled: "Schedule",
    switch: "Switch {{name}}",
    editHint: "Opens the channel's settings",
  },
  outlook: {
    cause: {
      powerPresent: "power present",
      powerLost: "power lost",
      always: "whatever the power",
      manual: "set by hand",
      timeout: "held by the timeout",
    },
    steady: {
      on: "On · {{cause}}",
      off: "Off · {{cause}}",
    },
    switching: {
      on: "On in {{seconds}} s · {{cause}}",
      off: "Off in {{seconds}} s · {{cause}}",
    },
    due: "Asking the unit…",
    onUntil: "On until {{time}}",
    outsideSchedule: "Off · outside schedule",
    outsideScheduleUntil: "Off · outside schedule until {{time}}",
  },
};
