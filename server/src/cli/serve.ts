import {readFile} from 'node:fs/promises';
import {createSecureContext} from 'node:tls';
import {Option, type Command} from 'commander';
import {isLoopback, listen, type Address} from '../http/listen';
import {openOperatorDatabase} from './operatorDatabase';
import {portOption} from './options';
import {print} from './output';
import {stopRequested} from './shutdown';

interface Options {
    host: string;
    port: number;
    tlsCert?: string;
    tlsKey?: string;
    behindTlsProxy?: boolean;
    logLevel: string;
}

async function readCertificate(certPath: string, keyPath: string): Promise<Address['tls']> {
    try {
        const tls = {cert: await readFile(certPath), key: await readFile(keyPath)};
        createSecureContext(tls);
        return tls;
    } catch (error) {
        const {message} = error as Error;
        throw new Error(`Não é possível usar o certificado ${certPath} com a chave ${keyPath} (${message}).`);
    }
}

async function addressOf({host, port, tlsCert, tlsKey, behindTlsProxy}: Options): Promise<Address> {
    if (tlsCert && tlsKey) {
        return {host, port, tls: await readCertificate(tlsCert, tlsKey)};
    }
    if (tlsCert || tlsKey) {
        throw new Error('Informe --tls-cert e --tls-key juntos.');
    }
    if (!isLoopback(host) && !behindTlsProxy) {
        throw new Error(
            `HTTP sem TLS só é aceito em loopback. Para atender em ${host}, informe um certificado ` +
                '(--tls-cert e --tls-key) ou declare um proxy HTTPS (--behind-tls-proxy).',
        );
    }
    return {host, port};
}

async function serve(options: Options, command: Command): Promise<void> {
    const address = await addressOf(options);
    const {createApp} = await import('../app');
    const {createLog, standardError} = await import('../log');
    const db = await openOperatorDatabase();
    try {
        const log = createLog(standardError(), options.logLevel);
        const listener = await listen(createApp({db, now: () => new Date(), log}, options), address);
        const stop = stopRequested();
        print(command, {url: listener.url}, `Atendendo em ${listener.url}`);
        await stop;
        await listener.close();
    } finally {
        await db.close();
    }
}

export function addServeCommand(program: Command): void {
    program
        .command('serve')
        .description('migra o banco de DATABASE_URL e atende o aplicativo')
        .addOption(portOption())
        .addOption(new Option('--host <ENDERECO>', 'endereço em que atende').env('DAIRY_HOST').default('127.0.0.1'))
        .addOption(new Option('--tls-cert <ARQUIVO>', 'certificado, em PEM').env('DAIRY_TLS_CERT'))
        .addOption(new Option('--tls-key <ARQUIVO>', 'chave do certificado, em PEM').env('DAIRY_TLS_KEY'))
        .option('--behind-tls-proxy', 'um proxy à frente termina o TLS e envia X-Forwarded-Proto e X-Forwarded-For')
        .addOption(
            new Option('--log-level <NIVEL>', 'o que vai para o log')
                .env('LOG_LEVEL')
                .choices(['info', 'error', 'silent'])
                .default('info'),
        )
        .action(serve);
}
