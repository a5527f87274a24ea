// Run with `npm run test:release`, which first exports the bundles to dist/.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

function readJson(filePath) {
    return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the native configuration that prebuild generates for a profile of eas.json. */
function introspectProfile(profile) {
    const env = { ...process.env, APP_VARIANT: '', ...readJson('eas.json').build[profile].env };
    return JSON.parse(execSync('npx expo config --type introspect --json', { env }))._internal.modResults;
}

/** Returns the names of the permissions whose tools:node attribute equals mergeRule. */
function listPermissions(android, mergeRule) {
    return android.manifest.manifest['uses-permission']
        .filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
        .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
}

for (const profile of ['preview', 'production']) {
    describe(`${profile} profile`, () => {
        const { android, ios } = introspectProfile(profile);

        it('requests only VIBRATE on Android', () => {
            assert.deepEqual(listPermissions(android), ['VIBRATE']);
        });

        it('removes the INTERNET permission of libraries', () => {
            assert.ok(listPermissions(android, 'remove').includes('INTERNET'));
        });

        it('turns off Android backup', () => {
            assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
        });

        it('raises the Android storage limit', () => {
            assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '256');
        });

        it('excludes storage from iCloud backup', () => {
            assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
        });

        it('asks only to add photos on iOS', () => {
            const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

            assert.deepEqual(usageKeys, ['NSPhotoLibraryAddUsageDescription']);
        });

        it('has no iOS entitlement', () => {
            assert.deepEqual(ios.entitlements, {});
        });

        it('has no App Transport Security exception', () => {
            assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: false,
            });
        });
    });
}

describe('development profile', () => {
    it('keeps INTERNET for Metro', () => {
        assert.ok(listPermissions(introspectProfile('development').android).includes('INTERNET'));
    });
});

for (const platform of ['ios', 'android']) {
    describe(`${platform} bundle`, () => {
        const { sources } = readJson(`dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}.map`);

        it('holds the device services', () => {
            assert.ok(sources.includes('/src/services/deviceServices.ts'));
        });

        it('holds no tooling and no test', () => {
            const toolingSources = sources.filter((source) => /^\/(dev|test|e2e|bench)\/|\/__tests__\//.test(source));

            assert.deepEqual(toolingSources, []);
        });
    });
}
