import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins'];
const ANDROID_MAIN = 'android/app/src/main';

/** From the app's manifest and its libraries' sources. Prebuilt AARs, such as notifee's, add theirs. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
const EXPECTED_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
/** expo-dev-launcher adds this key, and a build phase that removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const EXPECTED_ICON_FILES = [
  `${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`,
  `${ANDROID_MAIN}/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
  `${ANDROID_MAIN}/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp`,
  `${ANDROID_MAIN}/res/drawable-xxxhdpi/notification_icon.png`,
  `${ANDROID_MAIN}/res/drawable-xxxhdpi/splashscreen_logo.png`,
  'ios/Platenote/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Platenote/Images.xcassets/SplashScreenLogo.imageset/image.png',
];
const EXPECTED_LOCAL_MODULES = {
  apple: ['backup-exclusion', 'store-billing'],
  android: ['store-billing'],
};

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}
interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function runTool(name: string, parameters: string[], directory: string): string {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), parameters, {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const parameters = [command, '--platform', platform, '--json'];
  return JSON.parse(runTool('expo-modules-autolinking', parameters, ROOT_DIRECTORY));
}

/** Prebuild edits package.json and writes two directories, so it runs on a copy. */
function generateProjects(directory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], directory);
}

async function checkBackupRules(directory: string): Promise<void> {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(directory, ANDROID_MAIN, 'AndroidManifest.xml'),
  );
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false', 'android:allowBackup must be false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rulesPath = path.join(directory, ANDROID_MAIN, 'res/xml/data_extraction_rules.xml');
  const rules = XML.format(await XML.readXMLAsync({ path: rulesPath }));
  assert.doesNotMatch(rules, /<include/);
  for (const section of ['cloud-backup', 'device-transfer']) {
    const sectionRules = new RegExp(`<${section}>(.*)</${section}>`, 's').exec(rules)?.[1] ?? '';
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      assert.ok(
        sectionRules.includes(`<exclude domain="${domain}" path="."/>`),
        `${section} does not exclude the domain ${domain}`,
      );
    }
  }
}

function findLibraryManifests(): string[] {
  const { modules } = runAutolinking<ExpoModules>('resolve', 'android');
  const { dependencies } = runAutolinking<ReactNativeModules>('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

async function readPermissions(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isRemoved: $['tools:node'] === 'remove',
  }));
}

/** Applies the rule of Gradle's manifest merger: the union, less what the app removes. */
async function checkPermissions(directory: string): Promise<void> {
  const appManifest = path.join(directory, ANDROID_MAIN, 'AndroidManifest.xml');
  const manifests = [appManifest, ...findLibraryManifests()];
  const permissions = (await Promise.all(manifests.map(readPermissions))).flat();
  const names = new Set(permissions.map(({ name }) => name));
  for (const { name, isRemoved } of permissions) if (isRemoved) names.delete(name);
  assert.deepEqual([...names].sort(), EXPECTED_PERMISSIONS);
}

function checkUsageTexts(directory: string): void {
  const plist = readFileSync(path.join(directory, 'ios/Platenote/Info.plist'), 'utf8');
  const usages = [...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)</g)]
    .map(([, key, text = '']) => ({ key, text }))
    .filter(({ key }) => key !== DEVELOPMENT_USAGE_KEY);
  assert.deepEqual(usages.map(({ key }) => key).sort(), EXPECTED_USAGE_KEYS);
  for (const { key, text } of usages) {
    assert.match(text, /^Platenote [^$]+\.$/, `${key} is a library's default text`);
  }
  assert.doesNotMatch(plist, /UIFileSharingEnabled/, 'the Files app must not list the journal');
}

function checkIcons(directory: string): void {
  const missingFiles = EXPECTED_ICON_FILES.filter(
    (file) => !existsSync(path.join(directory, file)),
  );
  assert.deepEqual(missingFiles, []);
}

function checkLocalModules(): void {
  for (const [platform, expectedNames] of Object.entries(EXPECTED_LOCAL_MODULES)) {
    const { modules } = runAutolinking<ExpoModules>('resolve', platform);
    for (const name of expectedNames) {
      assert.ok(
        modules.some(({ packageName }) => packageName === name),
        `autolinking for ${platform} does not find modules/${name}`,
      );
    }
  }
}

async function checkNativeProjects(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'platenote-prebuild-'));
  try {
    generateProjects(directory);
    await checkBackupRules(directory);
    await checkPermissions(directory);
    checkUsageTexts(directory);
    checkIcons(directory);
    checkLocalModules();
    console.log('Backup rules, permissions, usage texts, icons and local modules are as expected.');
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

void checkNativeProjects();
