import type {Language} from '../request';
import {LEXICONS, type Lexicon} from '../vocabulary';
import type {Names} from './names';

export const SUBJECT =
    /\b(LITERS|DELIVER|PICKUP|TEMPERATURE|WARM|PRICE|PERLITER|GROSS|NET|PAYMENT|ESTIMATE|DISCOUNT|BONUS|BUY|SPEND|INVOICE|INCOME)\b/;

const LONGEST_PHRASE = 5;
const BEFORE_A_NAME = /^(de|com|por|comprei|on|buy|bought)$/;

function isOwnName(phrase: string[], lexicon: Lexicon, names: Names): boolean {
    const isContent = (word: string): boolean => /^\d/.test(word) || word.length > 3 || !lexicon.has(word);
    // "Compras na loja" may be a line's label, but whoever says it means the purchases.
    const isGeneric = phrase.every(word => /^(|STORE|BUY|DISCOUNT|MILK|MONTH|M\d+)$/.test(lexicon.get(word) ?? word));
    return (
        names.has(phrase[0]!) && isContent(phrase[0]!) && isContent(phrase.at(-1)!) && !isGeneric && names.isOwn(phrase)
    );
}

function signOfWord(word: string, before: string, lexicon: Lexicon, names: Names): string {
    if (/^\d/.test(word)) {
        return word.replace(/^0*(\d+)o$/, 'O$1');
    }
    const sign = lexicon.get(word);
    const mayBeName = BEFORE_A_NAME.test(before);
    if (sign === undefined) {
        return (names.has(word) ? '#' : mayBeName ? '#?' : '?') + word;
    }
    return ['', 'NOTKEPT'].includes(sign) && mayBeName && word.length > 4 && names.isOwn([word]) ? `#${word}` : sign;
}

/**
 * Turns words into signs: a meaning in capitals, digits, `#word` for part of a name, `?word` for an unknown word,
 * and `#?word` for an unknown word that stands where a name would. Chatter leaves no sign.
 */
export function signsOf(words: readonly string[], language: Language, names: Names): string {
    const lexicon = LEXICONS[language];
    const signs: string[] = [];
    for (let start = 0; start < words.length;) {
        const phrase = words.slice(start, start + LONGEST_PHRASE);
        while (phrase.length > 1 && !lexicon.has(phrase.join(' ')) && !isOwnName(phrase, lexicon, names)) {
            phrase.pop();
        }
        signs.push(
            phrase.length === 1
                ? signOfWord(phrase[0]!, words[start - 1] ?? '', lexicon, names)
                : (lexicon.get(phrase.join(' ')) ?? phrase.map(word => `#${word}`).join(' ')),
        );
        start += phrase.length;
    }
    return signs
        .filter(Boolean)
        .join(' ')
        .replace(/THAT (?=#|BUY|INVOICE)/g, '')
        .replace(/THAT/g, 'VAGUE');
}
