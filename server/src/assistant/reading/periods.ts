import {addDays, addMonths, dateIn, isIsoDate, lastDayOf, monthOf, yearOf} from '../../../../domain/calendar';
import type {IsoDate} from '../../../../domain/entities';
import {
    dayPeriod,
    holds,
    isWholeMonths,
    isYear,
    lengthOf,
    monthPeriod,
    weekdayOf,
    yearPeriod,
    type Period,
} from '../period';
import {MONTHS_IN, withDates} from './dates';

/** A date as it was said, which may lack its month or year. */
type Said = Partial<Record<'weekday' | 'span' | 'part' | 'nth' | 'day' | 'month' | 'year' | 'past', string>>;

const SAID = new RegExp(
    '(?<= )(?=[WDMY]\\d|\\S+\\.\\.|[A-Z]+:)(?:W(?<weekday>\\d) )?' +
        '(?:(?<span>\\S+\\.\\.\\S+) |(?:(?<part>[A-Z]+):(?<nth>-?\\d+) )?(?:D(?<day>\\d+) )?(?:M(?<month>\\d+) )?(?:Y(?<year>\\d+) )?)' +
        '(?<past>PAST )?',
    'g',
);

/** A question about the future may still name a month this recent, whose payment is yet to come. */
const MONTHS_STILL_TO_PAY = 2;

function partOf(whole: Period, part: string, nth: number): Period | undefined {
    const months = part === 'HALF' && isYear(whole) ? 6 : MONTHS_IN[part];
    if (months) {
        const index = nth < 0 ? 12 / months - 1 : nth - 1;
        return monthPeriod(addMonths(monthOf(whole.first), index * months), months);
    }
    if (part === 'FORTNIGHT' || part === 'HALF') {
        const second = {first: dateIn(monthOf(nth < 0 ? whole.last : whole.first), 16)};
        return nth > 2
            ? undefined
            : nth === 1
              ? dayPeriod(whole.first, 15)
              : {...second, last: lastDayOf(monthOf(second.first))};
    }
    const days = {DAY: 1, WEEK: 7}[part] ?? Math.abs(nth);
    const skipped = part === 'DAYS' ? 0 : (nth - 1) * days;
    return dayPeriod(nth < 0 ? addDays(whole.last, 1 - days) : addDays(whole.first, skipped), days);
}

/** Whether what was said comes round once a year, rather than every month or week. */
function isYearly({month, year, part = ''}: Said): boolean {
    return Boolean(month ?? year ?? MONTHS_IN[part]);
}

/** Everything that the words could mean, from the time of `anchor` backwards. */
function readingsOf(said: Said, anchor: IsoDate): Period[] {
    const {span, part, nth, day, month, year} = said;
    if (span) {
        return [{first: span.split('..')[0]!, last: span.split('..')[1]!}];
    }
    if (!(part ?? day ?? month ?? year)) {
        return Array.from({length: 8}, (_, back) => dayPeriod(addDays(anchor, -back))).filter(
            ({first}) => weekdayOf(first) === Number(said.weekday),
        );
    }
    return (year ? [0] : [0, 1, 2]).flatMap(back => {
        const inYear = Number(year ?? yearOf(anchor) - back);
        const start = isYearly(said)
            ? `${inYear}-${(month ?? '1').padStart(2, '0')}`
            : addMonths(monthOf(anchor), -back);
        if (!isIsoDate(dateIn(start, Number(day ?? 1))) || (day && year && !month)) {
            return [];
        }
        const whole = day
            ? dayPeriod(dateIn(start, Number(day)))
            : monthPeriod(start, isYearly(said) && !month ? 12 : 1);
        const period = part ? partOf(whole, part, Number(nth)) : whole;
        return period && holds(whole, period.first) && holds(whole, period.last) ? [period] : [];
    });
}

/** The latest reading that has begun by `anchor`. A weekday picks its day of a week, and must agree with a date. */
function resolve(said: Said, anchor: IsoDate): Period | undefined {
    const period = readingsOf(said, anchor).find(
        ({first, last}) => said.span ?? said.year ?? (said.past ? last < anchor : first <= anchor),
    );
    if (!period || !isIsoDate(period.first)) {
        return undefined;
    }
    if (!said.weekday) {
        return period;
    }
    const day = addDays(period.first, (Number(said.weekday) - weekdayOf(period.first) + 7) % 7);
    return holds(period, day) && lengthOf(period) <= 7 ? dayPeriod(day) : undefined;
}

