import {isOneMonth, isWholeMonths, isYear, type Period} from '../period';
import type {Declined, Request} from '../request';
import type {Clues} from './clues';
import {isGrade, type Names} from './names';

type Topic = Omit<Request, 'periods'>;

/** Recognises one family of questions, and takes the signs that such a question ordinarily carries. */
type Reader = (clues: Clues, periods: Period[], names: Names) => Topic | Declined | undefined;

const OF_A_STATEMENT = 'PAYMENT PAY STATEMENT CLOSED ESTIMATE SELL';
const OF_A_PURCHASE = 'BUY SPEND STORE ITEM UNIT PAY WHEN';
const INVOICE_STATUSES = ['cancelled', 'rejected', 'pending', 'authorised'] as const;

const named: Reader = (clues, periods, known) => {
    const runs = clues.takeAll(/#\S+( #\S+)*/g);
    if (runs.length === 0) {
        return undefined;
    }
    const names = runs.map(run => run.replace(/[#?]/g, '').split(' '));
    const kinds = new Set(names.map(name => known.kindOf(name)).filter(Boolean));
    const isAboutMoney = clues.said('BUY SPEND DISCOUNT BONUS UNIT');
    if (kinds.size > 1 || (runs.some(run => run.includes('?')) && (!isAboutMoney || runs.length > 1))) {
        return 'unread';
    }
    if (names.some(isGrade) && !isAboutMoney && !clues.said('PAYMENT PAY MONEY')) {
        return 'notKept';
    }
    // "What is Funrural?" asks for no figure.
    if (!isAboutMoney && periods.length === 0 && !clues.said('HOWMUCH HOWMANY MONEY PRICE PAY LAST')) {
        return 'unread';
    }
    if (kinds.has('item') || (kinds.size === 0 && clues.said('BUY SPEND UNIT'))) {
        clues.take(`${OF_A_PURCHASE} DISCOUNT DELIVER PRICE PERLITER ${clues.said('MILK') ? '' : 'LITERS'}`);
        return {subject: 'purchases', names};
    }
    clues.take(`${OF_A_STATEMENT} DISCOUNT SPEND BUY DELIVER PRICE WHEN`);
    return {subject: clues.take('BONUS') || kinds.has('bonus') ? 'bonuses' : 'discounts', names};
};

const invoices: Reader = clues => {
    if (!clues.take('INVOICE')) {
        return undefined;
    }
    const statuses = INVOICE_STATUSES.filter(status => clues.take(status.toUpperCase()));
    const invoice = {
        number: clues.takeAll(/N=\d+/)[0]?.slice(2),
        kind: clues.choose({'STORE BUY': 'store', MILK: 'milk'}),
        direction: clues.choose({ISSUED: 'issued'}),
        status: statuses.length === 1 ? statuses[0] : undefined,
    };
    clues.take(`WHEN PAYMENT SELL DELIVER ${invoice.kind === 'milk' ? 'LITERS' : ''}`);
    // With a number, "is it cancelled?" asks for the status rather than narrowing by it.
    return {subject: 'invoices', invoice: invoice.number ? {number: invoice.number} : invoice};
};

const income: Reader = (clues, periods) => {
    if (!clues.said('INCOME') || clues.said('LITERS PERMONTH MONTH') || !periods.every(isYear)) {
        return undefined;
    }
    if (clues.said('TAXRETURN') && clues.said('PAY SPEND')) {
        return 'notKept';
    }
    clues.take('INCOME TAXRETURN GROSS NET DISCOUNT PAYMENT STATEMENT SELL DELIVER');
    return {subject: 'income'};
};

const temperature: Reader = clues => {
    const hasLimit = clues.said('LIMIT ABOVE BELOW');
    // "Is it cold today?" is about the weather.
    const isOfTheMilk = clues.said('WARM COLD')
        ? clues.said('TANK MILK PICKUP DELIVER DAY DAYS TIMES')
        : clues.said('TANK MILK') && hasLimit && !clues.said('LITERS DELIVER PRICE');
    if (!clues.take('TEMPERATURE') && !isOfTheMilk) {
        return undefined;
    }
    const isCount = hasLimit || (clues.said('WARM') && !clues.said('MORE LESS AVERAGE'));
    clues.take(
        `WARM COLD TANK PICKUP DELIVER WHEN CLOCK LIMIT ${isCount ? 'ABOVE DAY DAYS' : ''} ${clues.said('MILK') ? 'LITERS' : ''}`,
    );
    return {subject: isCount ? 'warmDays' : 'temperature'};
};

const statementFigure: Reader = clues => {
    const figures = ['PRICE PERLITER', 'GROSS', 'NET', 'DISCOUNT', 'BONUS'].filter(signs => clues.said(signs));
    if (figures.length === 0 || (clues.said('BUY SPEND STORE ITEM') && !clues.said('DISCOUNT'))) {
        return undefined;
    }
    clues.take(`${OF_A_STATEMENT} INCOME DELIVER`);
    if (figures.length > 1 || (clues.said('LITERS') && clues.said('HOWMANY'))) {
        clues.take(`${figures.join(' ')} LITERS`);
        return {subject: 'statement'};
    }
    const subject = clues.choose({
        'PRICE PERLITER': 'price',
        GROSS: 'gross',
        NET: 'net',
        DISCOUNT: 'discounts',
        BONUS: 'bonuses',
    })!;
    clues.take(subject === 'discounts' || subject === 'bonuses' ? 'SPEND ITEM WHY' : 'LITERS WHEN');
    return {subject, storeOnly: subject === 'discounts' && clues.take('STORE BUY')};
};

const purchases: Reader = clues => {
    if (!clues.said('BUY SPEND STORE')) {
        return undefined;
    }
    if (clues.said('MILK') && !clues.said('PAYMENT')) {
        return 'unread';
    }
    clues.take(`${OF_A_PURCHASE} DELIVER SELL STATEMENT PAYMENT ${clues.said('BUY') ? 'PRICE' : ''}`);
    return {subject: 'purchases', per: clues.said('ITEM') || !clues.said('BUY WHEN') ? 'item' : undefined};
};

const payment: Reader = (clues, periods) => {
    const inMoney = clues.said('MONEY') && (periods.length > 0 || clues.said('MILK DELIVER SELL FUTURE WHEN'));
    const isAboutMilk = clues.said('LITERS DELIVER PICKUP');
    const isPaid = clues.said('PAYMENT PAY INCOME') && !(clues.said('LITERS') && !clues.said('MILK'));
    if (!inMoney && !isPaid && (isAboutMilk || !clues.said('STATEMENT CLOSED ESTIMATE FELL'))) {
        return undefined;
    }
    clues.take(`${OF_A_STATEMENT} INCOME FELL LITERS DELIVER PENDING`);
    const asksWhen = clues.take(clues.said('MORE LESS AVERAGE') ? 'WHEN' : 'WHEN DAY');
    if (asksWhen && !clues.said('HOWMUCH MORE LESS')) {
        return clues.said('PAYMENT PAY FELL MONEY') ? {subject: 'paymentDate'} : 'notKept';
    }
    // "O valor do leite" may be its price or its pay, and the whole statement has both.
    const mayBePrice = clues.said('MILK') && !clues.said('PAYMENT INCOME FUTURE') && periods.every(isOneMonth);
    const wantsAll = mayBePrice || (clues.said('STATEMENT CLOSED') && !clues.said('HOWMUCH MONEY'));
    return {subject: wantsAll && !clues.said('MORE LESS AVERAGE COMPARE ESTIMATE') ? 'statement' : 'net'};
};

const production: Reader = (clues, periods) => {
    const isRanking = clues.said('AVERAGE') || (clues.said('MORE LESS') && clues.said('DAY MONTH SHIFT EVER'));
    if (!clues.take('LITERS DELIVER PICKUP') && !isRanking && !(clues.said('TANK') && clues.said('HOWMUCH'))) {
        return undefined;
    }
    if (clues.said('TANK') && clues.said('NOW')) {
        return 'notKept';
    }
    clues.take('TANK SELL INCOME WHEN');
    // The liters of "the last statement" are not those of the last pickup.
    if (clues.take('STATEMENT CLOSED PAYMENT PAY') && periods.length === 0) {
        return {subject: 'statement'};
    }
    const asksLiters = clues.said('HOWMANY') && clues.said('LITERS') && !clues.said('DAYS TIMES MILK');
    if (clues.said('DAY DAYS TIMES WHEN') && !asksLiters && clues.take('NOT')) {
        clues.take('DAY DAYS');
        return {subject: 'missedDays'};
    }
    const countsDays =
        clues.said('DAYS TIMES') || (clues.said('DAY') && clues.said('HOWMANY') && !clues.said('LITERS'));
    const countsPickups = clues.said('PICKUP') && clues.said('HOWMANY NUMBER') && !clues.said('LITERS');
    if (!clues.said('ABOVE BELOW MORE LESS AVERAGE') && (clues.take('CLOCK') || countsDays || countsPickups)) {
        clues.take(clues.said('LASTS LAST THIS') ? '' : 'DAY DAYS');
        return {subject: 'pickups'};
    }
    return {subject: 'liters'};
};

/** "Quanto deu ontem?" names no subject. Of days it can only be liters; of a month it may be money, so both are given. */
const unsaid: Reader = (clues, periods) => {
    if (clues.take('TANK')) {
        return {subject: 'temperature'};
    }
    const isDated = periods.length > 0 || clues.said('MORNING AFTERNOON');
    if (clues.said('FUTURE') && clues.said('HOWMUCH') && periods.every(isWholeMonths)) {
        clues.take('SELL');
        return {subject: 'net'};
    }
    if (!isDated || !(clues.take('SELL') || clues.said('HOWMUCH HOWMANY MILK COMPARE THAN MORE LESS'))) {
        return undefined;
    }
    const mayBeMoney =
        periods.length === 1 && !clues.said('MORNING AFTERNOON SHIFT PERDAY HOWMANY COMPARE THAN MORE LESS');
    return {subject: mayBeMoney && (isOneMonth(periods[0]!) || isYear(periods[0]!)) ? 'overview' : 'liters'};
};

const READERS = [named, invoices, income, temperature, statementFigure, purchases, payment, production, unsaid];

export function readSubject(clues: Clues, periods: Period[], names: Names): Topic | Declined {
    for (const reader of READERS) {
        const topic = reader(clues, periods, names);
        if (topic) {
            return topic;
        }
    }
    return 'unread';
}
