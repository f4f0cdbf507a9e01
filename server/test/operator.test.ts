import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {listen} from '../src/http/listen';
import {runCli} from './support/cli';
import {postgresUrl} from './support/database';
import {addFullAccount, everythingOf, filePathsIn} from './support/fullAccount';
import {load} from './support/imports';
import {clientFor, startTestServer} from './support/server';

const failure = message => ({code: 1, stderr: expect.stringContaining(message)});

test('every command has help, in Portuguese', async () => {
    async function commandsUnder(words) {
        const {code, stdout} = await runCli([...words, '--help']);
        expect(code).toBe(0);
        expect(stdout).toContain(['Uso: dairy-account', ...words].join(' '));
        expect(stdout).toContain('--json');
        expect(stdout).not.toMatch(/options|commands?\b|arguments|default|choices/i);
        const names = stdout.split('Comandos:')[1]?.match(/(?<=^ {2})(?!help)[a-z-]+/gm) ?? [];
        const below = await Promise.all(names.map(name => commandsUnder([...words, name])));
        return [words.join(' '), ...below.flat()];
    }
    expect(await commandsUnder([])).toEqual(
        expect.arrayContaining(['demo', 'serve', 'cooperative rotate-key', 'producer release', 'deletion complete']),
    );
});

test.each([
    ['serve', 'Defina a variável DATABASE_URL'],
    ['cooperative list', 'Defina a variável DATABASE_URL'],
    ['producer release 111.444.777-35', 'Defina a variável DATABASE_URL'],
    ['audit', 'Defina a variável DAIRY_URL'],
    ['producer release 111.444.777-36', 'CPF ou CNPJ inválido'],
    ['producer release', "falta o argumento 'TAXID'"],
    ['cooperative add --name A', "falta a opção '--contact"],
    ['cooperative add --name A --contact B --cnpj 11144477735', 'CNPJ inválido'],
    ['cooperative add --name A --contact B --time-zone Minas', 'Fuso horário desconhecido'],
    ['cooperative add --name Boa Vista --contact B', 'entre aspas'],
    ['cooperative set 1', 'Diga o que mudar'],
    ['cooperative set 1 --name', "a opção '--name <NOME>' precisa de um valor"],
    ['cooperative set 1 --active --inactive', 'não pode ser usada com'],
    ['cooperativa', "comando desconhecido: 'cooperativa'\n(Você quis dizer cooperative?)"],
    ['serve --porta 1', "opção desconhecida: '--porta'"],
    ['serve --port 70000', "'70000' não serve para a opção '--port <N>'. Use um número de 0 a 65535."],
    ['serve --log-level loud', 'Use um destes: info, error, silent'],
])('"%s" fails and names the cause, also as JSON', async (line, message) => {
    const outcome = await runCli(['--json', ...line.split(' ')]);
    expect(outcome).toMatchObject({...failure(message), json: {message: expect.stringContaining(message)}});
});

test('a wrong DATABASE_URL is named as the cause, without its password', async () => {
    const notPostgres = await listen((_req, res) => res.end(), {host: '127.0.0.1', port: 0});
    const address = `dairy:segredo@${new URL(notPostgres.url).host}/dairy`;
    for (const [DATABASE_URL, message] of [
        [`postgres://${address}`, 'Sem conexão com o banco de dados'],
        [`mysql://${address}`, 'DATABASE_URL precisa ter a forma'],
        [`postgres://${address.replace('@', '#1@')}`, 'DATABASE_URL precisa ter a forma'],
    ]) {
        const outcome = await runCli(['serve', '--port', '0'], {DATABASE_URL});
        expect(outcome).toMatchObject(failure(message));
        expect(outcome.stderr).not.toContain('segredo');
    }
    await notPostgres.close();
});

