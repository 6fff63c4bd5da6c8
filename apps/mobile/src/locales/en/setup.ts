export const setup = {
  scan: {
    pick: "Choose your unit",
    unnamed: "Relay unit",
    alreadyAdded: "Already added",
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
    lan: {
      checking: "Checking",
      reached: "Reachable",
      failed: "Not reachable",
    },
  },
};
