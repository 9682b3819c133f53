import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.platenote.journal';
const CAMERA_USAGE =
  'Platenote uses the camera to scan barcodes and to photograph meals and labels.';

/** Paths are absolute because the dev workspace reuses this configuration. */
const resolvePath = (relativePath: string) => path.join(__dirname, relativePath);

const config: ExpoConfig = {
  name: 'Platenote',
  slug: 'platenote',
  scheme: 'platenote',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/icon-foreground.png'),
      backgroundImage: resolvePath('assets/icon-background.png'),
      monochromeImage: resolvePath('assets/icon-foreground.png'),
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Declared by react-native-keychain and NetInfo, for features that the app does not call.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.ACCESS_WIFI_STATE',
      // notifee declares these; reminders use inexact alarms and no foreground service.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    ],
  },
  plugins: [
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Platenote opens only the photo that you choose for a meal or a label.',
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/icon-foreground.png'),
        imageWidth: 240,
        backgroundColor: '#2FCCAC',
        dark: { image: resolvePath('assets/splash-dark.png'), backgroundColor: '#101413' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          extraMavenRepos: [resolvePath('node_modules/@notifee/react-native/android/libs')],
        },
      },
    ],
    'expo-localization',
    resolvePath('plugins/withDataExtractionRules.js'),
    resolvePath('plugins/withNotificationIcon.js'),
  ],
};

export default config;
