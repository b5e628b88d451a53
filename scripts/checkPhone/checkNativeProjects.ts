import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import englishStrings from '../../locales/en.json';
import koreanStrings from '../../locales/ko.json';
import { runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'locales', 'modules'];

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
    filePath: 'android/app/src/main/AndroidManifest.xml',
    requiredTexts: [
      '<uses-permission android:name="android.permission.CAMERA"/>',
      '<uses-permission android:name="android.permission.RECORD_AUDIO"/>',
      'android:allowBackup="false"',
      'android:mimeType="text/csv"',
    ],
    forbiddenTexts: ['FOREGROUND_SERVICE'],
  },
  { filePath: 'android/gradle.properties', requiredTexts: ['android.minSdkVersion=33'] },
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
  return FILE_RULES.flatMap((rule) => checkFile(outputDirectory, rule));
}
