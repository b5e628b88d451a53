import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'node-html-parser';

import englishStrings from '../../locales/en.json';
import koreanStrings from '../../locales/ko.json';
import packageJson from '../../package.json';
import { runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'assets',
  'locales',
  'modules',
  'plugins',
];

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
] as const;

interface FileRule {
  readonly filePath: string;
  readonly requiredTexts: readonly string[];
  readonly forbiddenTexts?: readonly string[];
}

const FILE_RULES: readonly FileRule[] = [
  {
    filePath: 'ios/VisitLog/Info.plist',
    requiredTexts: [
      ...USAGE_DESCRIPTION_KEYS.map(
        (key) => `<key>${key}</key> <string>${englishStrings.ios[key]}</string>`,
      ),
      'UIApplicationSceneManifest',
      '<string>org.openxmlformats.spreadsheetml.sheet</string>',
      '<key>LSSupportsOpeningDocumentsInPlace</key> <false/>',
    ],
    forbiddenTexts: ['UIBackgroundModes'],
  },
  ...Object.entries({ en: englishStrings, ko: koreanStrings }).map(([language, strings]) => ({
    filePath: `ios/VisitLog/Supporting/${language}.lproj/InfoPlist.strings`,
    requiredTexts: USAGE_DESCRIPTION_KEYS.flatMap((key) => [key, `"${strings.ios[key]}"`]),
  })),
  { filePath: 'ios/Podfile.properties.json', requiredTexts: ['"ios.deploymentTarget": "26.0"'] },
  {
    // `pod install` skips, with only a warning, a pod that needs a newer iOS than the app.
    filePath: 'modules/on-device-language/ios/OnDeviceLanguage.podspec',
    requiredTexts: [":ios => '26.0'"],
  },
  {
    filePath: ANDROID_MANIFEST_PATH,
    requiredTexts: [
      '<uses-permission android:name="android.permission.CAMERA"/>',
      '<uses-permission android:name="android.permission.RECORD_AUDIO"/>',
      'android:allowBackup="false"',
      'android:dataExtractionRules="@xml/data_extraction_rules"',
      'JobInfoSchedulerService" tools:node="remove"',
      'AlarmManagerSchedulerBroadcastReceiver" tools:node="remove"',
      'com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"',
      'android.speech.RecognitionService',
      'android:mimeType="text/csv"',
    ],
    forbiddenTexts: ['FOREGROUND_SERVICE'],
  },
  {
    filePath: 'android/app/src/main/res/xml/data_extraction_rules.xml',
    requiredTexts: [
      '<cloud-backup> <exclude domain="root"',
      '<device-transfer> <exclude domain="root"',
    ],
  },
  {
    filePath: 'android/gradle.properties',
    requiredTexts: ['android.minSdkVersion=33'],
    forbiddenTexts: ['barcode-scanner-enabled=false'],
  },
];

/** Compares with each run of whitespace in the file collapsed to one space. */
function checkFile(rootDirectory: string, rule: FileRule): string[] {
  const { filePath, requiredTexts, forbiddenTexts = [] } = rule;
  const absolutePath = path.join(rootDirectory, filePath);
  if (!existsSync(absolutePath)) return [`${filePath} does not exist`];
  const content = readFileSync(absolutePath, 'utf8').replace(/\s+/g, ' ');
  return [
    ...requiredTexts
      .filter((text) => !content.includes(text))
      .map((text) => `${filePath} lacks ${text}`),
    ...forbiddenTexts
      .filter((text) => content.includes(text))
      .map((text) => `${filePath} contains ${text}`),
  ];
}

/** Checks the manifests of the app and its direct npm dependencies, but not those of Maven artifacts. */
function checkAndroidPermissions(rootDirectory: string): string[] {
  const libraryManifestPaths = Object.keys(packageJson.dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const elements = [ANDROID_MANIFEST_PATH, ...libraryManifestPaths]
    .map((manifestPath) => path.join(rootDirectory, manifestPath))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) =>
      parse(readFileSync(manifestPath, 'utf8')).querySelectorAll('uses-permission'),
    );
  const permissionNames = new Set(elements.map((element) => element.getAttribute('android:name')));
  for (const element of elements) {
    if (element.getAttribute('tools:node') === 'remove')
      permissionNames.delete(element.getAttribute('android:name'));
  }
  const declaredNames = [...permissionNames].sort().join(', ');
  const expectedNames = ALLOWED_ANDROID_PERMISSIONS.join(', ');
  return declaredNames === expectedNames
    ? []
    : [`Android permissions are ${declaredNames}, expected ${expectedNames}`];
}

/** Runs prebuild on a copy in `outputDirectory`, because prebuild edits the project in place. */
export function checkNativeProjects(projectDirectory: string, outputDirectory: string): string[] {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(projectDirectory, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(projectDirectory, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpoTool('expo', ['prebuild', '--no-install', '--platform', 'all'], outputDirectory);
  return [
    ...FILE_RULES.flatMap((rule) => checkFile(outputDirectory, rule)),
    ...checkAndroidPermissions(outputDirectory),
  ];
}
