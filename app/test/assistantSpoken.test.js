import {spoken} from '../src/locales/spoken';

test.each([
    ['R$ 7.350,00.', '7350 reais.', '7350 reais.'],
    ['R$ 1.200.000,14', '1200000 reais e 14 centavos', '1200000 reais and 14 centavos'],
    ['R$ 1,01', '1 real e 1 centavo', '1 real and 1 centavo'],
    ['R$ 0,10', '10 centavos', '10 centavos'],
    ['R$ 0,00', '0 reais', '0 reais'],
    [': -R$ 12,50', ': menos 12 reais e 50 centavos', ': minus 12 reais and 50 centavos'],
    ['R$ 2,045', '2 vírgula 0 4 5 reais', '2 point 0 4 5 reais'],
    ['3.000 L; 1.234,5 L', '3000 litros; 1234 vírgula 5 litros', '3000 liters; 1234 point 5 liters'],
    ['8,0 °C, 3,1 °C', '8 graus, 3 vírgula 1 graus', '8 degrees, 3 point 1 degrees'],
    ['(1 sc) 5 KG, 2 lâmpadas', '(1 saco) 5 quilos, 2 lâmpadas', '(1 bag) 5 kilos, 2 lâmpadas'],
    ['01/12/2026', '1 de dezembro de 2026', 'December 1, 2026'],
])('%s is said in words', (written, portuguese, english) => {
    expect([spoken(written, 'pt'), spoken(written, 'en')]).toEqual([portuguese, english]);
});
