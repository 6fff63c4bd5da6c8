export const unitSettings = {
  unitSettings: {
    title: "Device settings",
    general: "General",
    hardware: "Unit",
    startOver: "Start over",
    rename: "Rename",
    renameHint: "The name is kept on this phone only.",
    changeWifi: "Change Wi-Fi",
    needsConnection: "Needs a connection to the unit",
    network: "Wi-Fi network",
    none: "None",
    unknown: "Not known",
    ip: "IP address",
    mac: "MAC",
    firmware: "Firmware",
  },
  changePin: {
    title: "Change PIN",
  },
  reset: {
    title: "Reset channels",
    detail: "Back to factory settings",
    question: "Reset all six channels?",
    warning:
      "This turns all six loads on at once while AC is present. Every channel goes back to AC ON with no timeout, no schedule and its factory name.",
    endsHolds_one: "That includes {{names}}, which this phone is holding. Its hold ends.",
    endsHolds_other: "That includes {{names}}, which this phone is holding. Their holds end.",
    confirm: "Reset all six",
  },
  delete: {
    title: "Delete unit",
    detail: "Remove it from this phone",
    warning: "The unit forgets its PIN for every phone. Anyone nearby can then set it up.",
    explanation: "Its channels keep running as they are.",
    ifUnreachable:
      "If the unit can't be reached, it keeps its PIN and is only removed from this phone.",
    keepPin: "Keep its PIN for other phones",
    changesNothing: "Nothing changes on the unit. It keeps its PIN, and other phones keep working.",
    losesHolds_one:
      "{{names}} is held. Once the unit is deleted it stays as it is, in Manual, and “Back to normal” is lost. Use that first.",
    losesHolds_other:
      "{{names}} are held. Once the unit is deleted they stay as they are, in Manual, and “Back to normal” is lost. Use that first.",
    removeAnyway: "Remove it anyway",
    removeAnywayHint: "It then leaves this phone, and keeps its PIN.",
    otherName: "That is not its name. Accents count; capitals and emoji don't.",
    typeName: "Type “{{name}}” to confirm",
    unreachable: "The unit can't be reached now, so it will keep its PIN.",
  },
};
