import editDistance from 'damerau-levenshtein';
import type {Language} from '../request';
import {LEXICONS, LONGHAND, OWN_WORDS} from '../vocabulary';
import type {Names} from './names';
import {NUMBER_WORDS} from './numbers';

const SOUNDS: [RegExp, string][] = [
    [/[cs]h/g, 'x'],
    [/c(?=[ei]|ao|oes)|z/g, 's'],
    [/qu(?=[ei])|[qc]/g, 'k'],
    [/gu(?=[ei])/g, 'g'],
    [/^h/, ''],
    [/m(?![aeiou])/g, 'n'],
    [/l(?![aeiouh])/g, 'u'],
    [/ei(?=r)/g, 'e'],
    [/e/g, 'i'],
    [/o/g, 'u'],
    [/(.)\1/g, '$1'],
];

/** The same for words that sound alike in Brazil: "dezembro", "desenbro" and "dizembru". */
function soundOf(word: string): string {
    return SOUNDS.reduce((sound, [letters, heard]) => sound.replace(letters, heard), word);
}

const WORDS = {pt: [...OWN_WORDS.pt, ...NUMBER_WORDS.pt.keys()], en: [...OWN_WORDS.en, ...NUMBER_WORDS.en.keys()]};
const KNOWN = new Set([...WORDS.pt, ...WORDS.en]);
const SOUND = new Map(WORDS.pt.map(word => [word, soundOf(word)]));

/** Short words of these kinds are never guessed at: "mães" is not "mais", nor "Nestlé" "neste". */
const TURNS_THE_SENSE = /^(MORE|LESS|THIS|NOW|AND|OR|TO|UNTIL|SINCE|MONEY)$/;

/** One changed letter turns a short word into another word, so a short word may only lose or swap letters. */
function isSlipOf(typed: string, word: string, steps: number): boolean {
    if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > steps || typed.length < 4 * steps) {
        return false;
    }
    const sameLetters = (): boolean => [...typed].sort().join() === [...word].sort().join();
    return (typed.length > 4 || word.length > 4 || sameLetters()) && editDistance(typed, word).steps <= steps;
}

/** Two words typed without their space: "mespassado". */
function apart(typed: string, language: Language): string | undefined {
    const cuts = Array.from(typed, (_, index) => [typed.slice(0, index), typed.slice(index)]);
    const isMeant = (word: string): boolean =>
        /^(de|em|no|na|mes|ano|dia|bom|boa|how)$/.test(word) || (word.length > 3 && OWN_WORDS[language].has(word));
    return cuts.find(pair => typed.length > 6 && pair.every(isMeant))?.join(' ');
}

/** The known word that was meant. A word that could be two different things is left as it is, and so stays unread. */
export function repair(typed: string, language: Language, names: Names): string {
    const longhand = LONGHAND.get(typed);
    if (longhand && !OWN_WORDS[language].has(typed)) {
        return longhand;
    }
    if (KNOWN.has(typed) || names.has(typed) || /\d/.test(typed)) {
        return typed;
    }
    const meaningOf = (word: string): string => LEXICONS[language].get(word) ?? word;
    const candidates = [...WORDS[language], ...names.words].filter(
        word => word.length > 5 || !TURNS_THE_SENSE.test(meaningOf(word)),
    );
    // A cedilla is lost with the accents, so "preço" typed as "presso" sounds like neither.
    const sounds = [soundOf(typed), soundOf(typed.replace(/ss?(?=[ao]s?$)/, 'c'))];
    const tests = [
        (word: string) => language === 'pt' && sounds.includes(SOUND.get(word) ?? soundOf(word)),
        (word: string) => meaningOf(word) !== '' && word.length > typed.length && isSlipOf(typed, word, 1),
        (word: string) => meaningOf(word) !== '' && isSlipOf(typed, word, 1),
        (word: string) => typed.length > 5 && isSlipOf(typed, word, 1),
        (word: string) => /^(M\d|TEMPERATURE|YESTERDAY)/.test(meaningOf(word)) && isSlipOf(typed, word, 2),
    ];
    const plain = typed.replace(/z?inh([oa]s?)$/, (ending, vowel: string) => (ending.startsWith('z') ? '' : vowel));
    if (KNOWN.has(plain) && !/^M\d/.test(meaningOf(plain))) {
        return plain;
    }
    for (const test of tests) {
        const found = candidates.filter(test);
        if (found.length > 0) {
            const meanings = new Set(found.map(word => meaningOf(word).replace(/^HOW.*| FUTURE$/, '')));
            return meanings.size === 1 ? found[0]! : typed;
        }
    }
    return apart(typed, language) ?? typed;
}
