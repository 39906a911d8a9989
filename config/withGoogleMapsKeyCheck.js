const { withAndroidManifest } = require('expo/config-plugins');

/** Fails an Android prebuild without a key; that build would crash when the map mounts. */
function withGoogleMapsKeyCheck(config, googleMapsApiKey) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!googleMapsApiKey) {
      throw new Error('GOOGLE_MAPS_API_KEY must be set for an Android build');
    }
    return manifestConfig;
  });
}

module.exports = { withGoogleMapsKeyCheck };
