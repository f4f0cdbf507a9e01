import {divide, sum} from '../../../../domain/amounts';
import type {Invoice} from '../../../../domain/entities';
import {formatMoney} from '../../../../domain/format';
import {holds, isWholeMonths} from '../period';
import {money} from './payment';
import {extremes, type Inquiry, type Tool} from './tool';

function isWanted(invoice: Invoice, {invoice: {number, kind, direction, status} = {}}: Inquiry): boolean {
    return (
        (!number || (invoice.number !== '' && Number(invoice.number) === Number(number))) &&
        (!kind || invoice.kind === kind) &&
        (!direction || invoice.direction === direction) &&
        (!status || invoice.status === status)
    );
}

/** A month holds the invoices that its screen lists; days hold those issued on them. Only authorised ones are added up. */
export const invoices: Tool = (period, inquiry) => {
    const {books, say, statistic} = inquiry;
    const listed = isWholeMonths(period)
        ? books.monthsIn(period).flatMap(records => records.invoices)
        : books.months.flatMap(records => records.invoices).filter(invoice => holds(period, invoice.issuedAt));
    const found = listed.filter(invoice => isWanted(invoice, inquiry));
    const valid = found.filter(invoice => invoice.status === 'authorised');
    const total = sum(valid.map(invoice => invoice.value));

    if (found.length <= 1) {
        return found[0] && money(say.oneInvoice(say.invoice(found[0])), total);
    }
    if (statistic && statistic !== 'average' && valid.length > 0) {
        const best = extremes(valid, invoice => invoice.value, statistic === 'lowest');
        return {text: say.extremeInvoice(statistic) + say.details(best.map(say.invoice))};
    }
    const parts = [
        say.invoices(found.length),
        valid.length > 0 && say.authorised(valid.length, formatMoney(total)),
        valid.length > 0 && statistic && say.eachOnAverage(formatMoney(divide(total, valid.length))),
    ];
    return money(parts.filter(Boolean).join(', ') + say.details(found.map(say.invoice)), total);
};
