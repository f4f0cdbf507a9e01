// The command line, from source.
import './ensure-installed.js';

const {register} = await import('tsx/esm/api');
register();
// npm runs scripts in the package's folder; paths on the command line are meant from the caller's.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../server/src/cli/main.ts');
