import {execFile} from 'node:child_process';
import {stat} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {APP, inScratchFolder, MODULES, read, run, type Platform} from './project';

export interface ReleaseBundle {
    javascript: string;
    bytecodeBytes: number;
}

const COMPILERS: Record<string, string> = {darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'};
const HERMES = join(MODULES, 'hermes-compiler/hermesc', COMPILERS[process.platform] ?? 'linux64-bin/hermesc');

/** Bundles and compiles the app with the commands that Gradle and Xcode run for a release. */
export function buildReleaseBundle(platform: Platform): Promise<ReleaseBundle> {
    return inScratchFolder(async folder => {
        const source = join(folder, 'bundle.js');
        const bytecode = join(folder, 'bundle.hbc');
        await run('expo/bin/cli', [
            'export:embed',
            ...['--platform', platform, '--entry-file', join(APP, 'index.js')],
            ...['--dev', 'false', '--minify', 'false'],
            ...['--bundle-output', source, '--assets-dest', folder],
        ]);
        await promisify(execFile)(HERMES, ['-w', '-O', '-output-source-map', '-emit-binary', '-out', bytecode, source]);
        return {javascript: read(source), bytecodeBytes: (await stat(bytecode)).size};
    });
}
