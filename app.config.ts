import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

import { version } from './package.json';
import palettes from './src/constants/palettes.json';

const APPLICATION_ID = 'ua.sadyba.app';
// Apple grants the entitlement on request, and signing fails without the grant.
const hasCriticalAlerts = process.env.IOS_CRITICAL_ALERTS === 'true';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Invite links are `https://<the API's host>/join/CODE`; the server publishes the association.
const linkHost = apiUrl?.startsWith('https:') ? new URL(apiUrl).hostname : undefined;

/** Each upload to a store needs a higher number: 0.3.0 gives 30000, plus BUILD_REVISION. */
function getBuildNumber(): number {
  const revision = Number(process.env.BUILD_REVISION ?? 0);
  if (!Number.isInteger(revision) || revision < 0 || revision > 99) {
    throw new Error(`BUILD_REVISION must be from 0 to 99, not ${process.env.BUILD_REVISION}`);
  }
  const parts = [...version.split('.').map(Number), revision];
  return parts.reduce((number, part) => number * 100 + part);
}

const FIREBASE_ERROR = 'An Android release gets no push without GOOGLE_SERVICES_FILE.';
const RELEASE_CHECK = `
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (!file('google-services.json').exists()) throw new GradleException('${FIREBASE_ERROR}')
    }
}
`;

/** Fails an Android release without the Firebase file. A development build needs none. */
function withFirebaseCheck(baseConfig: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(baseConfig, (gradleConfig) => {
    // Only a release sets the API's address, so this one can fail before Gradle starts.
    if (apiUrl && !process.env.GOOGLE_SERVICES_FILE) {
      throw new Error(FIREBASE_ERROR);
    }
    if (!gradleConfig.modResults.contents.includes(RELEASE_CHECK)) {
      gradleConfig.modResults.contents += RELEASE_CHECK;
    }
    return gradleConfig;
  });
}

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Sadyba uses the camera to attach photos and to scan guest passes.',
    NSPhotoLibraryUsageDescription:
      'Sadyba attaches the photos that you choose to posts and requests.',
    // The share sheet's Save Image action needs it.
    NSPhotoLibraryAddUsageDescription:
      'Sadyba saves the passes and receipts that you choose to your photos.',
    NSFaceIDUsageDescription:
      'Sadyba uses Face ID to confirm that it is you who controls the alarm.',
  },
  uk: {
    NSCameraUsageDescription:
      'Sadyba використовує камеру, щоб додавати фото й сканувати перепустки.',
    NSPhotoLibraryUsageDescription: 'Sadyba додає обрані вами фото до дописів і звернень.',
    NSPhotoLibraryAddUsageDescription:
      'Sadyba зберігає обрані вами перепустки й квитанції у ваші фото.',
    NSFaceIDUsageDescription: 'Sadyba використовує Face ID, щоб охороною керували саме ви.',
  },
};
const { en: defaultTexts } = PERMISSION_TEXTS;

const config: ExpoConfig = {
  name: 'Sadyba',
  slug: 'sadyba',
  scheme: 'sadyba',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: PERMISSION_TEXTS.en }, uk: { ios: PERMISSION_TEXTS.uk } },
  extra: { hasCriticalAlerts },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(getBuildNumber()),
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: defaultTexts.NSPhotoLibraryAddUsageDescription,
    },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: getBuildNumber(),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/join/' }],
          },
        ]
      : undefined,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: palettes.light.background,
    },
    // A backup would copy one user's cache and unsent items to another phone.
    allowBackup: false,
    // Libraries declare these by default; the app uses none of them. WRITE_EXTERNAL_STORAGE stays,
    // because expo-image-picker requires it to take a photo on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-router',
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-camera',
      {
        cameraPermission: defaultTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: defaultTexts.NSCameraUsageDescription,
        photosPermission: defaultTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: defaultTexts.NSFaceIDUsageDescription }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: palettes.light.accent,
        sounds: ['./assets/siren.wav'],
        defaultChannel: 'default',
      },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-secure-store',
      { faceIDPermission: defaultTexts.NSFaceIDUsageDescription, configureAndroidBackup: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: palettes.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: palettes.dark.background },
      },
    ],
    // The plugin uploads source maps, which needs a Sentry project.
    ...(process.env.SENTRY_PROJECT ? ['@sentry/react-native'] : []),
  ],
};

export default withFirebaseCheck(config);
