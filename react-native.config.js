const {existsSync} = require('node:fs');
const {join} = require('node:path');

const hasFirebaseOnIos = existsSync(
  join(__dirname, 'ios', 'GoogleService-Info.plist'),
);

// Crashlytics' Xcode phase uploads symbols, and fails without Firebase's file.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
};

module.exports = {dependencies: hasFirebaseOnIos ? {} : withoutSymbolUpload};
