import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {packagePath} from '../../src/paths';

const FROM_SOURCE = {entry: ['--import', 'tsx', 'server/src/cli/main.ts'], cwd: packagePath('.')};

/** Starts the real command line in a process of its own. `done` gives `{code, stdout, stderr, json}`. */
export function spawnCli(args, env = {}, {entry, cwd} = FROM_SOURCE) {
    const child = spawn(process.execPath, [...entry, ...args], {cwd, env: {PATH: process.env.PATH, ...env}});
    const output = {stdout: '', stderr: ''};
    child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
    const done = once(child, 'close').then(([code]) => ({
        code,
        ...output,
        json: args.includes('--json') && output.stdout ? JSON.parse(output.stdout) : undefined,
    }));
    return {child, output, done};
}

export function runCli(args, env = {}, program = FROM_SOURCE) {
    return spawnCli(args, env, program).done;
}

/** Starts `serve` or `demo` on a free port, and waits for what it announces. */
export async function startCliServer(args, env = {}, program = FROM_SOURCE) {
    const {child, output, done} = spawnCli([args[0], '--port', '0', '--json', ...args.slice(1)], env, program);
    await new Promise((resolve, reject) => {
        child.stdout.on('data', () => output.stdout.endsWith('\n') && output.stdout.includes('"url"') && resolve(null));
        done.then(() => reject(new Error(output.stderr)), reject);
    });
    return {
        ...JSON.parse(output.stdout),
        pid: child.pid,
        stop(signal = 'SIGTERM') {
            child.kill(signal);
            return done;
        },
    };
}
