import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {name, version} from '../../package.json';
import {packagePath} from '../../server/src/paths';
import {runCli, startCliServer} from '../../server/test/support/cli';
import {clientFor, PASSWORD} from '../../server/test/support/client';
import {createEmptyPostgres, postgresUrl} from '../../server/test/support/database';
import {pdfText} from '../../server/test/support/pdf';
import {drive, launchChromium} from '../browser/support/chromium';

const CHECKOUT = packagePath('.');
const npm = (args, cwd) => promisify(execFile)('npm', args, {cwd});

const SOURCES = {
    async 'npm pack'(folder) {
        await npm(['pack', '--pack-destination', folder], CHECKOUT);
        return `./${name}-${version}.tgz`;
    },
    // This one installs the last commit, not the working tree.
    'a git URL': async () => `git+${pathToFileURL(CHECKOUT)}`,
};

describe.each(Object.keys(SOURCES))('installed from %s', source => {
    const installed = {entry: ['node_modules/.bin/dairy-account'], cwd: ''};

    async function start(args, env = {}) {
        const served = await startCliServer(args, env, installed);
        onTestFinished(() => served.stop());
        return served;
    }

    async function run(args, env) {
        const {code, stderr, json} = await runCli([...args, '--json'], env, installed);
        expect({code, stderr}).toEqual({code: 0, stderr: ''});
        return json;
    }

    beforeAll(async () => {
        installed.cwd = await mkdtemp(join(tmpdir(), 'dairy-installed-'));
        await writeFile(join(installed.cwd, 'package.json'), '{}');
        await npm(['install', await SOURCES[source](installed.cwd)], installed.cwd);
    });
    afterAll(() => rm(installed.cwd, {recursive: true}));

    test('it brings no React Native', async () => {
        const {packages} = JSON.parse(await readFile(join(installed.cwd, 'package-lock.json'), 'utf8'));
        expect(packages).toHaveProperty('node_modules/express');
        expect(Object.keys(packages).filter(path => /\b(react|expo)\b/.test(path))).toEqual([]);
    });

    test('demo serves the app, in which a producer signs in and reads a statement', async () => {
        const {url, accounts} = await start(['demo']);
        const browser = await launchChromium();
        onTestFinished(() => browser.close());
        const page = await browser.newPage({locale: 'pt-BR'});
        const app = drive(page);
        await page.goto(url);
        await app.type('CPF ou CNPJ', accounts[0].taxId);
        await app.type('Senha', accounts[0].password);
        await app.tap('Entrar');
        await app.see('215 L');
        await expect.poll(() => page.evaluate('localStorage.length'), {timeout: 30_000}).toBeGreaterThan(24);
        await app.tap('Pagamento');
        const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Baixar PDF')]);
        expect(await pdfText(await readFile(await download.path()))).toContain('R$ 7.350,00');
    });

    test.runIf(postgresUrl)('serve and import take a cooperative from nothing to a statement', async () => {
        const database = await createEmptyPostgres();
        onTestFinished(database.drop);
        const operator = {DATABASE_URL: database.url};
        const {key} = await run(['cooperative', 'add', '--name', 'Exemplo', '--contact', 'Ligue.'], operator);
        const {url} = await start(['serve'], operator);

        const staff = {DAIRY_URL: url, DAIRY_KEY: key};
        await run(['import', packagePath('examples/cooperative')], staff);
        const [{taxId, password}] = await run(['password', 'reset', '004.587.123-02'], staff);

        const login = await clientFor(url).post('/auth/login', {taxId, password});
        const change = {currentPassword: password, newPassword: PASSWORD};
        const {body} = await clientFor(url, login.body.token).post('/auth/password', change);
        const statements = await clientFor(url, body.token).get('/statements?month=2026-11');
        expect(statements.body).toMatchObject([{gross: 7500, net: 7350}]);
    });
});
