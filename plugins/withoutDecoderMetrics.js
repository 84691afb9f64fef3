const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit, the barcode decoder on Android, uploads usage metrics to a backend that it looks up
 * through `DISCOVERY_SERVICE`. This makes the manifest merger remove that service.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutDecoderMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== DISCOVERY_SERVICE),
      { $: { 'android:name': DISCOVERY_SERVICE, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
};
