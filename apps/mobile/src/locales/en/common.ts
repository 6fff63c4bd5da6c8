export const common = {
  common: {
    appName: "Relay Control",
    back: "Back",
    cancel: "Cancel",
    dismiss: "Dismiss",
    done: "Done",
    save: "Save",
    saving: "Saving…",
    tryAgain: "Try again",
    openSettings: "Open Settings",
    allKeyboards: "Use other alphabets",
    asciiKeyboard: "Use plain letters and straight quotes",
    seconds: "{{seconds}} s",
    notStored: "The phone could not store that. Free some space and try again.",
  },
  signal: {
    bars: "Signal {{bars}} of 4",
    dbm: "{{rssi}} dBm",
  },
  name: {
    channel: "Channel name",
    unit: "Unit name",
    empty: "Enter a name.",
    taken: "Another unit has this name. The two will be hard to tell apart.",
    undecoded: "Remove the characters shown as �, which could not be read.",
    tooLong: "Use at most {{max}} characters. Some emoji count as several.",
  },
  leave: {
    edits: {
      title: "Discard your changes?",
      text: "They have not been saved.",
      confirm: "Discard",
      cancel: "Keep editing",
    },
    deleting: {
      title: "Still deleting",
      text: "It goes on if you leave, and its result shows wherever you are.",
      confirm: "Leave anyway",
      cancel: "Wait",
    },
    saving: {
      title: "Still saving",
      text: "It goes on if you leave, and its result shows wherever you are. If it fails, your edits are lost.",
      confirm: "Leave anyway",
      cancel: "Wait",
    },
    joining: {
      title: "Still joining",
      text: "The unit may move to that network even if you leave. The result shows wherever you are.",
      confirm: "Leave anyway",
      cancel: "Wait",
    },
    setupJoining: {
      title: "Leave setup while it joins?",
      text: "The unit may still move to that network, and the result shows wherever you are. It keeps its PIN, but is not added to this phone.",
      confirm: "Leave anyway",
      cancel: "Wait",
    },
    setupAgain: {
      title: "Leave setup?",
      text: "The unit stays on this phone under its saved name, and keeps the PIN and network that it has now.",
      confirm: "Leave",
      cancel: "Carry on",
    },
    setup: {
      title: "Leave setup?",
      text: "The unit keeps its PIN, but is not added to this phone until setup is finished.",
      confirm: "Leave",
      cancel: "Carry on",
    },
  },
  errorScreen: {
    toDevices: "Back to Devices",
    notFound: {
      title: "No such screen",
      text: "That link leads nowhere in this app.",
    },
    noUnit: {
      title: "No such unit",
      text: "It is not saved on this phone. It may have been deleted.",
    },
    crash: {
      title: "This screen failed",
      text: "Your units keep running as they are.",
    },
  },
};
