import {unzipSync, zipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {formatNumber} from '../../../../domain/format';
import {LIMITS, MB} from '../limits';
import {memoize} from '../memoize';
import {Illegible} from './findings';
import type {Cell, Sheet} from './sheets';

const PROGRESS_ROWS = 5000;
const FILLED_CELL = / r="([A-Z]+)(\d+)"[^<>/]*>(?!<\/)/g;
/**
 * The library reads a formula's error as an empty cell, moves an ISO date by this computer's time zone, and knows only
 * Excel's way to say that dates count from 1904.
 */
const MENDS: [string, string][] = [
    [' t="e"', ' t="str"'],
    [' t="d"', ' t="str"'],
    ['date1904="true"', 'date1904="1"'],
];

/** Date and time to the second, as text, so that equal cells are read once. */
const dateText = memoize((time: number) => new Date(Math.round(time / 1000) * 1000).toJSON()?.slice(0, 19) ?? '#DATA!');

function partsOf(bytes: Buffer): Map<string, Uint8Array> {
    let total = 0;
    unzipSync(bytes, {
        filter({originalSize}) {
            total += originalSize;
            return false;
        },
    });
    if (total > LIMITS.workbookBytes) {
        throw new Illegible(
            `descompactada, a planilha passa do limite de ${LIMITS.workbookBytes / MB} MB; salve como CSV`,
        );
    }
    return new Map(Object.entries(unzipSync(bytes, {filter: ({name}) => /\.(xml|rels)$/.test(name)})));
}

/** The library fills in every cell up to the last row and column in use, which one stray value can make billions. */
function areaOf(xml: string): number {
    let [rows, letters] = [0, ''];
    for (const [, column = '', row] of xml.matchAll(FILLED_CELL)) {
        rows = Math.max(rows, Number(row));
        letters = (column.length - letters.length || Number(column > letters)) > 0 ? column : letters;
    }
    return rows * [...letters].reduce((columns, letter) => columns * 26 + parseInt(letter, 36) - 9, 0);
}

/** The workbook in a state that the library reads rightly and within bounds. */
function vetted(bytes: Buffer): Uint8Array {
    const parts = partsOf(bytes);
    let cells = 0;
    let mended = false;
    for (const [name, content] of parts) {
        const xml = Buffer.from(content.buffer, content.byteOffset, content.length).toString('latin1');
        if ((cells += areaOf(xml)) > LIMITS.workbookCells) {
            const limit = formatNumber(LIMITS.workbookCells);
            throw new Illegible(
                `a planilha passa do limite de ${limit} células; apague valores soltos longe da tabela`,
            );
        }
        const cured = MENDS.reduce((text, [fault, cure]) => text.replaceAll(fault, cure), xml);
        if (cured !== xml) {
            parts.set(name, Buffer.from(cured, 'latin1'));
            mended = true;
        }
    }
    return mended ? zipSync(Object.fromEntries(parts), {level: 0}) : bytes;
}

export async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
    try {
        const sheets = await readXlsxFile(new Uint8Array(vetted(bytes)).buffer);
        return sheets.map(({sheet, data}) => ({
            name: sheet,
            *rows(onProgress) {
                for (const [index, cells] of data.entries()) {
                    yield {
                        line: index + 1,
                        cells: cells.map(cell => (cell instanceof Date ? dateText(cell.getTime()) : (cell as Cell))),
                    };
                    if (index % PROGRESS_ROWS === PROGRESS_ROWS - 1) {
                        onProgress?.(index / data.length);
                    }
                }
            },
        }));
    } catch (error) {
        if (error instanceof RangeError) {
            // The library goes deeper into the stack the longer a sheet takes.
            throw new Illegible('a planilha é grande demais para este computador; salve como CSV');
        }
        throw error instanceof Illegible
            ? error
            : new Illegible('a planilha está corrompida ou não é um .xlsx; salve de novo como .xlsx ou CSV');
    }
}
