import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expo, exportPhone } from '../bench/phones/export';
import { launch } from '../bench/phones/launch';

describe('the native projects that prebuild writes', () => {
  const project = resolve('.build/prebuild');
  const read = (path) => readFileSync(join(project, path), 'utf8');

  beforeAll(async () => {
    rmSync(project, { recursive: true, force: true });
    mkdirSync(project, { recursive: true });
    for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets/content/icons'])
      cpSync(path, join(project, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
    await expo(project, 'prebuild --no-install');
  });
  afterAll(() => rmSync(project, { recursive: true, force: true }));

  test('Android asks only for the permissions in use', () => {
    const asked = read('android/app/src/main/AndroidManifest.xml')
      .match(/<uses-permission[^>]*>/g)
      .filter((line) => !line.includes('tools:node="remove"'))
      .map((line) => /permission\.(\w+)/.exec(line)[1]);
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('iOS declares only the permissions and background modes that it needs, and has no push', () => {
    const plist = read('ios/QuranReader/Info.plist');
    // The development client adds the local network, and strips it from release builds.
    expect(plist.match(/NS\w+UsageDescription/g).filter((key) => !key.includes('LocalNetwork'))).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    const modes = /UIBackgroundModes<\/key>([^]*?)<\/array>/.exec(plist)[1].match(/(?<=<string>)\w+/g);
    expect(modes.sort()).toEqual(['audio', 'processing']);
    expect(plist).toContain('<string>quranreader</string>');
    expect(read('ios/QuranReader/QuranReader.entitlements').match(/(?<=<key>)[^<]+/g)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('the folder with the place and the recordings stays out of both cloud backups', () => {
    expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(
      /fullBackupContent="@xml\/backup_rules".*dataExtractionRules=/,
    );
    for (const rules of ['backup_rules', 'data_extraction_rules']) {
      expect(read(`android/app/src/main/res/xml/${rules}.xml`)).toContain('<exclude domain="file" path="no-backup" />');
    }
    expect(read('ios/QuranReader/AppDelegate.swift')).toMatch(/"no-backup"[^]*isExcludedFromBackup = true/);
  });

  test('Android tells the app when headphones are pulled', () => {
    expect(read('android/app/src/main/java/app/offlinequran/reader/MainApplication.kt')).toContain(
      'ACTION_AUDIO_BECOMING_NOISY',
    );
  });
});

// An export takes a minute or two, so each platform gets one. Hermes' compiler has no build for Linux on Arm.
const FORMS = {
  android: 'plain',
  ios: process.platform === 'linux' && process.arch === 'arm64' ? 'plain' : 'bytecode',
};

describe('the bundles that export writes', () => {
  const exported = {};
  beforeAll(async () => {
    for (const [platform, form] of Object.entries(FORMS)) exported[platform] = await exportPhone(platform, form);
  }, 900_000);

  test.for(['android', 'ios'])(
    '%s has the Quran and WatermelonDB on our driver, and neither Reanimated nor a font that is not ours',
    (platform) => {
      const { bundle, assets } = exported[platform];
      const code = readFileSync(bundle, 'latin1');
      const marks = [
        'The SQLite dispatcher has no',
        'WMDatabaseJSIBridge',
        '__reanimatedModuleProxy',
        '__workletsModuleProxy',
      ];
      expect(marks.filter((mark) => code.includes(mark))).toEqual(['The SQLite dispatcher has no']);

      const shipped = (type) => assets.filter(({ ext }) => ext === type).length;
      const built = (folder, type) =>
        readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(`.${type}`)).length;
      expect(shipped('dat')).toBeGreaterThan(built('assets/content/mushaf', 'dat') + 10);
      expect(shipped('ttf')).toBe(built('assets/content', 'ttf'));
    },
  );

  // Only this loads the real Skia and Gesture Handler as a phone does, without Reanimated.
  test('a linked page is drawn with less than half of the modules evaluated', async () => {
    const modules = await launch(exported.android, '/page/250', 'mushaf-page-250');
    expect(modules.filter(({ isEvaluated }) => isEvaluated).length).toBeLessThan(modules.length / 2);
  });
});
