import rootConfig from '../app.config.js';

const { name, slug, scheme, version, orientation, userInterfaceStyle } = rootConfig;

// Native projects are built from the root. This config only describes the app to Expo's dev server.
export default {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: ['ios', 'android', 'web'],
};
