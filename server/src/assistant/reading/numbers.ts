import type {Language} from '../request';
import {entriesOf, LEXICONS} from '../vocabulary';

function counting(list: string, from: number, step = 1, suffix = ''): [string, string][] {
    return entriesOf(list).flatMap((words, index) =>
        words.split('|').map((word): [string, string] => [word, `${from + index * step}${suffix}`]),
    );
}

export const NUMBER_WORDS: Record<Language, Map<string, string>> = {
    pt: new Map([
        ...counting(
            `um|uma dois|duas tres quatro cinco seis sete oito nove dez onze doze treze catorze|quatorze quinze dezesseis
            dezessete dezoito dezenove`,
            1,
        ),
        ...counting('vinte trinta quarenta cinquenta sessenta setenta oitenta noventa', 20, 10),
        ...counting(
            'cem|cento duzentos trezentos quatrocentos quinhentos seiscentos setecentos oitocentos novecentos mil',
            100,
            100,
        ),
    ]),
    en: new Map([
        ...counting(
            `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
            eighteen nineteen`,
            1,
        ),
        ...counting('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
        ...counting(
            `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth
            fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
            1,
            1,
            'o',
        ),
        ['thirtieth', '30o'],
        ['thousand', '1000'],
    ]),
};

/** "Vinte" then "cinco" is one number; "cinco" then "seis" are two. */
function join(sofar: number, next: number): number | undefined {
    if (next === 1000 && sofar < 1000) {
        return sofar * next;
    }
    if (next === 100 && sofar % 1000 > 0 && sofar % 1000 < 10) {
        return sofar + (sofar % 1000) * 99;
    }
    const room = [1000, 100, 10].find(size => sofar % size === 0) ?? 0;
    return sofar >= 20 && next < room ? sofar + next : undefined;
}

/** Writes numbers in digits. "Um" may be only an article and "dez" may be December, so their neighbours decide. */
export function withDigits(words: readonly string[], language: Language): string[] {
    const valueAt = (index: number): string | undefined => NUMBER_WORDS[language].get(words[index] ?? '');
    const signsFrom = (index: number): string =>
        words
            .slice(index, index + 3)
            .map((word, offset) => valueAt(index + offset) ?? (LEXICONS[language].get(word) || word))
            .join(' ');
    const result: string[] = [];
    for (let index = 0; index < words.length; index++) {
        const [word, before, after] = [words[index]!, result.at(-1) ?? '', signsFrom(index + 1)];
        const counts =
            /^(dia|mes|tanque|tank)$/.test(before) || /^(DAY|WEEK|MONTH|YEAR|de (M\d|10)|(TO|UNTIL) \d)/.test(after);
        let digits = /^(um|uma)$/.test(word) && !counts ? undefined : valueAt(index);
        if (word === 'dez' && !counts && !/^(TEMPERATURE|LITERS|PICKUP)/.test(after) && !/^ultim/.test(before)) {
            result.push('dezembro');
            continue;
        }
        if (word === 'a' && /^\w+ AGO/.test(after)) {
            digits = '1';
        }
        while (digits && !digits.endsWith('o')) {
            const next = index + (/^(e|and)$/.test(words[index + 1] ?? '') ? 2 : 1);
            const joined = join(Number(digits), parseInt(valueAt(next) ?? '', 10));
            if (!joined) {
                break;
            }
            digits = valueAt(next)!.replace(/\d+/, String(joined));
            index = next;
        }
        // In Portuguese the day comes before the month, so "fev 27" is a year.
        const isShortYear =
            language === 'pt' &&
            /^M\d/.test(LEXICONS.pt.get(before === 'de' ? (result.at(-2) ?? '') : before) ?? '') &&
            /^[23]\d$/.test(digits ?? word) &&
            !/^(TO|UNTIL) \d/.test(signsFrom(index + 1));
        result.push((isShortYear ? '20' : '') + (digits ?? word));
    }
    return result;
}
