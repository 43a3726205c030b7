// Checks the native configuration that a release build would generate. Needs no platform SDK.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { RELEASE_ENVIRONMENT, runExpo } from './runExpo';

interface ModResults {
    ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
    android: { manifest: AndroidConfig.Manifest.AndroidManifest };
}

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'])) as {
    extra: { apiUrl: string };
    _internal: { modResults: ModResults };
};
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application?.[0];

void test('the app receives API_URL', () => {
    assert.equal(config.extra.apiUrl, RELEASE_ENVIRONMENT.API_URL);
});

void test('iOS receives its Google Maps key', () => {
    assert.equal(ios.infoPlist.GMSApiKey, RELEASE_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY);
});

void test('Android receives its Google Maps key', () => {
    const entry = application?.['meta-data']?.find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY');
    assert.equal(entry?.$['android:value'], RELEASE_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY);
});

void test('iOS declares only the permissions in use, each with its reason', () => {
    // expo-dev-client adds the local network text and removes it again in a release build phase.
    const keys = Object.keys(ios.infoPlist).filter(
        (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription'
    );
    assert.deepEqual(keys.sort(), [
        'NSCameraUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSMicrophoneUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of keys) assert.match(String(ios.infoPlist[key]), /^Big Fly /);
});

void test('the Android manifest declares only the permissions in use', () => {
    const names = manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);
    assert.deepEqual(names?.sort(), [
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
});

void test('iOS associates the host of shared links', () => {
    assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], ['applinks:bigfly.example']);
});

void test('Android verifies only /h/ links, so that witness links open in the browser', () => {
    const filters = application?.activity?.[0]?.['intent-filter']?.filter(({ $ }) => $?.['android:autoVerify'] === 'true');
    assert.deepEqual(
        filters?.flatMap(({ data = [] }) => data.map(({ $ }) => $)),
        [{ 'android:scheme': 'https', 'android:host': 'bigfly.example', 'android:pathPrefix': '/h/' }]
    );
});

const INVALID_VARIABLES = { API_URL: 'http://bigfly.example', GOOGLE_MAPS_IOS_API_KEY: '', GOOGLE_MAPS_ANDROID_API_KEY: '' };

for (const [name, value] of Object.entries(INVALID_VARIABLES)) {
    void test(`a release build fails when ${name} is "${value}"`, () => {
        assert.throws(() => runExpo(['config'], { [name]: value }), new RegExp(`${name} must be`));
    });
}
