import {realpathSync} from 'node:fs';
import {extname} from 'node:path';
import {LIMITS, refuseOversized} from '../limits';
import {MAX_XML_BYTES} from '../nfe/read';
import {Assembly} from './assembly';
import {csvReadings} from './csv';
import {discover, type FoundFile} from './discover';
import {readUpTo} from './documents';
import {Illegible, problemIn, unreadable, type Finding} from './findings';
import {findHeader, isNearMiss, type Mapping} from './headers';
import {readTables, type FoundTable, type Reading} from './readTables';
import type {Sheet} from './sheets';

const TABLE_EXTENSIONS = ['.csv', '.tsv', '.xlsx', '.xlsm', '.xls', '.ods'];
const ZIP = '504b0304';
/** The container of .xls, and of any workbook with a password. */
const COMPOUND_FILE = 'd0cf11e0';

export interface ReadOptions {
    mapping: Mapping;
    /** Asked only if a shortened taxpayer number fits both a CPF and a CNPJ. */
    registered?(): Promise<string[]>;
    onProgress?(fraction: number): void;
}

function skip(file: string, reason: string): Finding {
    return {type: 'skipped', skipped: {file, reason}};
}

/** Each sheet that is not empty, with its header or the row most like one. */
async function tablesIn(file: string, mapping: Mapping): Promise<FoundTable[]> {
    const withHeader = (sheet: Sheet): FoundTable[] => {
        const header = findHeader(sheet, mapping);
        return header ? [{sheet, header}] : [];
    };
    const bytes = readUpTo(LIMITS.textBytes, file);
    const signature = bytes.toString('hex', 0, 4);
    if (signature === COMPOUND_FILE) {
        throw new Illegible(
            'a planilha tem senha ou está no formato antigo (.xls); salve como .xlsx ou CSV, sem senha',
        );
    }
    if (signature === ZIP) {
        const {workbookSheets} = await import('./workbook');
        return (await workbookSheets(bytes)).flatMap(withHeader);
    }
    const misses: FoundTable[] = [];
    for (const sheet of csvReadings(bytes)) {
        const tables = withHeader(sheet);
        if (tables.some(table => !table.header.fault)) {
            return tables;
        }
        misses.push(...tables);
    }
    return misses.sort((one, other) => other.header.likeness - one.header.likeness).slice(0, 1);
}

async function readFile({file, named, fault}: FoundFile, reading: Reading): Promise<Iterable<Finding>[]> {
    if (fault) {
        throw fault;
    }
    const extension = extname(file).toLowerCase();
    if (extension === '.xml') {
        return [[{type: 'xml', file, bytes: readUpTo(MAX_XML_BYTES, file)}]];
    }
    const meantAsTable = named || TABLE_EXTENSIONS.includes(extension);
    if (!meantAsTable && extension !== '.txt') {
        return [[skip(file, 'Não é CSV, xlsx nem XML.')]];
    }
    const all = await tablesIn(file, reading.mapping);
    if (all.length === 0 && meantAsTable) {
        return [[{type: 'problem', problem: {file, line: 1, message: 'o arquivo está vazio'}}]];
    }
    const tables = all.filter(table => !table.header.fault);
    // Notes beside the tables, in a sheet or a text of their own, stop nothing.
    const misses = all
        .filter(table => table.header.fault)
        .map(({sheet, header}): Finding => {
            const problem = problemIn({source: {file, sheet: sheet.name}, line: header.line}, header.fault!);
            const cutShort = isNearMiss(header) || header.hasRecords;
            const matters = cutShort || (meantAsTable && tables.length === 0);
            return matters ? {type: 'problem', problem, cutShort} : skip(file, problem.message);
        });
    return [misses, readTables(file, tables, reading)];
}

/** Reads files and folders, and hands over each thing found. `take` may return a promise to hold the reading back. */
export async function readFiles(
    paths: string[],
    {mapping, registered, onProgress}: ReadOptions,
    take: (finding: Finding) => Promise<void> | void,
): Promise<void> {
    const found = discover(paths);
    if (found.length === 0) {
        throw new Error(`Não há nenhum arquivo em ${paths.join(', ')}.`);
    }
    const isDocument = ({file, fault}: FoundFile): boolean => !fault && /\.pdf$/i.test(file);
    const unusedPdfs = new Map(found.filter(isDocument).map(({file}) => [realpathSync(file), file]));
    const files = found.filter(file => !isDocument(file));
    const counts = {deliveries: 0, otherRecords: 0};
    const members = new Set<string>();

    async function handOver(findings: Iterable<Finding>): Promise<void> {
        for (const finding of findings) {
            if (finding.type === 'record') {
                counts[finding.list === 'deliveries' ? 'deliveries' : 'otherRecords']++;
                refuseOversized(counts);
                if (finding.list === 'producers') {
                    members.add(finding.record.taxId);
                } else if (finding.list === 'statements' || finding.list === 'invoices') {
                    unusedPdfs.delete(finding.record.pdf ?? '');
                }
            }
            // Awaiting only when asked to: a pause at each of a million rows adds up.
            const pause = take(finding);
            if (pause) {
                await pause;
            }
        }
    }

    const shared: Omit<Reading, 'onProgress'> = {mapping, assembly: new Assembly(), postponed: []};
    const total = files.reduce((sum, {size}) => sum + size, 1);
    let done = 0;
    for (const each of files) {
        const advance = (fraction: number): void => onProgress?.((done + each.size * fraction) / total);
        const parts = await readFile(each, {...shared, onProgress: advance}).catch(error => [
            [unreadable({file: each.file}, error)],
        ]);
        for (const part of parts) {
            await handOver(part);
        }
        advance(1);
        done += each.size;
    }
    if (shared.postponed.length > 0) {
        const known = new Set([...members, ...((await registered?.()) ?? [])]);
        for (const read of shared.postponed) {
            await handOver(read(known));
        }
    }
    await handOver(shared.assembly.finish());
    await handOver(
        [...unusedPdfs.values()].map(file => skip(file, 'Nenhuma linha lida cita este PDF na coluna arquivo.')),
    );
}
