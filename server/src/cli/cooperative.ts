import {Option, type Command} from 'commander';
import {taxIdTypeOf} from '../../../domain/taxId';
import {addCooperative, changeCooperative, rotateKey, type CooperativeKey} from '../accounts/operator';
import {listCooperatives, type CooperativeRecord} from '../queries/cooperatives';
import {DEFAULT_TIME_ZONE, isTimeZone} from '../time';
import {asOperator} from './operatorDatabase';
import {taxIdArgument} from './options';
import {print} from './output';

const MAX_TEXT = 500;

interface Options {
    name?: string;
    contact?: string;
    cnpj?: string;
    timeZone?: string;
    active?: true;
    inactive?: true;
}

function filled(text: string): string {
    if (!text.trim() || text.length > MAX_TEXT) {
        throw new Error(`--name e --contact precisam ter de 1 a ${MAX_TEXT} caracteres.`);
    }
    return text.trim();
}

function cnpjArgument(text: string): string {
    if (taxIdTypeOf(text) !== 'CNPJ') {
        throw new Error(`CNPJ inválido: ${text}`);
    }
    return taxIdArgument(text);
}

function zoneArgument(text: string): string {
    if (!isTimeZone(text)) {
        throw new Error(`Fuso horário desconhecido: ${text}. Exemplo: America/Cuiaba.`);
    }
    return text;
}

function withFields(command: Command, mandatory: boolean): Command {
    return command
        .addOption(new Option('--name <NOME>', 'nome').argParser(filled).makeOptionMandatory(mandatory))
        .addOption(
            new Option('--contact <TEXTO>', 'contato que o produtor vê')
                .argParser(filled)
                .makeOptionMandatory(mandatory),
        )
        .option('--cnpj <CNPJ>', 'CNPJ, impresso nos documentos', cnpjArgument)
        .option('--time-zone <FUSO>', `fuso horário; ${DEFAULT_TIME_ZONE} em uma cooperativa nova`, zoneArgument)
        .option('--inactive', 'não usa o aplicativo: seus produtores veem o aviso com o contato');
}

function describe({id, name, active}: CooperativeRecord): string {
    return `${id}  ${active ? 'ativa  ' : 'inativa'}  ${name}`;
}

function printKey(command: Command, {id, key}: CooperativeKey): void {
    print(command, {id, key}, `Id:    ${id}\nChave: ${key}\nGuarde a chave: ela não é mostrada de novo.`);
}

async function add(options: Options & {name: string; contact: string}, command: Command): Promise<void> {
    const {name, contact: contactText, cnpj = null, timeZone = DEFAULT_TIME_ZONE, inactive} = options;
    const fields = {name, contactText, cnpj, timeZone, active: !inactive};
    printKey(command, await asOperator(operator => addCooperative(operator, fields)));
}

async function set(id: string, options: Options, command: Command): Promise<void> {
    if (Object.keys(options).length === 0) {
        throw new Error('Diga o que mudar: --active, --inactive, --name, --contact, --cnpj ou --time-zone.');
    }
    const fields = {...options, contactText: options.contact, active: options.inactive ? false : options.active};
    const cooperative = await asOperator(operator => changeCooperative(operator, id, fields));
    print(command, cooperative, describe(cooperative));
}

async function list(_options: object, command: Command): Promise<void> {
    const cooperatives = await asOperator(({db}) => listCooperatives(db));
    print(command, cooperatives, cooperatives.map(describe).join('\n') || 'Nenhuma cooperativa cadastrada.');
}

export function addCooperativeCommands(program: Command): void {
    const cooperative = program.command('cooperative').description('cadastra e ajusta cooperativas (com DATABASE_URL)');
    withFields(cooperative.command('add'), true).description('cadastra uma cooperativa e mostra sua chave').action(add);
    withFields(cooperative.command('set <ID>'), false)
        .description('ativa, desativa ou corrige uma cooperativa')
        .addOption(new Option('--active', 'usa o aplicativo').conflicts('inactive'))
        .action(set);
    cooperative.command('list').description('lista as cooperativas').action(list);
    cooperative
        .command('rotate-key <ID>')
        .description('troca a chave; a antiga para de valer na hora')
        .action(async (id: string, _options: object, command: Command) => {
            printKey(command, await asOperator(operator => rotateKey(operator, id)));
        });
}
