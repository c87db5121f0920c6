const { version } = require('./package.json');

const APP_ID = 'app.wickline';
const DARK_BACKGROUND = '#090b10';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Wickline',
  slug: 'wickline',
  scheme: 'wickline',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: DARK_BACKGROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Drafts and cached data belong to a session whose token a backup cannot restore.
    allowBackup: false,
    // Expo's template requests these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: DARK_BACKGROUND },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#3d58d0' }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: DARK_BACKGROUND },
    ],
    'expo-web-browser',
  ],
};
