import type {RecordOf, Table} from '../records';
import {addProblem} from '../report';

const LISTED = 20;

/** A table in a file, or an XML file. `headings` gives each field's column, as the file spells it. */
export interface Source {
    file: string;
    sheet?: string;
    headings?: Record<string, string>;
}

export interface Origin {
    source: Source;
    line: number;
}

export interface FileProblem {
    file: string;
    sheet?: string;
    line: number;
    column?: string;
    message: string;
}

export interface SkippedFile {
    file: string;
    reason: string;
}

/** `pdf`, where a record has one, is still a path. */
export type FoundRecord = {[List in Table]: Origin & {type: 'record'; list: List; record: RecordOf<List>}}[Table];

export interface FoundProblem {
    type: 'problem';
    problem: FileProblem;
    /** Whose row it is, where that can be told. */
    taxId?: string;
    /** On the first problem of a row that gives no record: the row's table. */
    lostFrom?: Table;
    /** The rest of the table is unread, so any producer may be missing rows. */
    cutShort?: boolean;
}

export type Finding =
    | FoundRecord
    | FoundProblem
    | {type: 'xml'; file: string; bytes: Buffer}
    | {type: 'skipped'; skipped: SkippedFile}
    /** At the end of each table: the headings that are none of ours, and the lines taken for totals or footers. */
    | {type: 'table'; source: Source; unread: string[]; passedOver: number[]};

/** All that a reading has to say besides its records. */
export interface Remarks {
    skipped: SkippedFile[];
    /** What was left out of the tables that were read. */
    notes: Set<string>;
    problems: FileProblem[];
    problemCount: number;
}

export function tableName({file, sheet}: Source): string {
    return sheet ? `${file}, aba "${sheet}"` : file;
}

export function noRemarks(): Remarks {
    return {skipped: [], notes: new Set(), problems: [], problemCount: 0};
}

export function addRemark(remarks: Remarks, finding: Exclude<Finding, {type: 'record' | 'xml'}>): void {
    if (finding.type === 'problem') {
        addProblem(remarks, finding.problem);
    } else if (finding.type === 'skipped') {
        remarks.skipped.push(finding.skipped);
    } else {
        const note = (subject: string, items: unknown[]): void => {
            if (items.length > 0) {
                remarks.notes.add(
                    `${subject}: ${items.slice(0, LISTED).join(', ')}${items.length > LISTED ? '...' : '.'}`,
                );
            }
        };
        note('Colunas não lidas', finding.unread);
        note(`Linhas de total ou de rodapé, não lidas, em ${tableName(finding.source)}`, finding.passedOver);
    }
}

/** A file or a cell that cannot be read. The message is for the cooperative's staff. */
export class Illegible extends Error {
    constructor(
        message: string,
        readonly line = 1,
    ) {
        super(message);
    }
}

/** What was caught, if it is about the input. Anything else is thrown again. */
export function illegible(error: unknown): Illegible {
    if (error instanceof Illegible) {
        return error;
    }
    throw error;
}

export function problemIn({source, line}: Origin, text: string, field?: string): FileProblem {
    const {file, sheet, headings} = source;
    const column = field && headings?.[field];
    const where = [sheet && `aba "${sheet}"`, column && `coluna "${column}"`].filter(Boolean).join(', ');
    return {file, sheet, line, column, message: where ? `${where}: ${text}` : text};
}

/** What was caught while a file or table was being read. */
export function unreadable(source: Source, error: unknown): FoundProblem {
    const {line, message} = illegible(error);
    return {type: 'problem', cutShort: true, problem: problemIn({source, line}, message)};
}
