import {readFile} from 'node:fs/promises';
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
}

async function addressOf({host, port, tlsCert, tlsKey, behindTlsProxy}: Options): Promise<Address> {
    if (tlsCert && tlsKey) {
        return {host, port, tls: {cert: await readFile(tlsCert), key: await readFile(tlsKey)}};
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
        const log = createLog(standardError(), process.env.LOG_LEVEL);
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
        .action(serve);
}
