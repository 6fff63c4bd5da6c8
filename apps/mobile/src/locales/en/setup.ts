export const setup = {
  scan: {
    pick: "Choose your unit",
    unnamed: "Relay unit",
    alreadyAdded: "Already added",
    added: "“{{name}}” is added. Choose the next unit.",
    stillLooking: "Looking for more…",
    again: "Scan again",
    retry: "Retry",
    looking: {
      title: "Looking for units",
      text: "Keep the phone close to the unit.",
    },
    finished: {
      title: "No units found",
      text: "Move closer, or power-cycle the unit. It stays hidden while another phone is connected.",
    },
    tooOften: {
      title: "Too many scans",
      text: "Android allows only a few scans in a row. Wait half a minute, then retry.",
    },
    failed: {
      title: "The scan failed",
      text: "Turn Bluetooth off and on, then retry.",
    },
    denied: {
      title: "Bluetooth permission needed",
      text: "The app finds and sets up units over Bluetooth. Allow it in Settings, and the scan starts by itself.",
    },
    off: {
      title: "Bluetooth is off",
      text: "Turn it on, and the scan starts by itself.",
    },
    unsupported: {
      title: "No Bluetooth here",
      text: "Setup needs a phone with Bluetooth Low Energy.",
    },
    locationOff: {
      title: "Location is off",
      text: "This version of Android scans only with location on. The app never reads your location.",
    },
  },
  setup: {
    step: "Step {{step}} of {{steps}}",
    pinTitle: "PIN",
    nameTitle: "Name the unit",
    connecting: "Connecting to {{name}}",
    pairingHint: "Accept if the phone asks to pair.",
    notConnected: "Could not connect to {{name}}",
    chooseAnother: "Choose another unit",
    updatesRecord: "This unit is on this phone already. Saving updates it.",
    busy: "{{name}} is busy",
    needsSetup: "{{name}} needs to be set up again",
    saveAndAdd: "Save and add another",
    copyFrom: "Copy channels from “{{name}}”",
    copyHint: "After saving, you see what each load will do before anything is copied.",
    skipCopy: "Skip",
    same: {
      title: "Set up {{name}} like “{{model}}”?",
      network: "It uses the same PIN, and joins “{{ssid}}”.",
      bluetoothOnly:
        "It uses the same PIN, and joins no network. If it is on none, it is reached over Bluetooth only.",
      pinOnly: "It uses the same PIN.",
      hasPin: "This unit has a PIN already. If that is a different one, this costs an attempt.",
      both: "Use the same PIN and network",
      pin: "Use the same PIN",
      createOther: "Create another PIN",
      enterOther: "Enter another PIN",
      joinAgain: "Join “{{ssid}}” like “{{model}}”",
    },
    bluetoothOnly: {
      choose: "Use Bluetooth only",
      title: "Bluetooth only",
      clock:
        "Without Wi-Fi, the unit is reached only from nearby. Its clock may never sync, so schedules may be wrong.",
      later: "Change Wi-Fi, in its settings, adds a network later.",
      keepsAddress: "Its saved address, {{ip}}, is kept for when its Wi-Fi is back.",
    },
    lan: {
      label: "From this phone",
      checking: "Checking",
      reached: "Reachable",
      failed: "Not reachable",
    },
  },
};
