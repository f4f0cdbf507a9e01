// Builds what the package ships: the command line in dist/cli, and the app for the browser in dist/web.
import {rm} from 'node:fs/promises';
import * as esbuild from 'esbuild';
import * as vite from 'vite';

await rm('dist/cli', {recursive: true, force: true});
await esbuild.build({
    entryPoints: ['server/src/cli/main.ts'],
    outdir: 'dist/cli',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
});
await vite.build({configFile: 'app/preview/vite.config.mts'});
