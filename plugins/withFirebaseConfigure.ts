import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Adds `FirebaseApp.configure()` to the iOS app delegate. Firebase's own plugin adds the import,
 * but finds no place for the call in a scene-based app.
 */
const withFirebaseConfigure: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: '    FirebaseApp.configure()',
      tag: 'firebase-configure',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

export default withFirebaseConfigure;
