const { withBuildSettings } = require('./build-settings');
const { version } = require('./package.json');
const { colors } = require('./src/theme/tokens.json');

const asset = (name) => require.resolve(`./assets/${name}.png`);
const APP_ID = 'app.roundbook';
const MAP_KEYS = { ios: process.env.GOOGLE_MAPS_IOS_KEY, android: process.env.GOOGLE_MAPS_ANDROID_KEY };

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Roundbook',
  slug: 'roundbook',
  scheme: 'roundbook',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  icon: asset('icon'),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: asset('mark'), backgroundColor: colors.night.DEFAULT },
  },
  web: { output: 'single', favicon: asset('favicon'), themeColor: colors.night.DEFAULT },
  extra: { hasMapKey: { ios: Boolean(MAP_KEYS.ios), android: Boolean(MAP_KEYS.android) } },
  locales: {
    fr: {
      ios: {
        NSLocationWhenInUseUsageDescription:
          'Roundbook note votre position à chaque changement de statut, et à aucun autre moment.',
        NSMotionUsageDescription: 'Roundbook ne consulte pas vos données de mouvement.',
        NSCameraUsageDescription: 'Roundbook utilise l’appareil photo pour illustrer vos rapports.',
        NSPhotoLibraryUsageDescription: 'Roundbook ajoute à vos rapports les photos que vous choisissez.',
      },
    },
  },
  plugins: [
    'expo-font',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-splash-screen', { image: asset('mark'), imageWidth: 200, backgroundColor: colors.night.DEFAULT }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roundbook notes your position when you change a status, and at no other time.',
        // Never asked for, but expo-location links the framework, so the app must give a reason.
        motionUsagePermission: 'Roundbook does not read your motion data.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Roundbook uses the camera to add photos to your reports.',
        photosPermission: 'Roundbook adds the photos that you choose to your reports.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: MAP_KEYS.ios, androidGoogleMapsApiKey: MAP_KEYS.android }],
    withBuildSettings,
  ],
};
