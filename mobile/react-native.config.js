// Receipt printers speak classic Bluetooth to Android. iOS lets an app reach them only over BLE.
module.exports = {
  dependencies: {
    'react-native-bluetooth-classic': { platforms: { ios: null } },
    'react-native-ble-manager': { platforms: { android: null } },
  },
};
