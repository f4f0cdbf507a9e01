import {fullDate} from './dates';
import type {Language} from './language';

type Noun = [one: string, many: string];

const WORDS: Record<Language, {point: string; and: string; minus: string; units: Record<string, Noun>}> = {
    pt: {
        point: 'vírgula',
        and: 'e',
        minus: 'menos',
        units: {
            '°C': ['grau', 'graus'],
            L: ['litro', 'litros'],
            KG: ['quilo', 'quilos'],
            SC: ['saco', 'sacos'],
            UN: ['unidade', 'unidades'],
        },
    },
    en: {
        point: 'point',
        and: 'and',
        minus: 'minus',
        units: {
            '°C': ['degree', 'degrees'],
            L: ['liter', 'liters'],
            KG: ['kilo', 'kilos'],
            SC: ['bag', 'bags'],
            UN: ['unit', 'units'],
        },
    },
};

function counted(digits: string, [one, many]: Noun): string {
    return `${digits} ${digits === '1' ? one : many}`;
}

/**
 * An answer as it should be said. Left alone, a voice may spell "R$" as "R dollar", an English one reads "3.000" as
 * three, and either may take 01/12 for the twelfth of January.
 */
export function spoken(text: string, language: Language): string {
    const {point, and, minus, units} = WORDS[language];
    const money = (_: string, whole: string, fraction: string): string => {
        if (fraction.length > 2) {
            return `${whole},${fraction} reais`;
        }
        const reais = counted(whole, ['real', 'reais']);
        const centavos = counted(String(Number(fraction)), ['centavo', 'centavos']);
        return fraction === '00' ? reais : whole === '0' ? centavos : `${reais} ${and} ${centavos}`;
    };
    return text
        .replace(/(\d\d)\/(\d\d)\/(\d{4})/g, (_, day, month, year) => fullDate(`${year}-${month}-${day}`, language))
        .replace(/(\d)\.(?=\d{3}\b)/g, '$1')
        .replace(/ -(?=R\$|\d)/g, ` ${minus} `)
        .replace(/R\$ (\d+),(\d+)/g, money)
        .replace(/,0(?= °C)/g, '')
        .replace(/(\d+(?:,\d+)?) (°C|L|kg|sc|un)(?=[\s.,;)]|$)/gi, (_, digits, unit) =>
            counted(digits, units[unit.toUpperCase()]!),
        )
        .replace(/(\d),(\d+)/g, (_, last, fraction: string) => `${last} ${point} ${fraction.split('').join(' ')}`)
        .replace(/nº /g, 'número ');
}
