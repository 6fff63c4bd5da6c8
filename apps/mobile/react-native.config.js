// Each is needed on one platform only, and would bring permissions and APIs to the other.
module.exports = {
  dependencies: {
    "react-native-wifi-reborn": { platforms: { ios: null } },
    "react-native-blob-util": { platforms: { android: null } },
  },
};
