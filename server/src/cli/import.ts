import {InvalidArgumentError, type Command} from 'commander';
import {isMonth} from '../../../domain/calendar';
import type {Month} from '../../../domain/entities';
import type {Remarks} from '../importing/files/findings';
import {coopClientFromSettings, ServerRefusal} from './coopClient';
import {withProgress} from './importProgress';
import {print, printable} from './output';

interface Options {
    map?: string;
    dryRun?: boolean;
    skipInvalid?: boolean;
    replaceMonth?: Month;
}

function monthArgument(text: string): Month {
    if (!isMonth(text)) {
        throw new InvalidArgumentError('Use AAAA-MM, como 2026-12.');
    }
    return text;
}

async function warnOf(remarks: Remarks): Promise<void> {
    const {describeProblems} = await import('./importText');
    const lines = [...remarks.notes, ...(remarks.problemCount > 0 ? [describeProblems(remarks)] : [])];
    lines.forEach(line => console.error(printable(line)));
}

async function runImport(paths: string[], {map, ...options}: Options, command: Command): Promise<void> {
    const client = coopClientFromSettings();
    const {readMapping} = await import('../importing/files/mapping');
    const {uploadFiles} = await import('../importing/files/upload');
    const {describeImport} = await import('./importText');
    const mapping = readMapping(map);
    const {counts, notes, ...findings} = await withProgress('Gravando...', onProgress =>
        uploadFiles(client, paths, {...options, mapping, onProgress}),
    );
    await warnOf({...findings, notes});
    if (!counts) {
        const advice = options.skipInvalid ? 'Não dá para separar os produtores afetados: corrija' : 'Corrija';
        const message = `Nada foi carregado. ${advice} os arquivos e importe de novo.`;
        throw new ServerRefusal({code: 'import_refused', message, ...findings});
    }
    print(command, {...counts, ...findings}, describeImport(counts, findings.skipped));
}

async function runCheck(paths: string[], {map}: Options, command: Command): Promise<void> {
    const {readMapping} = await import('../importing/files/mapping');
    const {checkFiles} = await import('../importing/files/check');
    const {describeCheck} = await import('./importText');
    const mapping = readMapping(map);
    const check = await withProgress('Conferindo...', onProgress => checkFiles(paths, {mapping, onProgress}));
    const {records, skipped, problems} = check;
    print(command, {records, skipped, problems}, describeCheck(check));
    await warnOf(check);
    process.exitCode = check.problemCount > 0 ? 1 : 0;
}

export function addImportCommands(program: Command): void {
    const readingFiles = (name: string): Command =>
        program
            .command(name)
            .argument('<CAMINHO...>', 'arquivos CSV, xlsx ou XML de NF-e, ou pastas com eles')
            .option('--map <ARQUIVO>', 'JSON que traduz os nomes das colunas, como {"Volume": "litros"}');
    readingFiles('import')
        .description('carrega os arquivos da cooperativa: tudo ou nada')
        .option('--dry-run', 'mostra o que mudaria, sem gravar')
        .option('--skip-invalid', 'carrega os produtores cujas linhas estão todas certas')
        .option(
            '--replace-month <AAAA-MM>',
            'nas tabelas importadas, remove desse mês o que os arquivos não trazem, de todos os produtores',
            monthArgument,
        )
        .action(runImport);
    readingFiles('check').description('mostra como os arquivos são lidos, sem usar o servidor').action(runCheck);
}
