import {transform} from 'esbuild';
import {beforeAll, describe, expect, test} from 'vitest';
import {buildReleaseBundle} from './bundle';
import {PLATFORMS} from './project';

const MOST_BYTECODE = 3_800_000;

/** Help links in libraries' error messages. Read the code around a new host before adding it. */
const ONLY_IN_MESSAGES = [
    'bit.ly',
    'dev.to',
    'docs.expo.dev',
    'docs.swmansion.com',
    'fb.me',
    'github.com',
    'momentjs.com',
    'npms.io',
    'react-native-async-storage.github.io',
    'react.dev',
    'reactnative.dev',
    'redux-toolkit.js.org',
    'redux.js.org',
    'wix.github.io',
];

const NEVER_CALLED = [
    // NetInfo's reachability probe, which a test below shows to be off.
    'clients3.google.com',
    // Where expo-asset looks for images inside Expo Go.
    'classic-assets.eascdn.net',
];

describe.each(PLATFORMS)('the %s release bundle', platform => {
    let bytecodeBytes: number;
    let code: string;

    beforeAll(async () => {
        const bundle = await buildReleaseBundle(platform);
        bytecodeBytes = bundle.bytecodeBytes;
        ({code} = await transform(bundle.javascript, {minifyWhitespace: true, legalComments: 'none'}));
    });

    test('compiles to at most 3.8 MB of Hermes bytecode', () => {
        expect(bytecodeBytes).toBeLessThanOrEqual(MOST_BYTECODE);
    });

    test('names no host that the app could contact; the server comes from the build settings', () => {
        const hosts = new Set(code.match(/(?<=\b(?:https?|wss?):\/\/)[\w-]+(?:\.[\w-]+)+/g));
        expect(hosts).toContain('react.dev');
        expect([...hosts].filter(host => ![...ONLY_IN_MESSAGES, ...NEVER_CALLED].includes(host))).toEqual([]);
    });

    test("turns off NetInfo's probe of Google", () => {
        expect(/reachabilityShouldRun:(\(\)=>|function ?\w*\(\)\{return )false/.test(code)).toBe(true);
    });

    test("keeps React Native's fetch", () => {
        expect(code.match(/useRnFetch=\w+/g)).toEqual(['useRnFetch=true']);
    });
});
