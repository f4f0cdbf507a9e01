/** Only a workbook gives anything but text. */
export type Cell = string | number | boolean | null | undefined;

export interface Row {
    line: number;
    cells: Cell[];
    /** The last row of a text that does not end in a line break. */
    unterminated?: boolean;
}

export interface Sheet {
    /** In a workbook. */
    name?: string;
    /** In a text. */
    separator?: string;
    /** From the top, each time it is called. */
    rows(onProgress?: (fraction: number) => void): Iterable<Row>;
}

/** On one line, and without the `="..."` or `'` that keeps a spreadsheet from reading it as a number. */
export function textOf(cell: Cell): string {
    if (typeof cell === 'number') {
        // A spreadsheet shows 15 digits; past them is the noise of its binary arithmetic.
        return String(Number(cell.toPrecision(15)));
    }
    return String(cell ?? '')
        .normalize()
        .replace(/\p{Cf}/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .replace(/^=?"([^"]*)"$|^'(?=\d)/, '$1');
}

/** In lower case and without accents. */
export function plain(text: string): string {
    return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}