describe.runIf(postgresUrl)('with a database', () => {
    let server;
    beforeAll(async () => {
        server = await startTestServer();
    });
    afterAll(() => server.close());

    const operate = (...args) => runCli([...args, '--json'], {DATABASE_URL: server.databaseUrl, DAIRY_ACTOR: 'ana'});
    const whoHolds = key => clientFor(server.url, key).get('/coop/me');

    test('a cooperative is added, corrected and listed, and its key is shown only once', async () => {
        const fields = ['--name', "D'Ávila; Ltda", '--contact', 'Ligue', '--cnpj', '12.abc.345/01de-35', '--inactive'];
        const {id, key} = (await operate('cooperative', 'add', ...fields)).json;
        const added = {id, name: "D'Ávila; Ltda", contactText: 'Ligue', cnpj: '12ABC34501DE35', active: false};
        expect((await whoHolds(key)).body).toEqual({...added, timeZone: 'America/Sao_Paulo'});
        await operate('cooperative', 'set', id, '--time-zone', 'America/Cuiaba');
        expect((await operate('cooperative', 'list')).json).toContainEqual({...added, timeZone: 'America/Cuiaba'});
        expect(await operate('cooperative', 'set', 'x', '--active')).toMatchObject(failure('Não há cooperativa'));
    });

    test('turning a cooperative off and on reaches its signed-in producers at once', async () => {
        const cooperative = await server.addCooperative();
        const producer = await addFullAccount(server, cooperative, {name: 'Ana', liters: 10});
        await operate('cooperative', 'set', cooperative.id, '--inactive');
        expect(await producer.get('/me')).toMatchObject({status: 403, body: {cooperativeInactive: true}});
        await operate('cooperative', 'set', cooperative.id, '--active');
        expect((await producer.get('/me')).status).toBe(200);
    });

    test('a rotated key stops working at once', async () => {
        const cooperative = await server.addCooperative();
        const {key} = (await operate('cooperative', 'rotate-key', cooperative.id)).json;
        expect((await whoHolds(key)).body.id).toBe(cooperative.id);
        expect(await runCli(['audit'], cooperative.env)).toMatchObject(failure('Chave da cooperativa inválida'));
    });

    test("a released producer starts afresh at the new cooperative, out of the old one's reach", async () => {
        const [old, next] = [await server.addCooperative(), await server.addCooperative()];
        const before = await addFullAccount(server, old, {name: 'Rita', liters: 20});
        const {taxId} = before;
        const [oldFile] = filePathsIn(await everythingOf(before));
        const roster = {producers: [{taxId, name: 'Rita'}]};
        expect((await next.post('/imports', roster)).status).toBe(422);

        expect((await operate('producer', 'release', taxId)).json).toEqual({taxId, releasedFrom: old.id});
        expect((await before.get('/me')).status).toBe(401);
        expect(await operate('producer', 'release', taxId)).toMatchObject(failure('Nenhuma cooperativa tem'));
        expect((await load(old, roster)).total).toMatchObject({added: 0, skipped: 1});
        await load(next, roster);
        expect((await old.post('/imports', roster)).status).toBe(422);
        const after = await server.signUp(next, taxId);
        expect((await after.get('/me')).body).toMatchObject({cooperativeId: next.id, firstMonth: null});
        expect((await after.get(oldFile)).status).toBe(404);
        expect((await old.get('/producers')).body).toEqual([]);
        expect((await old.post('/password-resets', {taxIds: [taxId]})).status).toBe(404);

        expect(await operate('producer', 'restore', taxId)).toMatchObject(failure('está cadastrado em'));
        await operate('producer', 'release', taxId);
        expect((await load(old, roster)).total).toMatchObject({added: 1});
    });

    test('a release by mistake is undone with the records intact', async () => {
        const cooperative = await server.addCooperative();
        const before = await addFullAccount(server, cooperative, {name: 'Lia', liters: 25});
        const {taxId} = before;
        const records = await everythingOf(before);
        await operate('producer', 'release', taxId);
        expect((await operate('producer', 'restore', taxId)).json).toEqual({taxId, restoredTo: cooperative.id});
        expect(await everythingOf(await server.signUp(cooperative, taxId))).toEqual(records);
    });

    test('the audit log says who did what to whom, newest first', async () => {
        const cooperative = await server.addCooperative();
        const {taxId} = await addFullAccount(server, cooperative, {name: 'Ana', liters: 30});
        await operate('cooperative', 'set', cooperative.id, '--name', 'Novo Nome');
        await runCli(['password', 'reset', taxId], {...cooperative.env, DAIRY_ACTOR: 'José & Cia'});
        const {json} = await runCli(['audit', '--json'], cooperative.env);
        expect(json.filter(({actor}) => actor !== 'produtor').slice(0, 4)).toMatchObject([
            {action: 'password.reset', actor: 'José & Cia (127.0.0.1)', taxIds: [taxId]},
            {action: 'cooperative.set', actor: 'ana (operador)'},
            {action: 'fiscal.authorise', taxIds: [taxId]},
            {action: 'import', actor: 'api (127.0.0.1)', detail: {added: 5}},
        ]);
    });
});
