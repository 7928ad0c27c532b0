import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/**
 * Gives react-native-background-actions' service the type that Android 14 requires.
 * `remoteMessaging` has no time limit; `dataSync` would stop after six hours, mid-shift.
 */
const withForegroundService: ConfigPlugin = (config) => {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_REMOTE_MESSAGING',
    // React Native holds a wake lock while a headless task runs.
    'android.permission.WAKE_LOCK',
  ]);

  return withAndroidManifest(configWithPermissions, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices =
      application.service?.filter((service) => service.$['android:name'] !== SERVICE_NAME) ?? [];
    application.service = [
      ...otherServices,
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:exported': 'false',
          'android:foregroundServiceType': 'remoteMessaging',
        },
      },
    ];
    return manifestConfig;
  });
};

export default withForegroundService;
