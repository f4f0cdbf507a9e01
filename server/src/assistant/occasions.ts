import {addMonths, daysOf, monthOf} from '../../../domain/calendar';
import type {MonthRecords} from '../../../domain/entities';
import {dayPeriod, holds, monthPeriod, type Period} from './period';
import type {Request, Subject} from './request';
import {lookUp} from './tools';
import type {Inquiry} from './tools/tool';

const MONTHLY: Subject[] = ['price', 'gross', 'net', 'discounts', 'bonuses', 'paymentDate', 'statement'];
const THE_LAST = {from: 'end', count: 1} as const;

function isPaid({statement}: MonthRecords, {books}: Inquiry): boolean {
    return Boolean(statement?.closed) && (statement?.paymentDate ?? books.today) <= books.today;
}

async function firstFound(
    candidates: Period[],
    {from, count}: NonNullable<Request['pick']>,
    inquiry: Inquiry,
): Promise<Period[]> {
    const found: Period[] = [];
    for (const period of from === 'end' ? candidates.reverse() : candidates) {
        const finding = await lookUp(period, inquiry);
        if (finding && !finding.none && !finding.provisional && found.push(period) === count) {
            break;
        }
    }
    return found;
}

/** The last or first days, or closed months, on which there is something to tell. */
function picked(pick: NonNullable<Request['pick']>, inquiry: Inquiry): Promise<Period[]> {
    const {books, subject, periods} = inquiry;
    const mustBePaid = subject === 'net' || subject === 'paymentDate';
    const candidates = books.months
        .filter(records => !mustBePaid || isPaid(records, inquiry))
        .flatMap(({month}) =>
            MONTHLY.includes(subject) ? monthPeriod(month) : daysOf(month).map(date => dayPeriod(date)),
        )
        .filter(({first}) => periods.length === 0 || periods.some(period => holds(period, first)));
    return firstFound(candidates, pick, inquiry);
}

/** What a question means when it names no period at all. */
async function implied(inquiry: Inquiry): Promise<Period[]> {
    const {books, subject, outlook, statistic, per, invoice} = inquiry;
    const current = monthOf(books.today);
    const months = books.months.map(({month}) => monthPeriod(month));
    const unpaid = books.months
        .filter(
            records =>
                !isPaid(records, inquiry) && (records.statement?.closed || records.month >= addMonths(current, -1)),
        )
        .map(({month}) => monthPeriod(month));

    if (invoice?.number) {
        return firstFound(months, {from: 'end', count: months.length}, inquiry);
    }
    if (outlook === 'ever' || per === 'month' || (invoice && (invoice.status ?? statistic))) {
        return [monthPeriod(books.months[0]?.month ?? current, months.length || 1)];
    }
    if (MONTHLY.includes(subject) && (outlook === 'future' || subject === 'paymentDate')) {
        const findings = await Promise.all(unpaid.map(period => lookUp(period, inquiry)));
        const due = unpaid.filter((_, index) => findings[index]);
        return due.length > 0 || outlook === 'future' ? due : picked(THE_LAST, inquiry);
    }
    if (subject === 'purchases') {
        return firstFound(months, THE_LAST, inquiry);
    }
    const wantsTheLast = MONTHLY.includes(subject)
        ? outlook !== 'soFar'
        : invoice || (subject === 'temperature' && !statistic);
    return wantsTheLast ? picked(THE_LAST, inquiry) : [monthPeriod(current)];
}

/** The periods that the answer is about. None means that there is no such record. */
export async function occasionsOf(inquiry: Inquiry): Promise<Period[]> {
    if (inquiry.pick) {
        return picked(inquiry.pick, inquiry);
    }
    return inquiry.periods.length > 0 ? inquiry.periods : implied(inquiry);
}
