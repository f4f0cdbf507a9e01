import {monthOf, yearOf} from '../../../../domain/calendar';
import type {IsoDate} from '../../../../domain/entities';
import {currentLike, holds, isOneMonth, monthPeriod, periodBefore, yearPeriod, type Period} from '../period';
import type {Declined, Request, Subject} from '../request';
import {Clues} from './clues';
import type {Names} from './names';
import {readSubject} from './subjects';

export interface Setting {
    today: IsoDate;
    names: Names;
    /** The question says "I", "my" or the like. */
    firstPerson: boolean;
}

const OF_PICKUPS: Subject[] = ['liters', 'pickups', 'missedDays', 'temperature', 'warmDays'];
const ONCE_A_MONTH: Subject[] = ['price', 'gross', 'net', 'discounts', 'bonuses'];
const LESS_IS_BETTER: Subject[] = ['temperature', 'warmDays', 'missedDays', 'discounts', 'purchases'];
const NOT_ONE_FIGURE: Subject[] = ['paymentDate', 'statement', 'overview'];

function readShift(clues: Clues, request: Request): void {
    const shifts = (['morning', 'afternoon'] as const).filter(shift => clues.take(shift.toUpperCase()));
    const byShift = clues.take('SHIFT') || shifts.length > 1;
    if (shifts.length === 1) {
        request.shift = shifts[0];
    } else if (byShift) {
        request.per = 'shift';
        clues.take('MORE LESS COMPARE THAN BETWEEN ABOVE');
    }
}

function readThreshold(clues: Clues, request: Request): void {
    const [side, value] = clues.takeAll(/(?:ABOVE|BELOW)=\S+/)[0]?.split('=') ?? [];
    clues.take(side ?? '');
    // "Did I deliver over 200 liters yesterday?" is answered by the liters themselves.
    if (side && (request.subject === 'warmDays' || clues.take('DAY DAYS TIMES') || clues.said('WHEN'))) {
        request.threshold = {side: side === 'ABOVE' ? 'above' : 'below', value: Number(value)};
    }
}

function readComparison(clues: Clues, request: Request, today: IsoDate): void {
    const [period, other] = request.periods;
    const ranks = clues.said('DAY') && !clues.said('OR');
    if (!clues.take('COMPARE THAN FELL') && !(other && !ranks && clues.said('MORE LESS ABOVE BELOW'))) {
        return;
    }
    clues.take(`BETWEEN MONTH ABOVE BELOW ${ranks ? '' : 'MORE LESS DAY'}`);
    request.compare = true;
    if (!period && !OF_PICKUPS.includes(request.subject) && request.subject !== 'purchases') {
        request.pick = {from: 'end', count: 2};
    } else if (!other) {
        const given = period ?? monthPeriod(monthOf(today));
        const current = clues.said('THAN') && !holds(given, today) && currentLike(given, today);
        request.periods = current ? [given, current] : [periodBefore(given), given];
    }
}

/** Takes only what the subject's tool can honour, so that anything else leaves the question unread. */
function readStatistic(clues: Clues, request: Request): void {
    const {subject, periods} = request;
    const inOneMonth = periods.length > 0 && periods.every(isOneMonth);
    const byMonth = clues.take('PERMONTH MONTH') || (clues.said('WHICH AVERAGE') && clues.take('MONTHS'));
    const isMonthly = ONCE_A_MONTH.includes(subject);
    if (byMonth || isMonthly || ['liters', 'temperature', 'purchases', 'invoices'].includes(subject)) {
        const isReversed = clues.said('JUDGED') && LESS_IS_BETTER.includes(subject);
        const [MORE, LESS] = isReversed ? (['lowest', 'highest'] as const) : (['highest', 'lowest'] as const);
        request.statistic = clues.choose({AVERAGE: 'average', MORE, LESS});
    }
    if ((byMonth || (isMonthly && request.statistic)) && !inOneMonth) {
        request.per = 'month';
    } else if (subject === 'liters' || subject === 'temperature') {
        const ranksPickups = request.statistic !== 'average' && clues.said('PICKUP') && !clues.said('DAY');
        request.per ??= clues.choose({PERDAY: 'day', PERPICKUP: 'pickup'});
        request.per ??= request.statistic && ranksPickups ? 'pickup' : undefined;
    }
    // A month's liters are no answer to "on which day?".
    const tellsTheDay = clues.said('WHEN') && (subject !== 'liters' || periods.length === 0);
    if (!isMonthly && (tellsTheDay || clues.said('MORE LESS AVERAGE LAST O1'))) {
        clues.take('DAY');
    }
}

function readPick(clues: Clues, request: Request): void {
    const {subject, periods, statistic, threshold} = request;
    const [sign, count] = clues.takeAll(/\b(?:LASTS?|FIRSTS|O1)\b(?: [1-9]\d?(?= |$))?/)[0]?.split(' ') ?? [];
    if (sign && !count && clues.said('PICKUP') && periods.some(({first, last}) => first === last)) {
        request.shift ??= sign.startsWith('LAST') ? 'afternoon' : 'morning';
    } else if (sign) {
        request.pick = {
            from: sign.startsWith('LAST') ? 'end' : 'start',
            count: Number(count ?? (sign.endsWith('S') ? 3 : 1)),
        };
    } else if (
        clues.said('WHEN') &&
        periods.length === 0 &&
        !statistic &&
        !threshold &&
        ['liters', 'purchases'].includes(subject)
    ) {
        request.pick = {from: 'end', count: 1};
    }
}

/** Reads the signs of one question, whose periods are already known. */
export function readIntent(
    signs: string[],
    periods: Period[],
    {today, names, firstPerson}: Setting,
): Request | Declined {
    const clues = new Clues(signs);
    const topic = readSubject(clues, periods, names);
    if (typeof topic === 'string') {
        return topic;
    }
    const request: Request = {...topic, periods};
    const isOfPickups = OF_PICKUPS.includes(request.subject);
    const isPaidByIt =
        clues.said('PAY WHEN INVOICE DISCOUNT BONUS STORE PRICE PERLITER STATEMENT FUTURE TEMPERATURE') ||
        request.names;
    if (clues.said('COOPERATIVE') && !firstPerson && !isPaidByIt) {
        return 'otherPeople';
    }

    if (clues.take('NEXT ESTIMATE') || clues.said('FUTURE ESTIMATE')) {
        request.outlook = 'future';
        clues.take('END');
    } else {
        request.outlook = clues.choose({EVER: 'ever', 'SOFAR NOW': 'soFar'});
    }
    if (isOfPickups) {
        readShift(clues, request);
        readThreshold(clues, request);
    }
    if (!NOT_ONE_FIGURE.includes(request.subject)) {
        readComparison(clues, request, today);
        readStatistic(clues, request);
    }
    readPick(clues, request);
    if (request.subject === 'income' && periods.length === 0) {
        request.periods = [yearPeriod(yearOf(today) - Number(clues.said('TAXRETURN LAST')))];
        request.pick = undefined;
    }

    if (periods.length > 0 || request.pick) {
        clues.take('SOMETIME');
    }
    if (!clues.allRead || (request.pick && (request.statistic || (request.compare && periods.length > 0)))) {
        return 'unread';
    }
    const isOver = periods.length > 0 && periods.every(period => period.last < today || period.first > today);
    const asksForATrend = request.compare && periods.length < 2 && !clues.said('THAN');
    const isAhead = request.outlook === 'future' || periods.some(period => period.first > today);
    return isAhead && (asksForATrend || (isOfPickups && !isOver)) ? 'hypothetical' : request;
}
