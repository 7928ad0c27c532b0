/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

/**
 * @param {string} fileName
 * @returns {string | undefined}
 */
function findProjectFile(fileName) {
  return existsSync(path.resolve(__dirname, '..', fileName)) ? `./${fileName}` : undefined;
}

/** Firebase is built into a platform's app only if that platform's configuration file exists. */
exports.firebaseFiles = {
  android: findProjectFile('google-services.json'),
  ios: findProjectFile('GoogleService-Info.plist'),
};
