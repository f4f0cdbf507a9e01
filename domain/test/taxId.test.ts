import {expect, test} from 'vitest';
import {concealTaxId, formatTaxId, isValidTaxId, taxIdTypeOf} from '../taxId';

test.each([
    ['00458712302', '004.587.123-02', 'CPF'],
    ['11222333000181', '11.222.333/0001-81', 'CNPJ'],
    ['12abc34501de35', '12.ABC.345/01DE-35', 'CNPJ'],
])('%s is %s, a valid %s, and no other check digits fit it', (bare, masked, type) => {
    expect([formatTaxId(bare), taxIdTypeOf(bare), isValidTaxId(masked)]).toEqual([masked, type, true]);
    const endings = Array.from({length: 100}, (_, digits) => bare.slice(0, -2) + String(digits).padStart(2, '0'));
    expect(endings.filter(isValidTaxId)).toEqual([bare]);
});

test.each(['', '111.111.111-11', '00.000.000/0000-00', '458712302', '004587123020', 'A0458712302'])(
    '"%s" is not valid',
    text => expect(isValidTaxId(text)).toBe(false),
);

test('a concealed number keeps only its middle', () => {
    expect(concealTaxId('00458712302')).toBe('***.587.123-**');
});
