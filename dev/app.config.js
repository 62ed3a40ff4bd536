const { expo } = require('../app.json');

// Native builds use the root project. This one only bundles JavaScript, so it has no plugins.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { output: 'single', favicon: require.resolve('../assets/icon.png') },
  experiments: { ...expo.experiments, typedRoutes: false },
};
