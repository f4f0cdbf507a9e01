import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import plist from 'plist';
import {expect, test} from 'vitest';
import xcode from 'xcode';
import {APP, inScratchFolder, MODULES, read, ROOT} from './project';

const IOS = join(APP, 'ios');
const info = plist.parse(read(IOS, 'ContaDoLeite/Info.plist'));
const project = xcode.project(join(IOS, 'ContaDoLeite.xcodeproj/project.pbxproj')).parseSync();
const resources = project.pbxResourcesBuildPhaseObj().files.map(file => file.comment.replace(' in Resources', ''));

test('the app has three purpose strings, each translated and documented, and no background mode', () => {
    const keys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
    expect(keys).toEqual(['Microphone', 'PhotoLibrary', 'SpeechRecognition'].map(use => `NS${use}UsageDescription`));
    expect(info.UIBackgroundModes).toBeUndefined();
    for (const key of keys) {
        expect(read(IOS, 'ContaDoLeite/pt-BR.lproj/InfoPlist.strings')).toContain(`"${key}" = "${info[key]}";`);
        expect(read(IOS, 'ContaDoLeite/en.lproj/InfoPlist.strings')).toContain(key);
        expect(read(ROOT, 'docs/phone-build.md')).toContain(key);
    }
});

test('a release speaks HTTPS only', () => {
    expect(info.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false});
});

test.each([
    ['API_URL=https://conta.example.com', 0],
    ['API_URL="https://conta.example.com"', 0],
    ['API_URL=http://conta.example.com', 1],
    ['# API_URL=https://conta.example.com', 1],
])('with the setting %s, the release check exits with %i', (setting, status) =>
    inScratchFolder(async folder => {
        mkdirSync(join(folder, 'ios'));
        writeFileSync(join(folder, '.env'), setting);
        const env = {PATH: process.env.PATH, CONFIGURATION: 'Release', PROJECT_DIR: join(folder, 'ios')};
        expect(spawnSync('bash', [join(IOS, 'scripts/network-policy.sh')], {env}).status).toBe(status);
    }),
);

test('storage stays out of backups and the Files app', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(info.UIFileSharingEnabled).toBeUndefined();
});

test('the privacy manifest ships and declares no tracking', () => {
    expect(resources).toContain('PrivacyInfo.xcprivacy');
    expect(plist.parse(read(IOS, 'ContaDoLeite/PrivacyInfo.xcprivacy'))).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
    });
});

test('every font is copied and registered', () => {
    const fonts = readdirSync(join(APP, 'assets/fonts')).filter(file => file.endsWith('.ttf'));
    const copiedByPod = readdirSync(join(MODULES, '@react-native-vector-icons/feather/fonts'));
    expect(resources).toEqual(expect.arrayContaining(fonts));
    expect(new Set(info.UIAppFonts)).toEqual(new Set([...fonts, ...copiedByPod]));
});

test('every file of the Xcode project exists', () => {
    const paths = Object.values<any>(project.pbxFileReferenceSection())
        .filter(file => file.sourceTree === '"<group>"' && !file.path.includes('Pods-'))
        .map(file => file.path.replaceAll('"', ''));
    expect(paths).toContain('ContaDoLeite/AppDelegate.swift');
    expect(paths.filter(path => !existsSync(join(IOS, path)))).toEqual([]);
});
