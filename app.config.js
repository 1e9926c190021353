const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Libraries merge these into the manifest. The app uses none of them. */
const UNUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'WAKE_LOCK',
];

/** Android mirrors the interface on a Hebrew or Arabic phone unless the manifest forbids it. */
function withLeftToRight(config) {
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });
}

module.exports = ({ config }) => {
  // Only a debug build needs the network, to reach Metro.
  const blocked = process.env.APP_VARIANT === 'development' ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, 'INTERNET'];
  return withLeftToRight({
    ...config,
    // Set by scripts/web/build.ts, from its --base-path.
    experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_PATH },
    android: { ...config.android, blockedPermissions: blocked.map((name) => `android.permission.${name}`) },
  });
};
