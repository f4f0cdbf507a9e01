import {addDays, addMonths, dayOf, monthOf, yearOf} from '../../../../domain/calendar';
import type {IsoDate, Month} from '../../../../domain/entities';
import {dayPeriod, monthPeriod, weekdayOf, weekPeriod, type Period} from '../period';

type Rule = [pattern: string, replacement: string | ((...groups: string[]) => string)];

export const MONTHS_IN: Record<string, number> = {BIMESTER: 2, QUARTER: 3, SEMESTER: 6};

const LINK = '(TO|UNTIL|AND|OR)';
const UNIT = '(WEEK|WEEKEND|FORTNIGHT|MONTH|BIMESTER|QUARTER|SEMESTER|YEAR)';

const monthSigns = (month: Month): string => `M${Number(month.slice(5, 7))} Y${yearOf(month)}`;
const spanSign = ({first, last}: Period): string => `${first}..${last}`;
const fullYear = (year: string): string => `Y${year.padStart(4, '20')}`;

/** The week, month or other unit that lies `steps` from the one that holds today. */
function unitAt(unit: string, steps: number, today: IsoDate): string {
    const month = monthOf(today);
    switch (unit) {
        case 'DAY':
            return spanSign(dayPeriod(addDays(today, steps)));
        case 'WEEK':
            return spanSign(weekPeriod(addDays(today, 7 * steps)));
        case 'WEEKEND': {
            // On a working day, "this weekend" and "last weekend" are both the one that has just gone.
            const weeks = steps === 0 && weekdayOf(today) < 6 ? -1 : steps;
            return spanSign(dayPeriod(addDays(weekPeriod(today).first, 7 * weeks + 5), 2));
        }
        case 'FORTNIGHT': {
            const half = Number(dayOf(today) > 15) + steps;
            return `FORTNIGHT:${Math.abs(half % 2) + 1} ${monthSigns(addMonths(month, Math.floor(half / 2)))}`;
        }
        case 'MONTH':
            return monthSigns(addMonths(month, steps));
        case 'YEAR':
            return `Y${yearOf(today) + steps}`;
        default: {
            const size = MONTHS_IN[unit]!;
            const elapsed = (Number(month.slice(5)) - 1) % size;
            return spanSign(monthPeriod(addMonths(month, steps * size - elapsed), size));
        }
    }
}

/** "The last 7 days" end today. "The last 3 months" are whole months, and end with the last one. */
function lastUnits(count: number, unit: string, today: IsoDate): string {
    const size = count * ({WEEK: 7, YEAR: 12}[unit] ?? 1);
    return spanSign(
        unit === 'DAY' || unit === 'WEEK'
            ? dayPeriod(addDays(today, 1 - size), size)
            : monthPeriod(addMonths(monthOf(today), -size), size),
    );
}

