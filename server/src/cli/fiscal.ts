import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import type {Command} from 'commander';
import {formatDate, formatMoney} from '../../../domain/format';
import {formatLine} from '../../../domain/issuance';
import {formatTaxId} from '../../../domain/taxId';
import type {FiscalOrder} from '../queries/issuedInvoices';
import {coopClientFromSettings} from './coopClient';
import {print} from './output';

function detailLine(...parts: (string | undefined)[]): string {
    return `  ${parts.filter(Boolean).join(', ')}`;
}

/** All that a clerk needs to type the invoice into the fiscal system. */
function describe({id, issuedAt, value, issuer, customer, lines}: FiscalOrder): string {
    const {name, taxId, stateRegistration, address, city} = customer;
    return [
        `${id}  ${formatDate(issuedAt)}  ${formatMoney(value)}`,
        detailLine(`Emitente: ${issuer.name}`, formatTaxId(issuer.taxId)),
        detailLine(
            `Cliente: ${name}`,
            formatTaxId(taxId),
            stateRegistration && `IE ${stateRegistration}`,
            address,
            city,
        ),
        ...lines.map(line =>
            detailLine(
                `Produto ${line.code}: ${line.name}`,
                line.ncm && `NCM ${line.ncm}`,
                `${formatLine(line)} = ${formatMoney(line.total)}`,
            ),
        ),
    ].join('\n');
}

/** Stops one byte past the limit, which is enough for the server to refuse the file by its size. */
async function readXml(path: string): Promise<Buffer> {
    const {MAX_XML_BYTES} = await import('../importing/nfe/read');
    return buffer(createReadStream(path, {end: MAX_XML_BYTES})).catch((error: NodeJS.ErrnoException) => {
        throw new Error(`Não é possível ler ${path} (${error.code ?? error.message}).`);
    });
}

function decide(id: string, verdict: 'authorise' | 'reject', body: object): Promise<FiscalOrder> {
    return coopClientFromSettings()('POST', `/fiscal/${encodeURIComponent(id)}/${verdict}`, body);
}

export function addFiscalCommands(program: Command): void {
    const fiscal = program.command('fiscal').description('notas que os produtores emitem pelo aplicativo');
    fiscal
        .command('pending')
        .description('lista as notas que aguardam o sistema fiscal')
        .action(async (_options: object, command: Command) => {
            const orders = await coopClientFromSettings()<FiscalOrder[]>('GET', '/fiscal/pending');
            print(command, orders, orders.map(describe).join('\n\n') || 'Nenhuma nota pendente.');
        });
    fiscal
        .command('authorise')
        .description('entrega ao produtor a NF-e autorizada')
        .argument('<ID>', 'o id mostrado por "fiscal pending"')
        .requiredOption('--xml <ARQUIVO>', 'o XML da NF-e, com o protocolo de autorização')
        .action(async (id: string, {xml}: {xml: string}, command: Command) => {
            const order = await decide(id, 'authorise', {xml: (await readXml(xml)).toString('base64')});
            print(command, order, `Nota ${order.number}, de ${order.issuer.name}, autorizada.`);
        });
    fiscal
        .command('reject')
        .description('devolve a nota ao produtor, com o motivo')
        .argument('<ID>', 'o id mostrado por "fiscal pending"')
        .requiredOption('--reason <TEXTO>', 'o que o produtor precisa corrigir')
        .action(async (id: string, {reason}: {reason: string}, command: Command) => {
            const order = await decide(id, 'reject', {reason});
            print(command, order, `Nota de ${order.issuer.name} rejeitada. O motivo aparece no aplicativo.`);
        });
}
