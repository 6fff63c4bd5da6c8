export const unitSettings = {
  unitSettings: {
    title: "Device settings",
    general: "General",
    hardware: "Unit",
    startOver: "Start over",
    rename: "Rename",
    renameHint: "The name is kept on this phone only.",
    changeWifi: "Change Wi-Fi",
    ip: "IP address",
    mac: "MAC",
    firmware: "Firmware",
  },
  changePin: {
    title: "Change PIN",
    done: "The PIN is changed.",
    refused: "The PIN was not changed. The old one still applies.",
    unconfirmed: "Not confirmed. The PIN may have changed, so try the new one first.",
  },
  reset: {
    title: "Reset channels",
    detail: "Back to factory settings",
    question: "Reset all six channels?",
    warning:
      "This turns all six loads on at once while AC is present. Every channel goes back to AC ON with no timeout, no schedule and its factory name.",
    confirm: "Reset all six",
    done: "All six channels are reset.",
  },
  delete: {
    title: "Delete unit",
    detail: "Remove it and clear its PIN",
    warning: "The unit forgets its PIN for every phone. Anyone nearby can then set it up.",
    explanation:
      "Its channels keep running as they are. If the unit can't be reached, it keeps its PIN and is only removed from this phone.",
    typeName: "Type “{{name}}” to confirm",
    unreachable: "The unit can't be reached now, so it will keep its PIN.",
    forgotten: "{{name}} is deleted and has forgotten its PIN.",
    kept: "{{name}} is removed from this phone, but the unit keeps its PIN.",
    maybeKept: "{{name}} is removed from this phone. The unit may have kept its PIN.",
  },
};
