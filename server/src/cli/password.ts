import type {Command} from 'commander';
import type {Cooperative} from '../../../domain/entities';
import {formatDate} from '../../../domain/format';
import {formatTaxId} from '../../../domain/taxId';
import type {TemporaryPassword} from '../accounts/temporaryPasswords';
import {type CoopClient, coopClientFromSettings, ServerRefusal} from './coopClient';
import {taxIdArgument} from './options';
import {print, printable} from './output';
import {proveWritable, writePrivateFile} from './privateFile';

/** The most that the server resets in one call. */
const BATCH = 200;

interface Options {
    allNew?: boolean;
    pdf?: string;
}

/** With no `taxIds`, every member who never had a password. `issued` keeps what came before a failure. */
async function issuePasswords(call: CoopClient, taxIds: string[], issued: TemporaryPassword[]): Promise<void> {
    // Ending in mid-call would lose passwords that the server has already set. A second Ctrl+C does end it.
    const stop = new AbortController();
    const interrupt = (): void => stop.abort(new Error('Interrompido.'));
    process.once('SIGINT', interrupt).once('SIGTERM', interrupt);
    let batch: TemporaryPassword[];
    do {
        stop.signal.throwIfAborted();
        const body = taxIds.length > 0 ? {taxIds: taxIds.slice(issued.length, issued.length + BATCH)} : {allNew: true};
        batch = await call<TemporaryPassword[]>('POST', '/password-resets', body).catch((error: Error) => {
            const advice =
                'Se "audit" mostrar senhas trocadas que você não recebeu, troque-as de novo pelo CPF ou CNPJ.';
            throw error instanceof ServerRefusal ? error : new Error(`${error.message}\n${advice}`);
        });
        issued.push(...batch);
    } while (batch.length > 0 && issued.length !== taxIds.length);
}

function listing(issued: TemporaryPassword[]): string {
    const lines = issued.map(({taxId, name, password, validUntil}) =>
        [formatTaxId(taxId).padEnd(18), password, `vale até ${formatDate(validUntil)}`, name].join('  '),
    );
    return lines.join('\n') || 'Todos os produtores já têm senha. Nada foi alterado.';
}

async function saveSlips(path: string, cooperative: Cooperative, issued: TemporaryPassword[]): Promise<string> {
    const {drawSlips} = await import('../documents/slips');
    const kept = await writePrivateFile(path, await drawSlips(cooperative, issued));
    const saved = `Senhas geradas: ${issued.length}. Imprima ${path}, recorte, entregue e apague o arquivo.`;
    return kept ? `${saved}\nO arquivo que tinha esse nome agora é ${kept}.` : saved;
}

/** Fails the command, and still lets it print the passwords: they exist nowhere else. */
function reportFailure(message: string): void {
    console.error(printable(message));
    process.exitCode = 1;
}

async function reset(numbers: string[], {allNew = false, pdf}: Options, command: Command): Promise<void> {
    const taxIds = [...new Set(numbers.map(taxIdArgument))];
    const named = taxIds.length > 0;
    if (named === allNew) {
        throw new Error('Informe os CPFs ou CNPJs, ou então --all-new.');
    }
    const call = coopClientFromSettings();
    const cooperative = await call<Cooperative>('GET', '/me');
    if (pdf !== undefined) {
        await proveWritable(pdf);
    }
    const issued: TemporaryPassword[] = [];
    await issuePasswords(call, taxIds, issued).catch((error: Error) => {
        if (issued.length === 0) {
            throw error;
        }
        reportFailure(`As primeiras ${issued.length} senhas foram geradas e já valem. Nas demais: ${error.message}`);
    });
    let text = listing(issued);
    if (pdf && issued.length > 0) {
        text = await saveSlips(pdf, cooperative, issued).catch((error: Error) => {
            reportFailure(`${error.message} As senhas já valem: anote-as desta lista.`);
            return text;
        });
    }
    print(command, issued, text);
}

export function addPasswordCommands(program: Command): void {
    program
        .command('password')
        .description('senhas dos produtores')
        .command('reset')
        .description('gera senhas provisórias e encerra os acessos desses produtores')
        .argument('[CPF_CNPJ...]', 'de quem trocar a senha')
        .option('--all-new', 'todos os produtores que nunca tiveram senha')
        .option('--pdf <ARQUIVO>', 'grava as senhas em filipetas para recortar e entregar')
        .action(reset);
}
