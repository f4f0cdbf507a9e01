import {yearOf} from '../../../domain/calendar';
import type {IncomeFigures, IncomeMonth} from '../../../domain/entities';
import {formatDate, formatMoney} from '../../../domain/format';
import {dateOf, drawLetter, drawNote, drawResult, type Occasion} from './letter';
import {type Column, drawTable} from './table';

const COLUMNS: Column[] = [
    {title: 'Mês', share: 46},
    {title: 'Referente a', share: 166},
    {title: 'Notas fiscais', share: 78},
    {title: 'Bruto', share: 80, figure: true},
    {title: 'Deduções', share: 77, figure: true},
    {title: 'Líquido', share: 80, figure: true},
];

function rowOf({month, statements, invoices, gross, deductions, value}: IncomeMonth): string[] {
    if (statements.length === 0) {
        return [formatDate(month), 'Sem pagamento registrado', '', '–', '–', '–'];
    }
    const origins = statements.map(({month: milkMonth, paymentDate}) => {
        return `Leite de ${formatDate(milkMonth)}${paymentDate ? `, pago em ${formatDate(paymentDate)}` : ' *'}`;
    });
    const numbers = invoices.map(invoice => invoice.number).join(', ') || 'Não informada';
    return [formatDate(month), origins.join('\n'), numbers, ...[gross, deductions, value].map(formatMoney)];
}

function notesOn({months}: IncomeFigures): string[] {
    const statements = months.flatMap(month => month.statements);
    return [
        statements.some(({paymentDate}) => paymentDate) &&
            'Os valores com data de pagamento estão no mês em que foram pagos.',
        statements.some(({paymentDate}) => !paymentDate) &&
            '* A cooperativa não informou a data do pagamento: o valor está no próprio mês do leite.',
        'Deduções são os descontos menos as bonificações, de modo que líquido = bruto - deduções.',
        'Meses ainda não fechados e pagamentos com data futura não entram neste informe.',
    ].filter(note => note !== false);
}

export function drawIncome(occasion: Occasion, income: IncomeFigures): Promise<Buffer> {
    const today = dateOf(occasion);
    const extent = income.year < yearOf(today) ? '' : ` (parcial, até ${formatDate(today)})`;
    return drawLetter(occasion, {
        title: 'Informe de rendimentos',
        subject: `Venda de leite no ano-calendário de ${income.year}${extent}`,
        body(pdf) {
            const total = ['Total', '', '', ...[income.gross, income.deductions, income.total].map(formatMoney)];
            drawTable(pdf, {columns: COLUMNS, rows: income.months.map(rowOf), total, size: 9});
            drawResult(pdf, `Total líquido recebido em ${income.year}`, formatMoney(income.total));
            notesOn(income).forEach(note => drawNote(pdf, note));
        },
    });
}
