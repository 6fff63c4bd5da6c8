export const copy = {
  copy: {
    title: "Copy channels",
    from: "Copy channels from…",
    onto: "To {{name}}",
    source: "From {{name}}",
    settingsAsOf: "Settings as of {{time}}",
    undated: "Settings of unknown date",
    noSources: "No other unit",
    noSourcesHint:
      "Channels are copied from another unit saved on this phone, even an offline one.",
    timeout: {
      VIRTUAL: "{{seconds}} s",
      KNOB: "This unit's knob, {{seconds}} s",
    },
    include: "Include channel {{channel}}",
    replaces: "Replaces “{{name}}”.",
    sourceHeld: "The original is held. These are its normal settings.",
    endsHold: "Its hold ends.",
    leftOut: "Left out: “{{name}}” stays as it is.",
    notLive: "Copying needs a connection to the unit.",
    start_zero: "Copy channels",
    start_one: "Copy {{count}} channel",
    start_other: "Copy {{count}} channels",
    rest_one: "Copy the other one",
    rest_other: "Copy the other {{count}}",
  },
};
