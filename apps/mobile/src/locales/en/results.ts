export const results = {
  outcome: {
    unconfirmed: "Not confirmed. The unit may not have taken the change; check its state.",
    unreachable: "The unit could not be reached. Nothing will be sent later.",
    busy: "The unit is busy. Try again in a moment.",
    refused: "The unit refused that.",
    needsSetup: "This unit needs to be set up again.",
  },
};
