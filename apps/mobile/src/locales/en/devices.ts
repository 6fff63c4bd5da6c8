export const devices = {
  devices: {
    title: "Devices",
    add: "Add unit",
    empty: "No units yet",
    emptyHint: "Power a relay unit and stand near it. Setup runs over Bluetooth.",
    count_one: "{{count}} unit",
    count_other: "{{count}} units",
    noAddress: "No address",
    damaged_one: "{{count}} saved unit can't be read. Add it again.",
    damaged_other: "{{count}} saved units can't be read. Add them again.",
    newer_one: "{{count}} unit was saved by a newer version. Update the app to see it.",
    newer_other: "{{count}} units were saved by a newer version. Update the app to see them.",
  },
};
