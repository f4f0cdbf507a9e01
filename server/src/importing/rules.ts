import {isDeepStrictEqual} from 'node:util';
import {amountOf} from '../../../domain/amounts';
import type {Month, StatementLine} from '../../../domain/entities';
import {formatMoney} from '../../../domain/format';
import {grossAgrees, netOf} from '../../../domain/statement';
import {bareNumber, entriesIn, groupBy, type Entry} from './entries';
import type {RecordOf} from './records';
import {problemAt, type Problem} from './report';

export function grossOf({gross, liters, pricePerLiter}: RecordOf<'statements'>): number {
    return gross ?? amountOf(liters, pricePerLiter);
}

export function lineOf({label, amount, kind}: Pick<Entry<'discounts'>, keyof StatementLine>): StatementLine {
    return {
        label,
        amount: kind === 'bonus' ? 0 - Math.abs(amount) : amount,
        kind: kind ?? (amount < 0 ? 'bonus' : 'discount'),
    };
}

/** The lines of each month for which one producer's entries give them. */
export function givenLines(entries: Entry[]): Map<Month, StatementLine[]> {
    const months = new Map<Month, StatementLine[]>();
    for (const [month, lines] of groupBy(entriesIn(entries, 'discounts'), line => line.month)) {
        months.set(month, lines.map(lineOf));
    }
    for (const {month, discounts} of entriesIn(entries, 'statements')) {
        if (discounts) {
            months.set(month, discounts.map(lineOf));
        }
    }
    return months;
}

function* contradictions<Item extends Entry>(
    items: Item[],
    keyOf: (item: Item) => string,
    field: string,
    subject: string,
): Generator<Problem> {
    for (const [first, ...repeats] of groupBy(items, keyOf).values()) {
        for (const repeat of repeats.filter(item => !isDeepStrictEqual({...item, index: first.index}, first))) {
            yield problemAt(repeat, field, `${subject} aparece duas vezes, com dados diferentes`, first);
        }
    }
}

function* lineProblems(entries: Entry[]): Generator<Problem> {
    const message = 'um desconto precisa ser positivo';
    const isNegative = (line: StatementLine): boolean => line.amount < 0 && line.kind !== 'bonus';
    const lines = entriesIn(entries, 'discounts');
    yield* lines.filter(line => isNegative(lineOf(line))).map(line => problemAt(line, 'amount', message));
    for (const statement of entriesIn(entries, 'statements')) {
        const apart = statement.discounts && lines.find(line => line.month === statement.month);
        if (apart) {
            yield problemAt(statement, 'discounts', 'os descontos deste mês vieram também em lista própria', apart);
        } else if (statement.discounts?.map(lineOf).some(isNegative)) {
            yield problemAt(statement, 'discounts', message);
        }
    }
}

function* arithmeticProblems(statement: Entry<'statements'>, lines?: StatementLine[]): Generator<Problem> {
    const {liters, pricePerLiter, priceDecimals, net} = statement;
    const gross = grossOf(statement);
    if (!grossAgrees(gross, liters, pricePerLiter, priceDecimals ?? undefined)) {
        const product = formatMoney(amountOf(liters, pricePerLiter));
        yield problemAt(
            statement,
            'gross',
            `o bruto informado é ${formatMoney(gross)}, mas litros x preço dá ${product}`,
        );
    } else if (lines && typeof net === 'number' && net !== netOf(gross, lines)) {
        const figures = `${formatMoney(net)}, mas o bruto menos os descontos dá ${formatMoney(netOf(gross, lines))}`;
        const hint = lines.length === 0 ? '; se há descontos neste mês, importe-os junto' : '';
        yield problemAt(statement, 'net', `o líquido informado é ${figures}${hint}`);
    }
}

/** Two deliveries with one key, which their times do not set apart. */
export function clashAt(index: number, earlier: number): Problem {
    const message =
        'coleta repetida, com o mesmo produtor, data, turno e tanque; se são duas, informe a hora de cada uma';
    return problemAt({list: 'deliveries', index}, 'time', message, {list: 'deliveries', index: earlier});
}

/** What is wrong among one producer's entries. Without `storedLines`, a net is checked only against given lines. */
export function* problemsAmong(entries: Entry[], storedLines?: (month: Month) => StatementLine[]): Generator<Problem> {
    for (const {clashes} of entriesIn(entries, 'deliveries')) {
        yield* clashes.map(([index, earlier]) => clashAt(index, earlier));
    }
    const statements = entriesIn(entries, 'statements');
    yield* contradictions(entriesIn(entries, 'producers'), ({taxId}) => taxId, 'taxId', 'o produtor');
    yield* contradictions(statements, ({month}) => month, 'month', 'o pagamento deste mês');
    yield* contradictions(entriesIn(entries, 'purchases'), ({number}) => bareNumber(number), 'number', 'a compra');
    yield* lineProblems(entries);
    const lines = givenLines(entries);
    for (const statement of statements) {
        yield* arithmeticProblems(statement, lines.get(statement.month) ?? storedLines?.(statement.month));
    }
}
