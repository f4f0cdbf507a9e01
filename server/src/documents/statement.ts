import type {IsoDate, Month, MonthRecords, PaymentStatement, StatementLine} from '../../../domain/entities';
import {estimateMonth} from '../../../domain/estimate';
import {formatDate, formatLiters, formatMoney, formatNumber} from '../../../domain/format';
import {litersOf} from '../../../domain/production';
import {differingLiters, linesTotal, splitLines} from '../../../domain/statement';
import {dateOf, drawFigures, drawLetter, drawNote, drawResult, drawWarning, monthName, type Occasion} from './letter';
import type {Pdf} from './sheet';

/** With every decimal, so that whoever checks the multiplication arrives at the gross. */
function exactPrice(price: number): string {
    return `R$ ${formatNumber(price, 2, 10)}`;
}

function drawLines(pdf: Pdf, lines: StatementLine[]): void {
    const {bonuses, deductions} = splitLines(lines);
    if (bonuses.length > 0) {
        const rows = bonuses.map(({label, amount}) => [label, formatMoney(-amount)]);
        drawFigures(pdf, 'Bonificações (+)', rows, ['Total de bonificações', formatMoney(-linesTotal(bonuses))]);
    }
    const rows = deductions.map(({label, amount}) => [label, formatMoney(amount)]);
    drawFigures(pdf, 'Descontos (-)', rows, ['Total de descontos', formatMoney(linesTotal(deductions))]);
}

function drawClosed(pdf: Pdf, statement: PaymentStatement, records: MonthRecords, today: IsoDate): void {
    const milk = [
        ['Litros', formatLiters(statement.liters)],
        ['Preço por litro', exactPrice(statement.pricePerLiter)],
    ];
    drawFigures(pdf, 'Leite', milk, ['Valor bruto', formatMoney(statement.gross)]);
    drawLines(pdf, statement.discounts);
    drawResult(pdf, 'Valor líquido', formatMoney(statement.net));
    if (statement.paymentDate) {
        const label = statement.paymentDate > today ? 'Data prevista do pagamento' : 'Data do pagamento';
        drawNote(pdf, `${label}: ${formatDate(statement.paymentDate)}.`);
    }
    if (statement.net < 0) {
        drawNote(pdf, 'O valor líquido é negativo: neste mês os descontos foram maiores que o valor a receber.');
    }
    const delivered = differingLiters(records);
    if (delivered !== null && records.pickups.length > 0) {
        drawNote(pdf, `As coletas registradas somam ${formatLiters(delivered)}. Valem os litros deste demonstrativo.`);
    }
}

function drawOpen(pdf: Pdf, records: MonthRecords, closedPrices: Record<Month, number>): void {
    drawWarning(
        pdf,
        'PROVISÓRIO. A cooperativa ainda não fechou este mês. Os valores podem mudar e não comprovam renda.',
    );
    const liters = ['Litros entregues até agora', formatLiters(litersOf(records.pickups))];
    const estimate = estimateMonth(records, closedPrices);
    if (!estimate) {
        drawFigures(pdf, 'Leite', [liters]);
        drawLines(pdf, records.statement?.discounts ?? []);
        drawNote(pdf, 'Ainda não há preço por litro, por isso não há estimativa.');
        return;
    }
    const {priceMonth, storePurchases} = estimate;
    const priceLabel = priceMonth === records.month ? 'Preço por litro' : `Preço por litro de ${monthName(priceMonth)}`;
    const price = [priceLabel, exactPrice(estimate.pricePerLiter)];
    const store: StatementLine = {label: 'Compras na loja', amount: storePurchases, kind: 'store'};
    drawFigures(pdf, 'Leite', [liters, price], ['Valor bruto estimado', formatMoney(estimate.gross)]);
    drawLines(pdf, storePurchases === 0 ? estimate.discounts : [...estimate.discounts, store]);
    drawResult(pdf, 'Estimativa do valor líquido', formatMoney(estimate.net));
}

export function drawStatement(
    occasion: Occasion,
    statement: PaymentStatement,
    records: MonthRecords,
    closedPrices: Record<Month, number>,
): Promise<Buffer> {
    const {closed, month} = statement;
    return drawLetter(occasion, {
        title: 'Demonstrativo de pagamento',
        subject: `Leite de ${monthName(month)} (${closed ? 'mês fechado' : 'provisório'})`,
        stamps: closed ? [] : ['PROVISÓRIO'],
        body: pdf =>
            closed ? drawClosed(pdf, statement, records, dateOf(occasion)) : drawOpen(pdf, records, closedPrices),
    });
}
