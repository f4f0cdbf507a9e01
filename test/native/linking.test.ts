import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {APP, autolinking, inScratchFolder, MODULES, PLATFORMS, read, run} from './project';

const packageAt = (...folder: string[]) => JSON.parse(read(...folder, 'package.json'));
const libraries = Object.keys(packageAt(APP).dependencies).filter(name => existsSync(join(MODULES, name, 'android')));
const expoModules = libraries.filter(name => name.startsWith('expo-'));
const reactNativeModules = libraries.filter(name => !expoModules.includes(name)).sort();

function linked({dependencies}, platform) {
    return Object.keys(dependencies)
        .filter(name => dependencies[name].platforms[platform])
        .sort();
}

test.each(PLATFORMS)("React Native's and Expo's autolinking both find every library on %s", async platform => {
    const byReactNative = JSON.parse(await run('react-native/cli.js', ['config']));
    expect(byReactNative.project[platform].sourceDir).toBe(join(APP, platform));
    expect(linked(byReactNative, platform)).toEqual(reactNativeModules);
    expect(linked(await autolinking('react-native-config', '-p', platform), platform)).toEqual(reactNativeModules);
});

test.each(['android', 'apple'])('the Expo modules resolve on %s', async platform => {
    const {modules} = await autolinking('resolve', '-p', platform);
    expect(modules.map(each => each.packageName)).toEqual(
        expect.arrayContaining(['expo-modules-core', ...expoModules]),
    );
});

test('no native library is installed twice', async () => {
    expect((await autolinking('verify')).duplicates).toEqual([]);
});

test.each(PLATFORMS)("codegen writes every library's interface for %s", async platform => {
    const specs = libraries.flatMap(name => packageAt(MODULES, name).codegenConfig?.name ?? []);
    const written = await inScratchFolder(async folder => {
        await run('react-native/cli.js', ['codegen', '--platform', platform, '--outputPath', folder]);
        return readdirSync(folder, {recursive: true}).join('\n');
    });
    expect(specs).toContain('rnnavigation');
    expect(specs.filter(spec => !written.includes(`${spec}JSI.h`))).toEqual([]);
});

test.each([
    ['android', 'settings.gradle'],
    ['android/app', 'build.gradle'],
    ['ios', 'Podfile'],
    ['ios', 'scripts/bundle.sh'],
])('the relative paths in %s/%s exist', (folder, file) => {
    const paths = read(APP, folder, file).match(/\.\.\/[^"']+/g) ?? [];
    expect(paths).not.toEqual([]);
    expect(paths.filter(path => !existsSync(join(APP, folder, path)))).toEqual([]);
});

test.each(['src/components/Logo.tsx', 'android/app/src/main/res/drawable/milk_can.xml'])(
    '%s is the drawing in icon.svg',
    file => {
        expect(read(APP, file)).toContain(read(APP, 'assets/icon.svg').match(/ d="([^"]+)"/)![1]);
    },
);
