const APPLICATION_ID = 'nl.dienstkring.app';
const BRAND_COLOR = '#1F45C9';

const PERMISSION_TEXTS = {
  nl: {
    calendar: 'Dienstkring zet je diensten in je agenda en kijkt of ze er al in staan.',
    camera: 'Dienstkring gebruikt de camera om een document te fotograferen.',
    photos: 'Dienstkring gebruikt alleen de foto die je zelf als document kiest.',
  },
  en: {
    calendar: 'Dienstkring adds your shifts to your calendar and checks whether they are already there.',
    camera: 'Dienstkring uses the camera to photograph a document.',
    photos: 'Dienstkring uses only the photo that you choose as a document.',
  },
};

function createLocale({ calendar, camera, photos }) {
  return {
    ios: {
      NSCalendarsUsageDescription: calendar,
      NSCalendarsFullAccessUsageDescription: calendar,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
    },
  };
}

export default {
  name: 'Dienstkring',
  slug: 'dienstkring',
  scheme: 'dienstkring',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { nl: createLocale(PERMISSION_TEXTS.nl), en: createLocale(PERMISSION_TEXTS.en) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'nl',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Libraries add these by default. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-calendar', { calendarPermission: PERMISSION_TEXTS.nl.calendar, remindersPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.nl.camera,
        photosPermission: PERMISSION_TEXTS.nl.photos,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' }],
    ['expo-localization', { supportedLocales: ['nl', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F6F8FB',
        dark: { backgroundColor: '#07090E' },
      },
    ],
  ],
};
