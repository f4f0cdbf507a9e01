import {sum} from '../../../../domain/amounts';
import {monthOf} from '../../../../domain/calendar';
import type {Month, MonthRecords, PaymentStatement} from '../../../../domain/entities';
import {estimateMonth} from '../../../../domain/estimate';
import {formatMoney, formatPrice} from '../../../../domain/format';
import {linesTotal, splitLines} from '../../../../domain/statement';
import {holds, isOneMonth, isWholeMonths, monthsTouched, type Period} from '../period';
import {isCalled} from '../reading/names';
import type {Finding, Inquiry, Tool} from './tool';

/** What the Payment screen shows for a month: the closed statement, or else the estimate. */
interface Sheet extends Omit<PaymentStatement, 'id' | 'producerId' | 'pdfPath'> {
    priceMonth: Month;
}

function sheetOf(records: MonthRecords, {books, say, subject}: Inquiry): Sheet | undefined {
    const {month, statement, pickups, purchases} = records;
    if (statement?.closed) {
        return {...statement, priceMonth: month};
    }
    const estimate = estimateMonth(records, books.closedPrices);
    const isTodaysPrice = subject === 'price' && month === monthOf(books.today);
    if (!estimate || !(statement || pickups.length + purchases.length > 0 || isTodaysPrice)) {
        return undefined;
    }
    const store = {label: say.storeLine, amount: estimate.storePurchases, kind: 'store' as const};
    const discounts = store.amount ? [...estimate.discounts, store] : estimate.discounts;
    return {...estimate, month, discounts, closed: false, paymentDate: statement?.paymentDate ?? null};
}

/** Days have no statement of their own: "on the 15th" means the statement that was paid then. */
function sheetsIn(period: Period, inquiry: Inquiry): Sheet[] {
    const {books, subject} = inquiry;
    const months =
        isWholeMonths(period) || subject === 'price'
            ? books.monthsIn(period)
            : books.months.filter(({statement}) => statement?.paymentDate && holds(period, statement.paymentDate));
    return months.flatMap(records => sheetOf(records, inquiry) ?? []);
}

type Reader = (sheet: Sheet, inquiry: Inquiry) => Finding | undefined;

/** Makes a tool from what is said of one month. An estimate is never added to closed months. */
function monthly(read: Reader): Tool {
    return (period, inquiry) => {
        const {say, subject} = inquiry;
        const findings = sheetsIn(period, inquiry).flatMap(sheet => {
            const finding = read(sheet, inquiry);
            return finding ? {...finding, month: say.month(sheet.month), provisional: !sheet.closed} : [];
        });
        const closed = findings.filter(finding => !finding.provisional);
        if (findings.length === 0 || isOneMonth(period)) {
            return findings[0];
        }
        if (monthsTouched(period).length === 1 || !closed[0]?.figure?.adds) {
            return {text: findings.map(({month, text}) => say.forMonth(month, text)).join('; ')};
        }
        const total = sum(closed.map(finding => finding.figure!.value));
        const details = closed.map(({month, figure}) => `${formatMoney(figure!.value)} ${say.inMonth(month)}`);
        const open = findings.filter(finding => finding.provisional).map(finding => finding.month);
        const note = open.length > 0 ? `. ${say.leftOpen(say.list(open))}` : '';
        return money(say.addedUp(say.topic(subject, inquiry), formatMoney(total)) + say.details(details) + note, total);
    };
}

export function money(text: string, value: number): Finding {
    return {text, figure: {value, format: formatMoney, adds: true}};
}

function paidOn({paymentDate}: Sheet, {books, say}: Inquiry): string | undefined {
    return paymentDate ? (paymentDate > books.today ? say.willBePaid : say.wasPaid)(paymentDate) : undefined;
}

export const price = monthly(({closed, pricePerLiter, priceMonth}, {say}) => ({
    text: closed
        ? say.price(formatPrice(pricePerLiter))
        : say.lastPrice(formatPrice(pricePerLiter), say.month(priceMonth)),
    figure: closed ? {value: pricePerLiter, format: formatPrice, adds: false} : undefined,
}));

export const gross = monthly((sheet, {say}) =>
    money((sheet.closed ? say.gross : say.estimatedGross)(formatMoney(sheet.gross)), sheet.gross),
);

export const net = monthly((sheet, inquiry) => {
    const text = (sheet.closed ? inquiry.say.net : inquiry.say.estimatedNet)(formatMoney(sheet.net));
    return money([text, paidOn(sheet, inquiry)].filter(Boolean).join('; '), sheet.net);
});

export const paymentDate = monthly((sheet, inquiry) => {
    const text = paidOn(sheet, inquiry);
    return text ? {text: sheet.closed ? `${text}; ${inquiry.say.net(formatMoney(sheet.net))}` : text} : undefined;
});

export const lines = monthly((sheet, {say, subject, names, storeOnly, statistic, per}) => {
    const isBonus = subject === 'bonuses';
    const wanted = splitLines(sheet.discounts)
        [isBonus ? 'bonuses' : 'deductions'].filter(
            line => !storeOnly || line.kind === 'store' || isCalled(line.label, ['loja']),
        )
        .filter(line => !names || names.some(name => isCalled(line.label, name)))
        .map(line => ({...line, amount: isBonus ? -line.amount : line.amount}));
    if (wanted.length === 0) {
        return names || storeOnly || isBonus ? undefined : {...money(say.noDiscounts, 0), none: true};
    }
    if (statistic && per !== 'month') {
        wanted.sort((a, b) => (statistic === 'lowest' ? a.amount - b.amount : b.amount - a.amount));
    }
    const total = linesTotal(wanted);
    const details = wanted.map(line => (wanted.length > 1 ? `${line.label}, ${formatMoney(line.amount)}` : line.label));
    const text = (isBonus ? say.bonuses : say.discounts)(formatMoney(total), Boolean(names ?? storeOnly));
    return money(text + say.details(details) + (sheet.closed ? '' : `. ${say.stillOpen}`), total);
});

export const statement = monthly((sheet, inquiry) => {
    const {say} = inquiry;
    const {deductions, bonuses} = splitLines(sheet.discounts);
    const text = say.statement(sheet.closed, {
        liters: say.liters(sheet.liters),
        price: formatPrice(sheet.pricePerLiter),
        gross: formatMoney(sheet.gross),
        bonuses: bonuses.length > 0 ? formatMoney(-linesTotal(bonuses)) : '',
        discounts: formatMoney(linesTotal(deductions)),
        net: formatMoney(sheet.net),
    });
    return {text: [text, paidOn(sheet, inquiry)].filter(Boolean).join('; ')};
});
