import {formatNumber} from '../../../domain/format';
import {groupBy} from '../importing/entries';
import {RECORD_KINDS, type Check, type CheckedRecord} from '../importing/files/check';
import type {Remarks, SkippedFile} from '../importing/files/findings';
import {TABLE_FORMS} from '../importing/files/tables';
import type {Outcome} from '../importing/files/upload';
import type {Counts, Report} from '../importing/report';

type Name = keyof Report['tables'];

const HEADINGS: Record<keyof Counts, string> = {
    added: 'Novos',
    changed: 'Alterados',
    unchanged: 'Iguais',
    removed: 'Removidos',
    skipped: 'Ignorados',
};
const WORDS = new Map<unknown, string>([
    [true, 'sim'],
    [false, 'não'],
    ...Object.entries({
        morning: 'manhã',
        afternoon: 'tarde',
        discount: 'desconto',
        bonus: 'bonificação',
        store: 'loja',
    }),
    ...Object.entries({milk: 'leite', other: 'outra', authorised: 'autorizada', cancelled: 'cancelada'}),
    ...Object.entries({pending: 'pendente', rejected: 'rejeitada'}),
]);
const FILES_PER_REASON = 10;
const RECORDS_PER_TABLE = 3;

function titleOf(name: Name): string {
    return name === 'cancellations' ? 'Cancelamentos' : TABLE_FORMS[name].title;
}

function tableLine(title: string, cells: string[]): string {
    return title.padEnd(14) + cells.map(cell => cell.padStart(11)).join('');
}

function countsLine(title: string, counts: Counts): string {
    return tableLine(
        title,
        (Object.keys(HEADINGS) as (keyof Counts)[]).map(outcome => formatNumber(counts[outcome])),
    );
}

function skippedLines(skipped: SkippedFile[]): string[] {
    return [...groupBy(skipped, entry => entry.reason)].flatMap(([reason, files]) => [
        ...files.slice(0, FILES_PER_REASON).map(({file}) => `Ignorado: ${file}: ${reason}`),
        ...(files.length > FILES_PER_REASON ? [`  e mais ${files.length - FILES_PER_REASON} pelo mesmo motivo.`] : []),
    ]);
}

export function describeProblems({problems, problemCount}: Remarks): string {
    const shown = problemCount > problems.length ? ` (acima, os primeiros ${formatNumber(problems.length)})` : '';
    return [
        ...problems
            .toSorted((one, other) => one.file.localeCompare(other.file) || one.line - other.line)
            .map(({file, line, message}) => `${file}, linha ${line}: ${message}`),
        `${formatNumber(problemCount)} ${problemCount === 1 ? 'problema' : 'problemas'}${shown}.`,
    ].join('\n');
}

export function describeImport(
    {dryRun, total, tables}: NonNullable<Outcome['counts']>,
    skipped: SkippedFile[],
): string {
    const used = Object.entries(tables).filter(([, counts]) => Object.values(counts).some(count => count > 0));
    return [
        ...skippedLines(skipped),
        tableLine('', Object.values(HEADINGS)),
        ...used.map(([name, counts]) => countsLine(titleOf(name as Name), counts)),
        countsLine('Total', total),
        dryRun ? 'Simulação: nada foi gravado.' : 'Importação concluída.',
    ].join('\n');
}

/** Under the names of the table's columns, with numbers that can be read only one way. */
function describeRecord(name: Name, record: CheckedRecord): string {
    const [item] = (record.items ?? []) as object[];
    const values: Record<string, unknown> = {taxId: record.recipientTaxId, ...record, ...item, kind: record.type};
    const {columns} = TABLE_FORMS[name === 'cancellations' ? 'invoices' : name];
    const cells = columns.flatMap(({name: column, field}) => {
        const value = values[field] ?? null;
        const text = typeof value === 'number' ? String(value).replace('.', ',') : (WORDS.get(value) ?? value);
        return value === null ? [] : `${column}: ${text}`;
    });
    return `  ${cells.join(' | ')}`;
}

export function describeCheck({records, skipped, problemCount}: Check): string {
    const byKind = groupBy(records, record => record.kind);
    const tables = (Object.keys(RECORD_KINDS) as Name[]).flatMap(name => {
        const found = byKind.get(RECORD_KINDS[name]) ?? [];
        const first = found.slice(0, RECORDS_PER_TABLE).map(record => describeRecord(name, record));
        const more = found.length > first.length ? ['  ...'] : [];
        return found.length > 0 ? [`${titleOf(name)}: ${formatNumber(found.length)}`, ...first, ...more] : [];
    });
    return [...tables, ...skippedLines(skipped), ...(problemCount === 0 ? ['Nenhum problema.'] : [])].join('\n');
}
