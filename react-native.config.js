const { firebaseFiles } = require('./plugins/firebaseFiles');

// `null` unlinks a package on that platform. Firebase doesn't build without its configuration file.
const firebasePackage = {
  platforms: {
    ...(!firebaseFiles.android && { android: null }),
    ...(!firebaseFiles.ios && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebasePackage,
    '@react-native-firebase/crashlytics': firebasePackage,
  },
};