const WRITTEN_DATES: Rule[] = [
    ['0?(\\d\\d?)/0?(\\d\\d?)/(\\d\\d|\\d{4})', (day, month, year) => `D${day} M${month} ${fullYear(year)}`],
    ['0?(\\d\\d?)/0?(\\d|1[0-2])', 'D$1 M$2'],
    ['(?<!DAY )0?(\\d\\d?)/(\\d{4}|[23]\\d)', (month, year) => `M${month} ${fullYear(year)}`],
    ['(?<=(?:M\\d+|20\\d\\d(?: \\S+)*) )(20\\d\\d)', 'Y$1'],
    ['((?:19|20)\\d\\d)(?! (?:LITERS|MONEY)$)', 'Y$1'],
    ['(M\\d+) (Y\\d+ (?:(?:AND|OR|COMPARE|THAN) )?)(Y\\d+)', '$1 $2$1 $3'],
    [`(THIS ${UNIT}(?: \\S+)* (?:AND|OR|THAN|COMPARE|TO)) (?:PAST|LAST$)`, '$1 $2 PAST'],
    [`(${UNIT} PAST(?: \\S+)*) (?<!${UNIT} )PAST2`, '$1 COMPARE $2 PAST2'],
    // "O mês anterior" is last month only when no other month was named.
    ['(?<=(?:M\\d+|MONTH PAST|LAST MONTH) .*)(?:THAN |TO |THE )*MONTH PRIOR', 'COMPARE'],
    ['(?<=Y\\d+ .*)(?<!M\\d+ .*)(?:THAN |TO |THE )*YEAR PRIOR', 'COMPARE'],
    ['(?<=(?:[MY]\\d+|PAST|LAST) .*)PRIOR|PRIOR(?=.* [MY]\\d+)', 'VAGUE'],
    ['PRIOR', 'PAST'],
    ['YEAR ([23]\\d)', fullYear],
    ['MONTH 0?(\\d|1[0-2])', 'M$1'],
    ['DAY (\\d\\d?) 0?(\\d|1[0-2])(?! (?:AND|\\d+|M\\d+))', 'DAY $1 M$2'],
    ['(?:THIS |THE )?MONTH (M\\d+)', '$1'],
    // In "em maio, quantos litros no mês?" the month is May.
    ['(?<=M\\d+ .*)(?<!(?:AND|OR|TO|UNTIL|THAN|COMPARE|MORE|LESS) .*)THE MONTH$', 'THE'],
    ['ANNUAL(?=.* Y(?:EAR|\\d+))|(?<=Y(?:EAR|\\d+) .*)ANNUAL', 'HOWMUCH'],
    ['ANNUAL', 'YEAR'],
    ['(?:THIS |THE )?YEAR (Y\\d+)|(Y\\d+) YEAR(?! PAST)', '$1$2'],
];

function relativeDates(today: IsoDate): Rule[] {
    const at = (steps: number) => (unit: string) => unitAt(unit, steps, today);
    const whole = '(?= (?:(?:THE |THIS |LAST )?(?:MONTH|YEAR)|[MY]\\d+)(?: |$))';
    return [
        [`(LAST|O\\d) (W\\d)${whole}`, '$2 $1 WEEK'],
        [`LAST (DAY|WEEK|FORTNIGHT|HALF|BIMESTER|QUARTER|SEMESTER)${whole}`, '$1:-1'],
        [`LASTS? (\\d\\d?) DAYS?${whole}`, 'DAYS:-$1'],
        ['(?:FIRSTS|O1) (\\d\\d?) DAYS?|(\\d\\d?) FIRSTS DAYS?', 'DAYS:$1$2'],
        ['(?:O|(?=\\d (?!DAY|WEEK)))(\\d) (DAY|WEEK|FORTNIGHT|HALF|BIMESTER|QUARTER|SEMESTER)', '$2:$1'],
        ['(\\d{1,3}) LASTS', 'LASTS $1'],
        ['LASTS? ([1-9]\\d{0,2}) (DAY|WEEK|MONTH|YEAR)S?', (count, unit) => lastUnits(Number(count), unit, today)],
        ['BACK (\\d{1,3} (?:DAY|WEEK|MONTH|YEAR)S?)(?: AGO)?', '$1 AGO'],
        ['(\\d{1,3}) (DAY|WEEK|MONTH|YEAR)S? AGO', (count, unit) => unitAt(unit, -Number(count), today)],
        [`(?:THIS |THE )?${UNIT} PAST2`, at(-2)],
        [`(?:THIS |THE )?${UNIT} PAST`, at(-1)],
        [`(?:THIS )?LAST ${UNIT}`, at(-1)],
        [`(?:THIS |THE )?${UNIT} NEXT`, at(1)],
        [`NEXT ${UNIT}`, at(1)],
        [`(?:THIS|THE|NOW) ${UNIT}`, at(0)],
        // In "best month" and "average month" the unit is what is ranked, not when.
        [`(?<!(?:MORE|LESS|SAME) .*|(?:WHICH|HOWMANY|LASTS|\\d) )${UNIT}(?!.* (?:MORE|LESS))`, at(0)],
        ['TODAY', () => unitAt('DAY', 0, today)],
        ['YESTERDAY', () => unitAt('DAY', -1, today)],
        ['TOMORROW', () => unitAt('DAY', 1, today)],
        ['(M\\d+)((?: \\S+)*) SAME MONTH', '$1$2 $1'],
        ['SAME MONTH (Y\\d+)', year => `M${Number(today.slice(5, 7))} ${year}`],
    ];
}

