module.exports = {
  dependencies: {
    // Its android/ directory is a sample app, not a library.
    '@react-native-community/push-notification-ios': {
      platforms: { android: null },
    },
    // iOS reads QR codes with AVFoundation and does not need this package's ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
