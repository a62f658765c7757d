import { execFileSync } from 'node:child_process';

let modResults;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    },
  );
  ({ modResults } = JSON.parse(output.slice(output.indexOf('{')))._internal);
});

test('iOS has no entitlements', () => {
  expect(modResults.ios.entitlements).toEqual({});
});

test('the Android manifest keeps only billing, its network access and vibration', () => {
  const keptPermissions = modResults.android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  expect(keptPermissions.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('Android cloud backup is off', () => {
  expect(modResults.android.manifest.manifest.application[0].$['android:allowBackup']).toBe(
    'false',
  );
});
