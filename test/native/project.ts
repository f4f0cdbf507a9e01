import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = join(ROOT, 'app');
export const MODULES = join(ROOT, 'node_modules');

export function read(...path: string[]): string {
    return readFileSync(join(...path), 'utf8');
}

/** Runs a script from node_modules as a release build would, and gives its output. */
export async function run(script: string, args: string[], cwd: string = APP): Promise<string> {
    const env = {...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};
    const {stdout} = await promisify(execFile)(process.execPath, [join(MODULES, script), ...args], {cwd, env});
    return stdout;
}

/** Asks Expo's autolinking, which Gradle and CocoaPods both use. */
export async function autolinking(...args: string[]) {
    return JSON.parse(await run('expo/bin/autolinking', [...args, '--json']));
}

export async function inScratchFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
    const folder = await mkdtemp(join(tmpdir(), 'dairy-native-'));
    try {
        return await work(folder);
    } finally {
        await rm(folder, {recursive: true});
    }
}
