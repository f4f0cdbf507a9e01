import type {RecordOf, Table} from '../records';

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
    /** The table breaks off here, so any producer may be missing rows. */
    cutShort?: boolean;
}

export type Finding =
    FoundRecord | FoundProblem | {type: 'xml'; file: string; bytes: Buffer} | {type: 'skipped'; skipped: SkippedFile};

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
