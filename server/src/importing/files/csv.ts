import {isUtf8} from 'node:buffer';
import {decodeBuffer} from 'encoding-sniffer';
import Papa from 'papaparse';
import {formatNumber} from '../../../../domain/format';
import {LIMITS} from '../limits';
import {Illegible} from './findings';
import type {Row, Sheet} from './sheets';

const SEPARATORS = [';', ',', '\t', '|'];
/** In characters. A text is parsed a slice at a time, so that its rows are never all in memory. */
const SLICE = 64 * 1024;

/** The parser sees a quote only at the very start of a cell, so spaces before one are moved inside it. */
function withQuotesFirst(text: string, delimiter: string): string {
    const edge = `[${delimiter}\\n]`;
    const quotedCell = new RegExp(`(?<=^|${edge})( *)"([^"]*(?:""[^"]*)*(?:"(?=\\s*(?:${edge}|$))|$))`, 'g');
    return text.includes(' "') ? text.replace(quotedCell, '"$1$2') : text;
}

function* rowsOf(text: string, delimiter: string, onProgress?: (fraction: number) => void): Generator<Row> {
    let line = 1;
    for (let start = 0; start < text.length;) {
        const slice = withQuotesFirst(text.slice(start, start + SLICE), delimiter);
        const isLast = start + SLICE >= text.length;
        const parser = new Papa.Parser({delimiter, newline: '\n'});
        const {data, errors, meta}: Papa.ParseResult<string[]> = parser.parse(slice, 0, !isLast);
        const quoted = slice.includes('"');
        for (const [index, cells] of data.entries()) {
            if (errors[0]?.row === index) {
                throw new Illegible('há aspas sem par nesta linha; o resto do arquivo não pôde ser lido', line);
            }
            yield {line, cells, unterminated: isLast && index === data.length - 1};
            line += quoted ? cells.join('').split('\n').length : 1;
        }
        if (data.length === 0) {
            throw new Illegible(`a linha tem aspas sem par ou passa do limite de ${SLICE} caracteres`, line);
        }
        start += isLast ? slice.length : meta.cursor;
        onProgress?.(start / text.length);
    }
}

function hasMoreLines(text: string, limit: number): boolean {
    let count = 0;
    for (let end = text.indexOf('\n'); end >= 0 && count <= limit; end = text.indexOf('\n', end + 1)) {
        count++;
    }
    return count > limit;
}

export function decodeText(bytes: Buffer): string {
    return decodeBuffer(bytes, {defaultEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252'});
}

/** The text as each separator would split it. The header tells which is right; titles and decimal commas mislead. */
export function csvReadings(bytes: Buffer): Sheet[] {
    // The CR of a CRLF is trimmed with its cell, which spares a copy of the text.
    const text = decodeText(bytes).replace(/\r(?!\n)/g, '\n');
    if (/^\s*<[!?a-z]|^%PDF|\0/i.test(text.slice(0, 8))) {
        throw new Illegible(
            'o conteúdo não é CSV nem xlsx; abra o arquivo em uma planilha e salve em um desses formatos',
        );
    }
    if (hasMoreLines(text, LIMITS.lines)) {
        throw new Illegible(`passa do limite de ${formatNumber(LIMITS.lines)} linhas; importe em partes`);
    }
    return SEPARATORS.map(separator => ({separator, rows: onProgress => rowsOf(text, separator, onProgress)}));
}
