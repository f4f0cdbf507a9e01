import {addDays, isIsoDate, isMonth, monthOf} from '../../../../domain/calendar';
import type {IsoDate, Month} from '../../../../domain/entities';
import {Illegible} from './findings';
import {plain} from './sheets';

const MONTH_NAMES = [
    'janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro',
    'january february march april may june july august september october november december',
].flatMap(names => names.split(' '));
const WEEKDAY = /^(seg|ter|qua|qui|sex|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-z-]*\.?,? /;
const TIME_OF_DAY = /(?:,? | as | - |t)(\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[ap]m)?) ?(?:z|utc|[+-]\d\d(?::?\d\d)?)?$/;
/** Spreadsheets count days from here. */
const DAY_ZERO = '1899-12-30';

function partsOf(text: string): string[] {
    const parts = text.replace(/^1o /, '1 ').match(/\d+|[^\d\s/.,-]+/g) ?? [];
    return parts.filter(part => part !== 'de');
}

function monthNamed(part: string): number {
    return part.length < 3 ? 0 : (MONTH_NAMES.findIndex(name => name.startsWith(part)) % 12) + 1;
}

function toMonth(year: string, month: string): string {
    return `${year.length === 2 ? '20' : ''}${year}-${String(monthNamed(month) || month).padStart(2, '0')}`;
}

function dateFrom(written: string): IsoDate | undefined {
    const text = plain(written).replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
    if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) {
        return addDays(DAY_ZERO, parseInt(text, 10));
    }
    const separated = text
        .replace(/^(\d\d)(\d\d)((?:19|20)\d\d)$/, '$1/$2/$3')
        .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1/$2/$3');
    const [first = '', second = '', third = '', ...rest] = partsOf(separated);
    const dayFirst = monthNamed(first) ? ([second, first, third] as const) : ([first, second, third] as const);
    const [day, month, year] = /^\d{4}$/.test(first) ? [third, second, first] : dayFirst;
    const date = `${toMonth(year, month)}-${day.padStart(2, '0')}`;
    return rest.length === 0 && isIsoDate(date) ? date : undefined;
}

export function readDate(text: string): IsoDate {
    const date = dateFrom(text);
    if (!date) {
        throw new Illegible('não é uma data válida; use dia/mês/ano, como 31/12/2026');
    }
    return date;
}

/** A whole date gives its month, since that is how a spreadsheet keeps one. */
export function readMonth(written: string): Month {
    const text = plain(written).replace(/^(\d\d?)(20\d\d)$/, (all, month, year) =>
        month > 12 ? all : `${month}/${year}`,
    );
    const [first = '', second = '', ...rest] = partsOf(text.replace(/^(20\d\d)(\d\d)$/, '$1/$2'));
    const month = /^\d{4}$/.test(first) ? toMonth(first, second) : toMonth(second, first);
    const found = rest.length === 0 && isMonth(month) ? month : dateFrom(written);
    if (!found) {
        throw new Illegible('não é um mês válido; use mês/ano, como 12/2026');
    }
    return monthOf(found);
}

function minutesFrom(text: string): number | undefined {
    if (/^0[.,](\d|\d{3,}|25|75)$|^[3-6]\d{4}[.,]\d+$/.test(text)) {
        // A spreadsheet's fraction of a day.
        return Math.floor(Math.round((Number(text.replace(',', '.')) % 1) * 86_400) / 60);
    }
    const clock = /^(\d\d??)(?: ?[:h.]? ?([0-5]\d)(?::?[0-5]\d(?:[.,]\d+)?)?)? ?(?:hr?s?|m|min|([ap])\.?m\.?)?$/.exec(
        text,
    );
    const [, hours, minutes = 0, half] = clock ?? [];
    const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
    return hour < 24 ? hour * 60 + Number(minutes) : undefined;
}

/** `HH:mm`. */
export function readTime(written: string): string {
    const text = plain(written);
    const minutes = minutesFrom(TIME_OF_DAY.exec(text)?.[1] ?? text);
    if (minutes === undefined) {
        throw new Illegible('não é uma hora válida; use horas:minutos, como 06:10');
    }
    return [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');
}
