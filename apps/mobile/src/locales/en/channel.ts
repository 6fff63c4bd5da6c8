export const channel = {
  preview: {
    subject: { save: "Saving", release: "This", copy: "Copying" },
    unknown: "The app can't tell now whether this switches {{name}}.",
    stays: {
      on: "{{subject}} leaves {{name}} on.",
      off: "{{subject}} leaves {{name}} off.",
    },
    now: {
      on: "{{subject}} turns {{name}} on now.",
      off: "{{subject}} turns {{name}} off now.",
    },
    in: {
      on: "{{subject}} turns {{name}} on in {{seconds}} s.",
      off: "{{subject}} turns {{name}} off in {{seconds}} s.",
    },
    within: {
      on: "{{subject}} turns {{name}} on within {{seconds}} s.",
      off: "{{subject}} turns {{name}} off within {{seconds}} s.",
    },
    outsideSchedule: "The schedule keeps {{name}} off for now.",
    outsideScheduleUntil: "The schedule keeps {{name}} off until {{time}}.",
  },
  channel: {
    numbered: "Channel {{channel}}",
    notLive: "Saving needs a connection to the unit.",
    invalid: "Correct the marked field to save.",
    unchanged: "No changes yet.",
    allSaved: "The unit has these settings.",
    heldHint: "Normally {{mode}}. Another mode ends the hold.",
    copyFrom: "Copy from…",
    noConfig: "Settings not known",
    noConfigHint: "They appear once the unit reports this channel.",
  },
  mode: {
    title: "Mode",
    manualOn: "Load on",
    AC_ON: {
      name: "AC ON",
      hint: "On while mains power is present.",
    },
    AC_OFF: {
      name: "AC OFF",
      hint: "On while mains power is lost, as for an emergency light.",
    },
    ALWAYS: {
      name: "Always",
      hint: "On whether or not there is mains power.",
    },
    MANUAL: {
      name: "Manual",
      hint: "On or off as you set it, here or on its tile.",
    },
  },
  timeout: {
    title: "Timeout",
    source: "Timeout source",
    KNOB: {
      name: "Physical knob",
      hint: "Delays both switching on and switching off. Turn the knob on the unit to change it.",
    },
    VIRTUAL: {
      name: "Virtual ring",
      hint: "Delays both switching on and switching off.",
    },
    typed: "Timeout in seconds",
    unit: "seconds",
    less: "One second less",
    more: "One second more",
    spoken_one: "{{count}} second",
    spoken_other: "{{count}} seconds",
    invalid: "Enter whole seconds from 0 to {{max}}.",
  },
  schedule: {
    title: "Schedule",
    none: "No schedule",
    skipped: "Skipped while held: {{schedule}}",
    everyDay: "Every day",
    enable: "Use a schedule",
    offHint:
      "With a schedule, the channel can be on only on the days and in the hours that you choose.",
    days: "Days",
    hours: "Hours, by the unit's clock",
    start: "Start",
    end: "End",
    noDays: "Pick at least one day",
    startIsEnd: "Start and end must be different times",
    overnight: "Runs past midnight, into the day after each chosen day.",
    acOffWarning:
      "Outside these hours the schedule keeps this channel off, even during a power cut.",
    savedWithChannel: "It reaches the unit when you save the channel.",
  },
};
