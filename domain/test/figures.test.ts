import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {amountOf, sum} from '../amounts';
import {estimateMonth} from '../estimate';
import {formatLiters, formatMoney, formatPrice, formatTemperature} from '../format';
import {incomeOfYear} from '../income';
import {summarizeProduction} from '../production';
import {differingLiters, grossAgrees} from '../statement';
import {emptyMonth} from '../sync';

const SEEDED = {seed: 2027};
const pickup = (date, liters, tempC = null) => ({date, liters, tempC, shift: 'morning', time: null, tank: null});

describe('amounts', () => {
    test.each([
        [1001, 2.135, 2137.14],
        [1001, 2.045, 2047.05],
    ])('%d L at %d is %d, which floats misround', (liters, price, gross) => {
        expect(amountOf(liters, price)).toBe(gross);
    });

    test('liters x price agrees with whole-number arithmetic', () => {
        const agrees = (deciliters, thousandths) => {
            const centavos = (BigInt(deciliters) * BigInt(thousandths) + 50n) / 100n;
            expect(amountOf(deciliters / 10, thousandths / 1000)).toBe(Number(centavos) / 100);
        };
        fc.assert(fc.property(fc.nat(10_000_000), fc.nat(9999), agrees), {...SEEDED, numRuns: 5000});
    });

    test('a sum is exact', () => {
        const isExact = centavos => {
            expect(sum(centavos.map(each => each / 100))).toBe(centavos.reduce((a, b) => a + b, 0) / 100);
        };
        fc.assert(fc.property(fc.array(fc.integer()), isExact), SEEDED);
    });

    test.each([
        ['R$ 7.500,00', formatMoney(7500)],
        ['-R$ 1.234.567,89', formatMoney(-1234567.89)],
        ['R$ 0,00', formatMoney(-0.004)],
        ['R$ 2,50', formatPrice(2.5)],
        ['R$ 2,1358', formatPrice(2.1357500001)],
        ['1.234,5 L', formatLiters(1234.5)],
        ['8,0 °C', formatTemperature(8)],
    ])('are written as %s', (expected, written) => {
        expect(written).toBe(expected);
    });
});

test.each([
    [7515, 2, true],
    [7515.01, 2, false],
    [7499.85, 4, true],
    [7499.84, 4, false],
])('for 3,000 L at 2.50, a gross of %d with %i printed decimals stands: %s', (gross, decimals, stands) => {
    expect(grossAgrees(gross, 3000, 2.5, decimals)).toBe(stands);
});

test('only a closed statement can differ from the deliveries', () => {
    const pickups = [pickup('2026-11-02', 0.1), pickup('2026-11-04', 0.2)];
    expect(differingLiters({pickups, statement: {closed: true, liters: 0.3}})).toBeNull();
    expect(differingLiters({pickups, statement: {closed: true, liters: 1}})).toBe(0.3);
    expect(differingLiters({pickups, statement: {closed: false, liters: 1}})).toBeNull();
});

test('the daily average counts days with a pickup, and exactly 7 °C is not warm', () => {
    const pickups = [pickup('2026-11-04', 490, 7.1), pickup('2026-11-02', 300, 7), pickup('2026-11-02', 200.5)];
    expect(summarizeProduction(pickups)).toMatchObject({
        liters: 990.5,
        dailyAverage: 495.25,
        days: [
            {date: '2026-11-02', liters: 500.5, warm: false},
            {date: '2026-11-04', liters: 490, warm: true},
        ],
    });
    expect(summarizeProduction([]).dailyAverage).toBeNull();
});

describe('the estimate', () => {
    const DECEMBER = {...emptyMonth('2026-12'), pickups: [pickup('2026-12-31', 215)], purchases: [{total: 201.55}]};
    const withLine = line => ({...DECEMBER, statement: {closed: false, pricePerLiter: 3, discounts: [line]}});

    test('takes the latest earlier price, less the store purchases', () => {
        const prices = {'2026-10': 2, '2026-11': 2.5, '2027-01': 9};
        expect(estimateMonth(DECEMBER, prices)).toMatchObject({priceMonth: '2026-11', net: 335.95});
    });

    test("prefers the open statement's price, and charges the store once", () => {
        expect(estimateMonth(withLine({amount: 45, kind: 'discount'}), {'2026-11': 2.5}).net).toBe(398.45);
        expect(estimateMonth(withLine({amount: 45, kind: 'store'}), {'2026-11': 2.5}).net).toBe(600);
    });

    test('is absent with no price, and for a closed month', () => {
        expect(estimateMonth(DECEMBER, {'2027-01': 9})).toBeNull();
        expect(estimateMonth({...DECEMBER, statement: {closed: true, pricePerLiter: 3}}, {})).toBeNull();
    });
});

test("a year's income counts what was paid in it, and links only authorised milk invoices", () => {
    const statement = (month, paymentDate, net, closed = true) => ({month, paymentDate, net, gross: net + 10, closed});
    const invoice = (id, fields = {}) => ({
        id,
        month: '2025-12',
        kind: 'milk',
        direction: 'received',
        status: 'authorised',
        ...fields,
    });
    const statements = [
        statement('2025-11', '2025-12-15', 1),
        statement('2025-12', '2026-01-15', 20),
        statement('2026-01', '2026-01-31', 300),
        statement('2026-02', null, 4000),
        statement('2026-03', null, 50_000, false),
        statement('2026-04', '2026-05-16', 600_000),
    ];
    const invoices = [
        invoice('store', {kind: 'store'}),
        invoice('cancelled', {status: 'cancelled'}),
        invoice('issued', {direction: 'issued'}),
        invoice('december'),
        invoice('january', {month: '2026-01'}),
    ];
    const income = incomeOfYear(2026, statements, invoices, '2026-05-15');
    expect(income).toMatchObject({total: 4320, gross: 4350, deductions: 30});
    expect(income.months.map(month => month.value)).toEqual([320, 4000, ...Array(10).fill(0)]);
    expect(income.months[0]).toMatchObject({invoiceId: 'december', invoiceIds: ['december', 'january']});
});
