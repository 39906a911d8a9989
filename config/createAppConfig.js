const path = require('node:path');

const { ios: englishStrings } = require('../assets/locales/en/native.json');
const { version } = require('../package.json');
const colors = require('../src/constants/colors.json');
const { withGoogleMapsKeyCheck } = require('./withGoogleMapsKeyCheck');

const DEFAULT_APPLICATION_ID = 'org.neighborlyhelp.app';

// The stores require an integer that grows with each release: 1.2.3 becomes 1002003.
function getBuildNumber() {
  const [major, minor, patch] = version.split('.').map(Number);
  return major * 1_000_000 + minor * 1000 + patch;
}

function createPostLinkIntentFilter(linkHost) {
  return {
    action: 'VIEW',
    autoVerify: true,
    data: [{ scheme: 'https', host: linkHost, pathPrefix: '/p/' }],
    category: ['BROWSABLE', 'DEFAULT'],
  };
}

/** Builds the Expo config of the entry in `projectRoot`. `linkHost` enables https post links. */
function createAppConfig({ projectRoot, linkHost }) {
  const getAssetPath = (name) =>
    path.relative(projectRoot, path.join(__dirname, '../assets', name));
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

  const config = {
    name: englishStrings.CFBundleDisplayName,
    slug: 'neighborly-help',
    scheme: 'neighborlyhelp',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('images/icon.png'),
    locales: {
      en: getAssetPath('locales/en/native.json'),
      he: getAssetPath('locales/he/native.json'),
    },
    ios: {
      bundleIdentifier: process.env.IOS_BUNDLE_IDENTIFIER ?? DEFAULT_APPLICATION_ID,
      buildNumber: String(getBuildNumber()),
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: process.env.ANDROID_PACKAGE ?? DEFAULT_APPLICATION_ID,
      versionCode: getBuildNumber(),
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('images/adaptive-icon-foreground.png'),
        monochromeImage: getAssetPath('images/adaptive-icon-foreground.png'),
        backgroundImage: getAssetPath('images/adaptive-icon-background.png'),
      },
      intentFilters: linkHost ? [createPostLinkIntentFilter(linkHost)] : [],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: ['en', 'he'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishStrings.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: englishStrings.NSPhotoLibraryUsageDescription,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: getAssetPath('images/mark-white.png'),
          color: colors.light['accent-solid'],
          defaultChannel: 'default',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('images/splash.png'),
          imageWidth: 120,
          backgroundColor: colors.light.background,
          dark: { backgroundColor: colors.dark.background },
        },
      ],
    ],
  };

  return withGoogleMapsKeyCheck(config, googleMapsApiKey);
}

module.exports = { createAppConfig };
