import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {generateCpf} from '@brazilian-utils/brazilian-utils';
import express from 'express';
import {build} from 'vite';
import {afterAll, beforeAll, beforeEach, expect, onTestFinished, vi} from 'vitest';
import {startLink} from '../../../app/test/support/link';
import {load} from '../../../server/test/support/imports';
import {PASSWORD, startTestServer} from '../../../server/test/support/server';
import {drive, launchChromium} from './chromium';
import {findIllegible} from './legibility';

export const DISPLAYS = [
    {width: 360, height: 640, fontScale: 1},
    {width: 360, height: 640, fontScale: 2},
    {width: 320, height: 568, fontScale: 1},
    {width: 320, height: 568, fontScale: 2},
];

/** Importing this file gives the test file a real server that serves the app, and each test a new cooperative. */
export let server, cooperative;
let browser, outDir;

beforeAll(async () => {
    outDir = await mkdtemp(join(tmpdir(), 'dairy-web-'));
    vi.stubEnv('NODE_ENV', 'production');
    await build({configFile: 'app/preview/vite.config.mts', build: {outDir}});
    [server, browser] = await Promise.all([startTestServer({pages: express.static(outDir)}), launchChromium()]);
});

beforeEach(async () => {
    server.setTime('2027-01-01T15:00:00Z');
    cooperative = await server.addCooperative();
});

afterAll(async () => {
    await browser.close();
    await Promise.all([server.close(), rm(outDir, {recursive: true})]);
});

/** Registers a producer with these records, who need not be named in each, and gives their number. */
export async function register({taxId = generateCpf(), name = 'Maria Teste', fiscalModule = false, ...records} = {}) {
    const named = Object.entries(records).map(([table, rows]) => [table, rows.map(row => ({taxId, ...row}))]);
    await load(cooperative, {producers: [{taxId, name, fiscalModule}], ...Object.fromEntries(named)});
    return taxId;
}

/** A producer who has already chosen `PASSWORD`. */
export async function member(fields = {}) {
    return server.signUp(cooperative, await register(fields));
}

/** The app, freshly installed, in Portuguese. The test fails if the page throws, or calls any host but its server. */
export async function openApp({width, height, fontScale} = DISPLAYS[0], serverUrl = server.url) {
    const link = await startLink(serverUrl);
    const context = await browser.newContext({viewport: {width, height}, locale: 'pt-BR', hasTouch: true});
    const page = await context.newPage();
    const mishaps = [];
    page.on('pageerror', error => mishaps.push(error));
    page.on('console', message => message.text().includes('Content Security Policy') && mishaps.push(message.text()));
    page.on('request', request => new URL(request.url()).origin === link.url || mishaps.push(request.url()));
    onTestFinished(async () => {
        await context.close();
        await link.close();
        expect(mishaps).toEqual([]);
    });
    await page.goto(`${link.url}/?fontScale=${fontScale}`);

    const app = {
        ...drive(page),
        page,
        link,
        setAirplaneMode: on => context.setOffline(on),
        async enter(taxId, password = PASSWORD) {
            await app.type('CPF ou CNPJ', taxId);
            await app.unlock(password);
        },
        async unlock(password = PASSWORD) {
            await app.type('Senha', password);
            await app.tap('Entrar');
        },
        async signIn({taxId}) {
            const synced = page.waitForResponse(
                async reply => reply.url().endsWith('/sync') && !(await reply.json()).more,
            );
            await app.enter(taxId);
            await synced;
            await app.see('Ontem');
        },
        /** Fails on anything illegible. With SCREENSHOTS set to a folder, saves the whole page there too. */
        async inspect(name) {
            await page.evaluate('document.fonts.ready');
            const {faults, hiddenBelow} = await page.evaluate(findIllegible);
            expect.soft(faults, name).toEqual([]);
            if (process.env.SCREENSHOTS) {
                await page.setViewportSize({width, height: height + hiddenBelow});
                await page.screenshot({path: join(process.env.SCREENSHOTS, `${name}-${width}-${fontScale}x.png`)});
                await page.setViewportSize({width, height});
            }
        },
    };
    return app;
}
