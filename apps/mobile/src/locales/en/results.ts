export const results = {
  failure: {
    unreachable: "The unit could not be reached.",
    noAnswer: "No answer from the unit.",
    busy: "The unit is busy. Try again in a moment.",
    refused: "The unit refused that.",
    notUnderstood: "The app doesn't understand this unit's firmware ({{where}}).",
    appError: "Something went wrong in the app.",
  },
  result: {
    title: "Results",
    more_one: "{{count}} more result",
    more_other: "{{count}} more results",
    dismissAll: "Dismiss all",
    readHint: "Shows the whole message",
    action: {
      switchOn: { done: "Switched on", failed: "Not switched on", what: "the order to switch on" },
      switchOff: {
        done: "Switched off",
        failed: "Not switched off",
        what: "the order to switch off",
      },
      holdOn: { done: "Started", failed: "Not started", what: "“Run now”" },
      holdOff: { done: "Stopped", failed: "Not stopped", what: "“Stop now”" },
      release: { done: "Back to normal", failed: "Still held", what: "“Back to normal”" },
      save: { done: "Saved", failed: "Not saved", what: "your changes" },
      copy: { done: "Copied", failed: "Not copied", what: "the copy" },
      reset: {
        done: "All six channels are reset",
        failed: "Channels not reset",
        what: "the reset",
      },
      changePin: { done: "The PIN is changed", failed: "PIN not changed", what: "the new PIN" },
      changeWifi: { done: "On Wi-Fi", failed: "Wi-Fi not changed", what: "the new network" },
      connect: { done: "Connected", failed: "Not connected", what: "the PIN" },
      delete: { done: "Deleted", failed: "Not deleted", what: "the delete" },
    },
    mark: {
      nameNotKept: "Name not kept",
      partial: "Partly saved",
      unconfirmed: "Not confirmed",
      missing: "Not in effect",
      overwritten: "Changed late",
      holdEnded: "Hold ended",
      notManual: "No longer Manual",
      mayBeUndone: "May be undone",
    },
    reason: {
      expired: "The app was in the background for too long, so nothing was sent.",
      needsSetup: "This unit needs to be set up again.",
      notManual: "The channel is no longer Manual, so nothing was sent.",
      previewChanged:
        "The channel changed meanwhile, so the load would not have done what the preview said. Nothing was sent: check the new preview.",
      invalid:
        "With the unit's present settings, the result would not be valid. Nothing was sent: check the channel's settings.",
      nameNotKept: "The unit took the settings, but not the name.",
      partial: "The unit has only part of {{what}}. Check the channel's settings.",
      unconfirmed: "The unit may have taken {{what}}, or may yet. Check its state.",
      missing: "The unit does not show {{what}}, and nothing more will be sent.",
      overwritten:
        "An earlier request arrived late and undid a newer change. Check the channel's settings.",
      holdEnded: "Someone else changed the channel's mode, so there is nothing to restore.",
    },
    load: {
      on: "{{name}} is on now.",
      off: "{{name}} is off now.",
      turningOn: "{{name}} is off now, and turns on after its timeout.",
      turningOff: "{{name}} is on now, and turns off after its timeout.",
      unknown: "The app can't tell now whether {{name}} is on.",
    },
    repeatOff: {
      done: "Switched off again",
      failed: "Turned on late",
      sent: "An earlier request arrived late and turned it on, so the app sent your Off again.",
      notSent:
        "An earlier request arrived late and turned it on, and the app tried to send your Off again.",
    },
    delete: {
      forgotten: "The unit has forgotten its PIN.",
      keptAsAsked: "The unit keeps its PIN for other phones.",
      pinKept: "It is removed from this phone, but the unit keeps its PIN.",
      pinMaybeKept: "It is removed from this phone. The unit may have kept its PIN.",
      partial:
        "The unit may have no PIN now, but the phone could not remove its record. Free some space and delete it again.",
    },
    unchanged: "Nothing was changed, and nothing will be sent later.",
    oldPin: "The old PIN still applies.",
    pinLeftOpen:
      "Keep both PINs. The new one may apply, now or within a minute, even if the old one still works.",
    mayBeUndone:
      "An earlier request got no answer, and could still undo this. Keep the app open for a minute.",
    copied: "{{copied}} of {{total}} channels copied from {{source}}",
  },
};
