const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFile = path => existsSync(join(__dirname, path));

// Firebase fails the build without its configuration file, so it is linked only where one exists.
const firebaseLinking = {
  platforms: {
    ...(!hasFile('android/app/google-services.json') && { android: null }),
    ...(!hasFile('ios/Tillbook/GoogleService-Info.plist') && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
