import {strToU8, zipSync} from 'fflate';

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
/** Built-in number formats: general, date, month and year, time, and `#,##0.00`. */
const FORMATS = {general: 0, date: 14, month: 17, time: 20, money: 4};

const escaped = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/**
 * An xlsx of `{sheet: rows}`. A cell is a text, number, boolean or null, or `{value, format, type, formula, at}`
 * in the file format's own terms.
 */
export function xlsx(sheets, {date1904 = 'false'} = {}) {
    const strings = [];
    function cellXml(cell, address) {
        const plain = {
            string: () => ({value: strings.push(cell) - 1, type: 's'}),
            boolean: () => ({value: Number(cell), type: 'b'}),
            number: () => ({value: cell}),
        }[typeof cell];
        const {value, type = 'n', format = 'general', formula, at = address} = plain?.() ?? cell ?? {};
        const opening = `<c r="${at}" s="${Object.keys(FORMATS).indexOf(format)}" t="${type}"`;
        return value === undefined
            ? `${opening}/>`
            : `${opening}>${formula ? `<f>${formula}</f>` : ''}<v>${value}</v></c>`;
    }
    const rowXml = (cells, index) =>
        `<row r="${index + 1}">${cells.map((cell, at) => cellXml(cell, String.fromCharCode(65 + at) + (index + 1))).join('')}</row>`;
    const names = Object.keys(sheets);
    const each = write => names.map(write).join('');
    const relation = (id, type, target) => `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`;
    const parts = {
        ...Object.fromEntries(
            names.map((name, index) => [
                `xl/worksheets/sheet${index}.xml`,
                `<worksheet ${MAIN}><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`,
            ]),
        ),
        'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><workbookPr date1904="${date1904}"/><sheets>
            ${each((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`)}</sheets></workbook>`,
        'xl/_rels/workbook.xml.rels': `<Relationships>
            ${each((_, index) => relation(`s${index}`, 'worksheet', `worksheets/sheet${index}.xml`))}
            ${relation('a', 'styles', 'styles.xml')}${relation('b', 'sharedStrings', 'sharedStrings.xml')}</Relationships>`,
        'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs>
            ${Object.values(FORMATS)
                .map(id => `<xf numFmtId="${id}"/>`)
                .join('')}</cellXfs></styleSheet>`,
        'xl/sharedStrings.xml': `<sst ${MAIN}>${strings.map(text => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`,
    };
    return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}

/** A clean table's rows, with the number, date and time cells that a spreadsheet makes of what is typed. */
export function typed([header, ...rows]) {
    const serial = (day, month, year) => Date.UTC(year, month - 1, day) / 86_400_000 + 25_569;
    function cellOf(text, column) {
        const parts = text.split(/[/:]/).map(Number);
        if (header[column] === 'cpf_cnpj') {
            return /[A-Z]/.test(text) ? text : Number(text.replace(/\D/g, ''));
        }
        if (/^(\d\d\/){1,2}\d{4}$/.test(text)) {
            return parts.length === 3
                ? {value: serial(...parts), format: 'date'}
                : {value: serial(1, ...parts), format: 'month'};
        }
        if (/^\d\d:\d\d$/.test(text)) {
            return {value: (parts[0] * 60 + parts[1]) / 1440, format: 'time'};
        }
        return /^[\d.,]+$/.test(text) ? Number(text.replace('.', '').replace(',', '.')) : text || null;
    }
    return [header, ...rows.map(row => row.map(cellOf))];
}
