// Adds the build-time settings to app.json.
module.exports = ({ config }) => {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
  return {
    ...config,
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  };
};
