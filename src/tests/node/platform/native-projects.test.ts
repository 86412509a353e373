import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Prebuild writes the native projects' text files. It needs no phone SDK and compiles nothing.
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
const node = (entry, args, cwd) =>
  execFileSync(process.execPath, [resolve('node_modules', entry), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  node('expo/bin/cli', ['prebuild', '--no-install'], copy);
});
afterAll(() => rmSync(copy, { recursive: true }));

describe('the iOS project', () => {
  test('has a Live Activity target that shares an app group with the app', () => {
    expect(read('ios/AdaptiveWorkoutPlan.xcodeproj/project.pbxproj')).toMatch(
      /ExpoWidgetsTarget\.appex in Embed/,
    );
    expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
    expect(read('ios/AdaptiveWorkoutPlan/Info.plist')).toMatch(
      /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/,
    );
    for (const target of ['AdaptiveWorkoutPlan', 'ExpoWidgetsTarget']) {
      expect(read(`ios/${target}/${target}.entitlements`)).toContain('group.app.adaptive');
    }
  });

  test('asks for no push entitlement', () => {
    expect(read('ios/AdaptiveWorkoutPlan/AdaptiveWorkoutPlan.entitlements')).not.toContain(
      'aps-environment',
    );
  });
});

describe('the Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');
  const permissions = (pattern) =>
    [...manifest().matchAll(pattern)].map(([, name]) => name.split('.').pop()).sort();

  test('asks for the timer and billing permissions and no others', () => {
    expect(permissions(/<uses-permission android:name="([^"]+)"\/>/g)).toEqual([
      'BILLING',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('removes the permissions that libraries add and the app does not use', () => {
    expect(permissions(/<uses-permission android:name="([^"]+)"[^>]*"remove"/g)).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('keeps training data out of cloud backup', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test('raises the storage limit', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test('has the drawable that the countdown names as its icon', () => {
    const icon = 'android/app/src/main/res/drawable-xxhdpi/notification_icon.png';
    expect(existsSync(join(copy, icon))).toBe(true);
  });
});

test('notify-kit is linked on Android only, so it cannot take over iOS notifications', () => {
  const linked = (platform) =>
    JSON.parse(
      node(
        'expo-modules-autolinking/bin/expo-modules-autolinking.js',
        ['react-native-config', '--json', '--platform', platform],
        '.',
      ),
    ).dependencies;
  expect(Object.keys(linked('android'))).toContain('react-native-notify-kit');
  expect(Object.keys(linked('ios'))).not.toContain('react-native-notify-kit');
});
