const {
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
} = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

/** Where `private-file.ts` and `recording-files.ts` in `src/device` keep the user's place and the recitation. */
const FOLDER = 'no-backup';
/** On Android the pending reminders are kept here, and a week of prayer times gives the place away. */
const REMINDERS = 'expo.modules.notifications.SharedPreferencesNotificationsStore.xml';
const EXCLUDE = `<exclude domain="file" path="${FOLDER}" /><exclude domain="sharedpref" path="${REMINDERS}" />`;

const ANDROID_RULES = {
  backup_rules: `<full-backup-content>${EXCLUDE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${EXCLUDE}</cloud-backup></data-extraction-rules>`,
};

const SWIFT = `    var privateFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${FOLDER}", isDirectory: true)
    try? FileManager.default.createDirectory(at: privateFolder, withIntermediateDirectories: true)
    var privateValues = URLResourceValues()
    privateValues.isExcludedFromBackup = true
    try? privateFolder.setResourceValues(privateValues)

`;

function writeAndroidRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const [name, xml] of Object.entries(ANDROID_RULES)) writeFileSync(join(folder, `${name}.xml`), xml);
  return config;
}

function nameAndroidRules(config) {
  Object.assign(config.modResults.manifest.application[0].$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

function excludeFromICloud(config) {
  const { contents } = config.modResults;
  if (contents.includes(SWIFT)) return config;
  const at = contents.indexOf('    let delegate = ReactNativeDelegate()');
  if (at < 0) throw new Error('The AppDelegate has changed: find a new place for the backup exclusion.');
  config.modResults.contents = contents.slice(0, at) + SWIFT + contents.slice(at);
  return config;
}

/** Reminders are local, so the push entitlement that expo-notifications adds is not needed. */
function dropPush(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** Nor is the background fetch that expo-task-manager adds: the top-up of reminders is a processing task. */
function dropFetch(config) {
  config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

module.exports = (config) =>
  [
    [withDangerousMod, ['android', writeAndroidRules]],
    [withAndroidManifest, nameAndroidRules],
    [withAppDelegate, excludeFromICloud],
    [withEntitlementsPlist, dropPush],
    [withInfoPlist, dropFetch],
  ].reduce((changed, [plugin, action]) => plugin(changed, action), config);
