import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const expo = (cwd, command) =>
  promisify(execFile)(process.execPath, [resolve('node_modules/expo/bin/cli'), ...command.split(' ')], {
    cwd,
    env: { ...process.env, NODE_ENV: undefined, CI: '1', EXPO_OFFLINE: '1' },
    maxBuffer: 2 ** 26,
  });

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

test(
  'both phone bundles export, with the Quran in them and WatermelonDB on our driver',
  { timeout: 600_000 },
  async () => {
    const folder = '.build/phones';
    // Hermes' compiler has no build for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch === 'arm64' ? ' --no-bytecode' : '';
    await expo('.', `export --platform android --platform ios --output-dir ${folder}${flags}`);
    const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
    const mushafFiles = readdirSync('assets/content/mushaf').filter((name) => name.endsWith('.dat'));
    for (const { bundle, assets } of [fileMetadata.android, fileMetadata.ios]) {
      const code = readFileSync(join(folder, bundle), 'latin1');
      expect([code.includes('The SQLite dispatcher has no'), code.includes('WMDatabaseJSIBridge')]).toEqual([
        true,
        false,
      ]);
      expect(assets.filter(({ ext }) => ext === 'dat').length).toBeGreaterThan(mushafFiles.length + 10);
    }
  },
);
