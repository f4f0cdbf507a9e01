import {describe, expect, test} from 'vitest';
import {asTyped, parseDecimal} from '../decimal';
import {formatNumber} from '../format';
import {checkDraft, checkFields, CUSTOMER_RULES, LINE_RULES, PRODUCT_RULES} from '../issuance';

describe('a typed number', () => {
    test.each([
        ['2,5', 2.5],
        ['2.5', 2.5],
        [',5', 0.5],
        ['12,', 12],
        [' 007 ', 7],
        ['1,234', 1.234],
        ['0.125', 0.125],
        ['1.234,50', 1234.5],
        ['R$ 1.234,50', 1234.5],
        ['1.234.567', 1234567],
        ['1234.567', 1234.567],
        ['-3', -3],
        ['1.234', 'ambiguous'],
        ['120.000', 'ambiguous'],
    ])('%s is %s', (typed, value) => expect(parseDecimal(typed)).toBe(value));

    test.each(['', ',', '.', 'dois', '1,2,3', '1,234.50', '12.34,5', '1e3', '0x10', '1 2'])('"%s" is none', typed => {
        expect(parseDecimal(typed)).toBe('notANumber');
    });

    test('any amount reads back as it was shown', () => {
        for (let cents = 1; cents < 1e11; cents = cents * 3 + 7) {
            expect(parseDecimal(formatNumber(cents / 100, 2, 2))).toBe(cents / 100);
            expect([cents, cents / 1e10].map(value => parseDecimal(asTyped(value)))).toEqual([cents, cents / 1e10]);
        }
    });
});

describe('fields', () => {
    test('a customer is tidied, and blank optional fields are left out', () => {
        const typed = {name: ' Queijaria  Exemplo\n', taxId: '12.abc.345/01de-35', city: 'Vila', address: ' '};
        expect(checkFields(CUSTOMER_RULES, typed).value).toStrictEqual({
            name: 'Queijaria Exemplo',
            taxId: '12ABC34501DE35',
            city: 'Vila',
        });
    });

    test('every faulty field is named', () => {
        expect(checkFields(CUSTOMER_RULES, {name: 'a'.repeat(121), taxId: '11144477736'})).toEqual({
            value: null,
            problems: {name: 'tooLong', taxId: 'badTaxId', city: 'required'},
        });
        expect(checkFields(PRODUCT_RULES, {name: 'Queijo', code: '1', unit: 'kg', price: '0', ncm: '04'})).toEqual({
            value: null,
            problems: {price: 'notPositive', ncm: 'badNcm'},
        });
        expect(checkFields(LINE_RULES, {productId: 'p', qty: '1,00001', price: '9'.repeat(400)}).problems).toEqual({
            qty: 'tooPrecise',
            price: 'tooLarge',
        });
    });
});

describe('a draft', () => {
    const line = (qty, price) => ({productId: 'p', qty, price});

    test('totals its lines exactly, each rounded half up', () => {
        const lines = [line('1001', '2,135'), line(1001, 2.045)];
        expect(checkDraft({customerId: 'c', lines})).toMatchObject({problem: undefined, content: {total: 4184.19}});
    });

    test.each([
        ['noCustomer', '', [line(1, 1)]],
        ['noLines', 'c', []],
        ['tooManyLines', 'c', Array(101).fill(line(1, 1))],
        ['badLine', 'c', [line(1, 1), line(0, 1)]],
        ['badLine', 'c', [line(1, -1)]],
        ['totalTooSmall', 'c', [line(0.001, 0.01)]],
        ['totalTooLarge', 'c', [line(1e7, 1e7)]],
    ])('is refused as %s', (problem, customerId, lines) => {
        expect(checkDraft({customerId, lines}).problem).toBe(problem);
    });
});
