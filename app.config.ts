import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/en.json';

const ACCENT_COLOR = '#1F4FE0';

const IMPORT_TYPE_IDENTIFIERS = [
  'public.json',
  'public.comma-separated-values-text',
  'public.tab-separated-values-text',
  'public.plain-text',
  'org.openxmlformats.spreadsheetml.sheet',
  'com.microsoft.excel.xls',
  'public.zip-archive',
];

const IMPORT_MIME_TYPES = [
  'application/json',
  'application/csv',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/zip',
  'application/x-zip-compressed',
  // The type of an attachment that the sending app does not recognize.
  'application/octet-stream',
];

const config: ExpoConfig = {
  name: 'Visit Log',
  slug: 'trade-show-visit-log',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  locales: { en: './locales/en.json', ko: './locales/ko.json' },
  ios: {
    bundleIdentifier: 'app.tradeshowvisitlog',
    // CocoaPods autolinking skips modules/on-device-language below its podspec's iOS version.
    deploymentTarget: '26.0',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishStrings.ios,
      CFBundleAllowMixedLocalizations: true,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Exhibitor list or backup',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: IMPORT_TYPE_IDENTIFIERS,
        },
      ],
      // The app receives a copy, which it can read without security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: 'app.tradeshowvisitlog',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#11151C' },
    allowBackup: false,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: IMPORT_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Without scene support, an app built with Xcode 27 crashes at launch.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { minSdkVersion: 33 } },
    ],
    ['@morrowdigital/watermelondb-expo-plugin', { disableJsi: true }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-camera',
    'expo-image-picker',
    ['expo-speech-recognition', { androidSpeechServicePackages: ['com.google.android.as'] }],
    './plugins/withLocalOnlyData',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: ACCENT_COLOR, dark: '#8FABFF' } } } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 144,
        backgroundColor: '#F4F5F7',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0B0D12' },
      },
    ],
  ],
};

export default config;
