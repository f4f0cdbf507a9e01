import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import https from 'node:https';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {runCli} from './support/cli';
import {postgresUrl} from './support/database';
import {databaseWithProducer, serveOn} from './support/deployment';
import {scratchFolder} from './support/scratch';

async function makeCertificate() {
    const cwd = await scratchFolder();
    const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', `${request} -out cert.pem -keyout key.pem`.split(' '), {cwd, stdio: 'pipe'});
    return {cert: join(cwd, 'cert.pem'), key: join(cwd, 'key.pem')};
}

async function refusalOf(...args) {
    const {code, stderr} = await runCli(['serve', '--port', '0', ...args]);
    expect(code).toBe(1);
    return stderr;
}

test.each(['0.0.0.0', '::', ''])('plain HTTP on "%s" is refused before anything is opened', async host => {
    expect(await refusalOf('--host', host)).toContain('HTTP sem TLS só é aceito em loopback');
});

test('a certificate that cannot be used is named as the cause', async () => {
    const [{cert}, other] = [await makeCertificate(), await makeCertificate()];
    expect(await refusalOf('--tls-cert', cert)).toContain('--tls-cert e --tls-key juntos');
    for (const key of [other.key, cert, `${cert}.missing`]) {
        const message = await refusalOf('--tls-cert', cert, '--tls-key', key);
        expect(message).toContain(`Não é possível usar o certificado ${cert} com a chave ${key}`);
    }
});

test.runIf(postgresUrl)('a producer signs in over TLS, and the commands check the certificate', async () => {
    const database = await databaseWithProducer();
    const {cert, key} = await makeCertificate();
    const {url} = await serveOn(database.url, '--tls-cert', cert, '--tls-key', key);

    const options = {method: 'POST', ca: readFileSync(cert), headers: {'Content-Type': 'application/json'}};
    const request = https.request(`${url}/auth/login`, options).end(JSON.stringify(database.login));
    const [response] = await once(request, 'response');
    expect(response.socket.getProtocol()).toBe('TLSv1.3');
    expect(response.headers['strict-transport-security']).toContain('max-age');
    expect((await json(response)).producer.taxId).toBe(database.login.taxId);
    await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();

    const env = {DAIRY_URL: url, DAIRY_KEY: database.key};
    expect((await runCli(['audit'], env)).stderr).toContain('SELF_SIGNED_CERT');
    expect((await runCli(['audit'], {...env, NODE_EXTRA_CA_CERTS: cert})).stdout).toContain('password.reset');
});

test.runIf(postgresUrl)("only a declared proxy's headers are believed, and it must have received HTTPS", async () => {
    const database = await databaseWithProducer();
    const [direct, proxied] = await Promise.all([serveOn(database.url), serveOn(database.url, '--behind-tls-proxy')]);
    function importVia({url}, protocol) {
        const forwarded = {'X-Forwarded-For': '192.0.2.66, 192.0.2.7', 'X-Forwarded-Proto': protocol};
        const headers = {Authorization: `Bearer ${database.key}`, 'Content-Type': 'application/json', ...forwarded};
        return fetch(`${url}/coop/imports`, {method: 'POST', headers, body: '{}'});
    }

    for (const protocol of ['http', '']) {
        expect(await (await importVia(proxied, protocol)).json()).toMatchObject({code: 'https_required'});
    }
    expect((await fetch(`${proxied.url}/health`)).status).toBe(200);
    await importVia(proxied, 'https');
    await importVia(direct, 'https');
    const audit = await runCli(['audit', '--limit', '2', '--json'], {DAIRY_URL: direct.url, DAIRY_KEY: database.key});
    expect(audit.json.map(({actor}) => actor)).toEqual(['api (127.0.0.1)', 'api (192.0.2.7)']);
});
