import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {expect, test} from 'vitest';
import {APP, autolinking, MODULES, read, ROOT} from './project';

const MANIFEST = 'src/main/AndroidManifest.xml';
const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tag => tag === 'uses-permission',
});
const xml = (...path: string[]) => parser.parse(read(...path), true);
const {manifest} = xml(APP, 'android/app', MANIFEST);
const gradle = read(APP, 'android/app/build.gradle');

async function libraryManifests() {
    const {dependencies} = await autolinking('react-native-config', '-p', 'android');
    const {modules} = await autolinking('resolve', '-p', 'android');
    return [
        ...Object.values<any>(dependencies).map(each => each.platforms.android),
        ...modules.flatMap(each => each.projects),
    ]
        .filter(({sourceDir}) => existsSync(join(sourceDir, MANIFEST)))
        .map(({sourceDir}) => xml(sourceDir, MANIFEST).manifest);
}

test("merged with the libraries' manifests, the app has three permissions, each documented", async () => {
    const libraries = await libraryManifests();
    const entries = [manifest, ...libraries].flatMap(each => each['uses-permission'] ?? []);
    const removed = entries.filter(entry => entry.node === 'remove').map(entry => entry.name);
    const kept = [...new Set(entries.map(entry => entry.name))]
        .filter(name => !removed.includes(name))
        .map(name => name.replace('android.permission.', ''));

    expect(JSON.stringify(libraries)).toContain('WRITE_EXTERNAL_STORAGE');
    expect(kept).toEqual(['INTERNET', 'ACCESS_NETWORK_STATE', 'RECORD_AUDIO']);
    kept.forEach(name => expect(read(ROOT, 'docs/phone-build.md')).toContain(name));
});

test('a release speaks HTTPS only', () => {
    const plugin = '@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react';
    expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    expect(manifest.application.networkSecurityConfig).toBeUndefined();
    expect(gradle).not.toContain('usesCleartextTraffic');
    expect(read(MODULES, plugin, 'utils/AgpConfiguratorUtils.kt')).toMatch(
        /"release"\)\.apply \{\s+manifestPlaceholders\["usesCleartextTraffic"\] = "false"/,
    );
});

test.each(['cloud-backup', 'device-transfer'])('no storage goes into a %s', route => {
    expect(manifest.application).toMatchObject({
        allowBackup: 'false',
        dataExtractionRules: '@xml/data_extraction_rules',
    });
    const rules = xml(APP, 'android/app/src/main/res/xml/data_extraction_rules.xml')['data-extraction-rules'];
    expect(rules[route]).toEqual({
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({domain, path: '.'})),
    });
});

test('a release is not signed with the debug key', () => {
    expect(gradle.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

test('edge to edge, the navigation library pads screens by the keyboard', () => {
    const navigation = 'react-native-navigation/android/src/main/java/com/reactnativenavigation';
    expect(manifest.application.activity.windowSoftInputMode).toBe('adjustResize');
    expect(read(APP, 'android/app/src/main/java/br/coop/contadoleite/MainActivity.kt')).toContain(
        'activateEdgeToEdge()',
    );
    expect(read(MODULES, navigation, 'utils/SystemUiUtils.kt')).toContain('max(imeBottom, navBarBottom)');
});

test("the share sheet can see the phone's PDF readers", () => {
    expect(manifest.queries.intent).toContainEqual({
        action: {name: 'android.intent.action.VIEW'},
        data: {mimeType: 'application/pdf'},
    });
});
