const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SCHEDULER_PACKAGE = 'com.google.android.datatransport.runtime.scheduling.jobscheduling';

/** The manifest entries that cause ML Kit's unrequested network traffic, by element name. */
const REMOVED_ENTRIES = {
  // Makes Google Play download its code scanner screen, which the app does not use.
  'meta-data': 'com.google.mlkit.vision.DEPENDENCIES',
  // These two upload diagnostics.
  service: `${SCHEDULER_PACKAGE}.JobInfoSchedulerService`,
  receiver: `${SCHEDULER_PACKAGE}.AlarmManagerSchedulerBroadcastReceiver`,
};

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const EXCLUDE_ELEMENTS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n    ');

/** Since Android 12, allowBackup="false" does not disable device-to-device transfer. */
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
    ${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

function updateManifest(config) {
  AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
  for (const [elementName, entryName] of Object.entries(REMOVED_ENTRIES)) {
    const elements = application[elementName] ?? [];
    application[elementName] = [
      ...elements.filter((element) => element.$['android:name'] !== entryName),
      { $: { 'android:name': entryName, 'tools:node': 'remove' } },
    ];
  }
  return config;
}

async function writeExtractionRules(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${RULES_RESOURCE_NAME}.xml`), RULES_XML);
  return config;
}

/** Disables Android's data extraction and the upload of ML Kit's diagnostics. */
module.exports = function withLocalOnlyData(config) {
  return withDangerousMod(withAndroidManifest(config, updateManifest), [
    'android',
    writeExtractionRules,
  ]);
};
