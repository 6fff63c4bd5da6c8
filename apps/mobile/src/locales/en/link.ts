export const link = {
  reach: {
    live: "Online",
    offline: "Offline",
    checking: "Checking",
    needsSetup: "Needs setup",
  },
  link: {
    wifi: "Wi-Fi",
    bluetooth: "Bluetooth",
    lastSeen: "Last seen {{time}}",
    neverSeen: "Not seen yet",
    enterPin: "Enter PIN to connect by Bluetooth",
    needsSetup: "This unit has no PIN any more, so anyone nearby can set it up.",
    setUpAgain: "Set up again",
    lanBlocked:
      "The unit says it is on Wi-Fi, but this phone can't reach it. Check the router, use the same network (not a guest one), and on iPhone allow Local Network.",
  },
  wifiProblem: {
    late: "Wi-Fi is slow to answer.",
    noAnswer: "No answer over Wi-Fi.",
    badReply: "The unit's reply over Wi-Fi could not be read.",
    phoneOffWifi: "This phone is not on Wi-Fi.",
    noAddress: "The unit has no Wi-Fi address.",
    notLocal: "The unit's address is not a local one, so only Bluetooth is used.",
    otherUnit: "Another unit now has its address.",
  },
  bluetooth: {
    searching: "Looking for it over Bluetooth…",
    connected: "Connected by Bluetooth, waiting for its state.",
    needsPin: "The unit is nearby.",
    away: "It is out of Bluetooth range or busy with another phone. Move closer.",
    off: "Turn on Bluetooth to reach it nearby.",
    denied: "Allow Bluetooth for this app in Settings to reach it nearby.",
    unsupported: "This phone has no Bluetooth to reach it with.",
    pairingRefused: "Bluetooth pairing was refused. Try again and accept it.",
    pairingStale:
      "The unit has forgotten this phone. Forget it in the phone's Bluetooth settings, then try again.",
  },
};
