import {subtract, sum} from './amounts';
import {monthOf, monthsOfYear} from './calendar';
import type {IncomeFigures, IncomeMonth, Invoice, IsoDate, Month, PaymentStatement} from './entities';

function isMilkInvoice(invoice: Invoice): boolean {
    return invoice.kind === 'milk' && invoice.direction === 'received' && invoice.status === 'authorised';
}

function incomeMonth(month: Month, paid: readonly PaymentStatement[], milkInvoices: readonly Invoice[]): IncomeMonth {
    const invoices = paid.flatMap(statement => milkInvoices.filter(invoice => invoice.month === statement.month));
    const gross = sum(paid.map(statement => statement.gross));
    const value = sum(paid.map(statement => statement.net));
    return {
        month,
        value,
        gross,
        deductions: subtract(gross, value),
        invoiceId: invoices[0]?.id ?? null,
        invoiceIds: invoices.map(invoice => invoice.id),
        invoices: invoices.map(({id, number, docPath}) => ({id, number, docPath})),
        statements: paid.map(statement => ({month: statement.month, paymentDate: statement.paymentDate})),
    };
}

/** What was received in a year: each closed statement in the month it was paid, or else in its own month. */
export function incomeOfYear(
    year: number,
    statements: readonly PaymentStatement[],
    invoices: readonly Invoice[],
    today: IsoDate,
): IncomeFigures {
    const received = statements.filter(({closed, paymentDate}) => closed && (paymentDate ?? today) <= today);
    const milkInvoices = invoices.filter(isMilkInvoice);
    const months = monthsOfYear(year).map(month => {
        const paid = received.filter(statement => monthOf(statement.paymentDate ?? statement.month) === month);
        return incomeMonth(month, paid, milkInvoices);
    });
    return {
        year,
        total: sum(months.map(row => row.value)),
        gross: sum(months.map(row => row.gross)),
        deductions: sum(months.map(row => row.deductions)),
        months,
    };
}
