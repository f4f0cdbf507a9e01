import {mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import Papa from 'papaparse';
import {onTestFinished} from 'vitest';
import {createCoopClient} from '../../src/cli/coopClient';
import {checkFiles} from '../../src/importing/files/check';
import {uploadFiles} from '../../src/importing/files/upload';
import {packagePath} from '../../src/paths';

/** The producers of examples/cooperative. Without its mask, the second is also a CNPJ that lost its zeros. */
export const [JOAO, CONCEICAO, FARM] = ['00458712302', '11144477735', '12ABC34501DE35'];

export const EXAMPLE = Object.fromEntries(
    ['produtores', 'coletas', 'pagamentos', 'descontos', 'compras', 'notas'].map(table => [
        `${table}.csv`,
        readFileSync(packagePath(`examples/cooperative/${table}.csv`), 'utf8'),
    ]),
);

export const rowsOf = text => Papa.parse<string[]>(text.trim(), {delimiter: ';'}).data;

export const csv = (...lines) => `${lines.join('\n')}\n`;

/** Writes `{name: content}` to a folder that lasts as long as the test. */
export function folderWith(files) {
    const folder = mkdtempSync(join(tmpdir(), 'dairy-import-'));
    onTestFinished(() => rmSync(folder, {recursive: true}));
    for (const [name, content] of Object.entries<string | Uint8Array>(files)) {
        mkdirSync(dirname(join(folder, name)), {recursive: true});
        writeFileSync(join(folder, name), content);
    }
    return folder;
}

/** What `check` does, in this process. */
export const checkPaths = (...paths) => checkFiles(paths, {mapping: new Map()});

export const check = files => checkPaths(folderWith(files));

/** What `import` does, in this process. */
export function upload({env}, files, options = {}) {
    const client = createCoopClient(env.DAIRY_URL, env.DAIRY_KEY, 'test');
    return uploadFiles(client, [folderWith(files)], {mapping: new Map(), ...options});
}
