import {readdir, readFile, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {formatTaxId} from '../../domain/taxId';
import {runCli} from './support/cli';
import {register} from './support/members';
import {pdfPages, pdfText} from './support/pdf';
import {scratchFolder} from './support/scratch';
import {PASSWORD, startTestServer} from './support/server';

let server, cooperative, veteran;

beforeAll(async () => {
    server = await startTestServer();
});
beforeEach(async () => {
    cooperative = await server.addCooperative();
    veteran = await server.signUp(cooperative, await register(server, cooperative));
});
afterAll(() => server.close());

const reset = (...args) => runCli(['password', 'reset', ...args], cooperative.env);
const login = async ({taxId, password}) => (await server.anonymous.post('/auth/login', {taxId, password})).body;

test('a reset gives one temporary password per number, and ends the old password and its sign-ins', async () => {
    await register(server, cooperative, {taxId: '12ABC34501DE35', name: 'Fazenda Exemplo'});
    const {code, json} = await reset(formatTaxId(veteran.taxId), '12.abc.345/01de-35', veteran.taxId, '--json');
    expect(code).toBe(0);
    expect(json).toMatchObject([{taxId: veteran.taxId}, {taxId: '12ABC34501DE35', name: 'Fazenda Exemplo'}]);
    expect(await Promise.all(json.map(login))).toMatchObject([{mustChangePassword: true}, {mustChangePassword: true}]);
    expect((await login({...veteran, password: PASSWORD})).code).toBe('wrong_password');
    expect((await veteran.get('/me')).status).toBe(401);
});

test('the list on screen holds the number, a working password, its last day and the name', async () => {
    const [taxId, password, ...rest] = (await reset(veteran.taxId)).stdout.trim().split(/ {2,}/);
    expect(rest).toEqual(['vale até 30/01/2027', 'Produtor de Teste']);
    expect((await login({taxId, password})).mustChangePassword).toBe(true);
});

test('--all-new prints a whole slip for each of more members than one call resets, and for nobody else', async () => {
    await Promise.all(Array.from({length: 203}, () => register(server, cooperative)));
    const file = join(await scratchFolder(), 'senhas.pdf');
    const {json} = await reset('--all-new', '--pdf', file, '--json');
    expect(new Set(json.map(({taxId}) => taxId)).size).toBe(203);
    const pages = await pdfPages(await readFile(file));
    const slips = pages.flatMap(page => page.split('seu acesso').slice(1));
    expect(slips).toHaveLength(203);
    json.forEach(({taxId, password}, index) => {
        expect(slips[index]).toContain(`CPF ${formatTaxId(taxId)} Senha provisória ${password} Vale até 30/01/2027`);
        expect(slips[index]).toContain('Ligue (35) 3000-0000');
    });
    expect((await stat(file)).mode.toString(8)).toBe('100600');
    expect((await login(json.at(-1))).mustChangePassword).toBe(true);
    expect((await veteran.get('/me')).status).toBe(200);

    expect((await reset('--all-new', '--pdf', file)).stdout).toContain('Nada foi alterado');
    expect(await pdfPages(await readFile(file))).toEqual(pages);
});

test('slips not yet printed survive a second run with the same file name', async () => {
    const folder = await scratchFolder();
    const file = join(folder, 'senhas.pdf');
    const [{password}] = (await reset(veteran.taxId, '--pdf', file, '--json')).json;
    const {stdout} = await reset(await register(server, cooperative), '--pdf', file);
    const kept = join(
        folder,
        (await readdir(folder)).find(name => name !== 'senhas.pdf'),
    );
    expect(stdout).toContain(kept);
    expect(await pdfText(await readFile(kept))).toContain(password);
    const [newer] = /\w{3}-\w{3}-\w{3}/.exec(await pdfText(await readFile(file)));
    expect(stdout).not.toContain(newer);
});

test.each([
    ['a bad check digit', ['111.444.777-36'], 'inválido: 111.444.777-36'],
    ['a number that is not a member', ['111.444.777-35'], 'Sem cadastro nesta cooperativa: 111.444.777-35'],
    ['numbers together with --all-new', ['--all-new'], 'ou então --all-new'],
    ['a PDF in a missing folder', ['--pdf', 'no-such-folder/senhas.pdf'], 'Não é possível gravar'],
    ['a PDF that is a folder', ['--pdf', 'docs'], 'não é um arquivo'],
])('%s is refused before any password changes', async (_name, args, message) => {
    expect(await reset(veteran.taxId, ...args)).toMatchObject({code: 1, stderr: expect.stringContaining(message)});
    expect((await veteran.get('/me')).status).toBe(200);
});
