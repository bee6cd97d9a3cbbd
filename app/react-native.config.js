const fs = require('node:fs');
const path = require('node:path');

const hasFirebaseProject = fs.existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // Crashlytics's symbol upload fails an iOS build that has no Firebase project.
  dependencies: hasFirebaseProject
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