function horizonOf(said: Said, today: IsoDate): IsoDate {
    if (said.past) {
        return today;
    }
    return isYearly(said)
        ? lastDayOf(addMonths(monthOf(today), 11 - MONTHS_STILL_TO_PAY))
        : addDays(today, said.day ? 27 : 6);
}

/** In "October and November 2025" the first date leans on the second. In a comparison, only if that brings them closer. */
function resolveBefore(said: Said, next: Period, isListed: boolean, horizon: IsoDate): Period | undefined {
    const end = isYearly(said) ? yearPeriod(yearOf(next.last)).last : lastDayOf(monthOf(next.last));
    const [leaning, alone] = [resolve(said, end < horizon ? end : horizon), resolve(said, horizon)];
    const gap = (period: Period): number => Math.abs(Date.parse(period.first) - Date.parse(next.first));
    return leaning && alone && (gap(leaning) === 0 || (!isListed && gap(alone) < gap(leaning))) ? alone : leaning;
}

function untilToday(period: Period, today: IsoDate): Period {
    const last = isWholeMonths(period) ? lastDayOf(monthOf(today)) : today;
    return period.last >= today ? period : {first: period.first, last};
}

/** "Until the 15th" starts with its month, and "until November" with its year. */
function fromItsStart(period: Period): Period {
    const around = isWholeMonths(period) ? yearPeriod(yearOf(period.last)) : monthPeriod(monthOf(period.last));
    return {first: around.first, last: period.last};
}

/** "Entre maio e junho, qual deu mais?" compares the two. "De maio a agosto, qual o maior preço?" is a range. */
function areCompared(signs: string, [one, other]: Said[]): boolean {
    const areNeighbours = Math.abs(Number(one?.month) - Number(other?.month)) === 1;
    const picksOne = areNeighbours ? / WHICH .*(MORE|LESS)/ : / BETWEEN .*WHICH (MORE|LESS) MILK /;
    return (
        / (COMPARE|THAN) /.test(signs) ||
        (picksOne.test(signs) && !/ (DAY|MONTH|PICKUP|BUY|ITEM|TEMPERATURE) /.test(signs))
    );
}

/** Replaces each period in the signs with `@` and its index in `periods`. Undefined when a date cannot exist. */
export function readPeriods(input: string, today: IsoDate): {signs: string; periods: Period[]} | undefined {
    const dates: Said[] = [];
    let signs = ` ${withDates(input, today)} `.replace(SAID, (...match) => `@${dates.push(match.at(-1)) - 1} `);
    signs = signs.replace(/(?<=SINCE )START |START (?=@\d+ (TO|UNTIL|SOFAR))|(?<=(TO|UNTIL) )END (?=@)/g, '');
    if (dates.length > 2 || !areCompared(signs, dates)) {
        signs = signs.replace(
            /BETWEEN (@\d+) AND (?=@)|(?:SINCE |BETWEEN )?(@\d+) (?:UNTIL TO|TO|UNTIL) (?=@)/g,
            '$1$2-',
        );
    }

    const periods: Period[] = [];
    for (let index = dates.length - 1; index >= 0; index--) {
        const [said, next] = [dates[index]!, periods[index + 1]];
        const horizon = / FUTURE /.test(signs) ? horizonOf(said, today) : today;
        const isRange = signs.includes(`@${index}-`);
        const isCompleted = dates
            .slice(index + 1)
            .some(later => (isYearly(said) ? later.year : (later.month ?? later.span)));
        const period =
            next && isCompleted && !isRange
                ? resolveBefore(said, next, new RegExp(`@${index} (AND |OR )?@`).test(signs), horizon)
                : resolve(said, next && isRange ? next.last : horizon);
        if (!period || (next && isRange && period.first > next.last)) {
            return undefined;
        }
        periods[index] = next && isRange ? {first: period.first, last: next.last} : period;
    }

    const widen = (change: (period: Period) => Period) => (match: string) => {
        const index = Number(/\d+/.exec(match));
        periods[index] = change(periods[index]!);
        return `@${index}`;
    };
    signs = signs
        .replace(/-@\d+/g, '')
        .replace(
            /SINCE (TO )?@\d+( SOFAR)?|@\d+ SOFAR/g,
            widen(period => untilToday(period, today)),
        )
        .replace(
            /UNTIL @\d+/g,
            widen(period => (period.last >= today && isWholeMonths(period) ? period : fromItsStart(period))),
        );
    return {signs: signs.trim(), periods};
}