const DAYS_OF_A_MONTH: Rule[] = [
    ['DAYS? [O0]?(\\d\\d?)', 'D$1'],
    ['(?<=D\\d+(?: \\d\\d?)* )0?(\\d\\d?)(?=(?: \\d\\d?)* AND \\d)', 'D$1'],
    ['[O0]?(\\d\\d?) (M\\d+)', 'D$1 $2'],
    ['(?<!D\\d+ )(M\\d+) [O0]?(\\d\\d?)(?! DAY| WEEK| MONTH| YEAR)', 'D$2 $1'],
    ['(?<!D\\d+ )(M\\d+(?: Y\\d+)?) (D\\d+)(?! M\\d)', '$2 $1'],
    ['O(\\d\\d?)(?! (?:PICKUP|BUY|INVOICE|PAYMENT|STATEMENT|STORE|DELIVER))', 'D$1'],
    [`0?(\\d\\d?)(?=(?: \\d\\d?)* ${LINK} D\\d)`, 'D$1'],
    [`(D\\d+(?: M\\d+)?(?: Y\\d+)?) ${LINK} 0?(\\d\\d?)`, '$1 $2 D$3'],
    [
        `D(\\d+) (M\\d+(?: Y\\d+)?) ${LINK} D(\\d+)(?! M\\d)`,
        (from, month, link, to) => (Number(from) < Number(to) ? `D${from} ${link} D${to} ${month}` : 'VAGUE'),
    ],
    ['(M\\d+(?: Y\\d+)?) UNTIL (D\\d+)(?! M\\d)', 'D1 UNTIL $2 $1'],
    ['(?<!(?:MORE|LESS|WHEN|HOWMANY) )DAY (D\\d+|\\S+\\.\\.\\S+)', '$1'],
];

function weekdays(today: IsoDate): Rule[] {
    const onOrBefore = (date: IsoDate, weekday: string): string =>
        spanSign(dayPeriod(addDays(date, -((weekdayOf(date) - Number(weekday) + 7) % 7))));
    const week = '(?<first>\\S+)\\.\\.(?!\\k<first>)(\\S+)';
    return [
        ['W(\\d) NEXT|NEXT W(\\d)', (before, after) => onOrBefore(addDays(today, 7), before ?? after)],
        [`W(\\d)(?= ${LINK} W\\d ${week})`, (weekday, _link, _first, last) => onOrBefore(last, weekday)],
        [`W(\\d) ${week}`, (weekday, _first, last) => onOrBefore(last, weekday)],
        [`${week} W(\\d)`, (_first, last, weekday) => onOrBefore(last, weekday)],
        ['LAST (W\\d(?! M\\d)|(?:D\\d+ )?M\\d+(?! Y\\d))', '$1 PAST'],
        ['W(\\d) PAST2', weekday => onOrBefore(addDays(today, -8), weekday)],
    ];
}

/**
 * Rewrites every way of saying a date into a few signs: `D15 M12 Y2026` or any part of it, `W5` for a Friday,
 * `QUARTER:2` for a part of a month or year (negative from its end), and `2026-12-01..2026-12-07`.
 */
export function withDates(signs: string, today: IsoDate): string {
    return [...WRITTEN_DATES, ...relativeDates(today), ...DAYS_OF_A_MONTH, ...weekdays(today)].reduce(
        (text, [pattern, replacement]) => {
            const whole = new RegExp(`(?<=^| )(?:${pattern})(?= |$)`, 'g');
            return typeof replacement === 'string'
                ? text.replace(whole, replacement)
                : text.replace(whole, (_, ...groups) => replacement(...groups));
        },
        signs,
    );
}
