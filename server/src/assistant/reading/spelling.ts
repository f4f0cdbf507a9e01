import editDistance from 'damerau-levenshtein';
import type {Language} from '../request';
import {LEXICONS, LONGHAND, OWN_WORDS} from '../vocabulary';
import type {Names} from './names';
import {NUMBER_WORDS} from './numbers';
import {wordsOf} from './words';

const SOUNDS: [RegExp, string][] = [
    [/[cs]h/g, 'x'],
    [/c(?=[ei]|ao|oes)|z/g, 's'],
    [/qu(?=[ei])|[qc]/g, 'k'],
    [/gu(?=[ei])/g, 'g'],
    [/^h/, ''],
    [/m(?![aeiou])/g, 'n'],
    [/(?<=[aeiou])l(?![aeiouh])/g, 'u'],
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

/** Short words of these kinds are not guessed at: "mães" is not "mais", nor "Nestlé" "neste". */
const TURNS_THE_SENSE = /^(MORE|LESS|THIS|NOW|AND|OR|TO|UNTIL|SINCE|MONEY)$/;

/** Two words typed without their space: "mespassado". */
function apart(typed: string, language: Language): string | undefined {
    const isWord = (word: string): boolean =>
        /^(de|em|no|na|mes|ano|dia|bom|boa|how)$/.test(word) || (word.length > 3 && OWN_WORDS[language].has(word));
    return Array.from(typed, (_, index) => [typed.slice(0, index), typed.slice(index)])
        .find(pair => typed.length > 5 && pair.every(isWord))
        ?.join(' ');
}

/** The slips that could have turned a word into `typed`, likeliest first. */
function slipsGiving(typed: string, language: Language): ((word: string) => boolean)[] {
    // A cedilla is lost with the accents, so "presso" must also be tried as "preco", and "pacada" as "passada".
    const spellings = [typed, typed.replace(/ss?(?=[ao]s?$)/, 'c'), typed.replace(/(?<=.)c(?=[aou])/, 'ss')];
    const sounds = language === 'pt' ? spellings.map(soundOf) : [];
    const near = (word: string, steps = 1): boolean => word[0] === typed[0] && editDistance(typed, word).steps <= steps;
    const isMonth = (word: string): boolean => /^M\d/.test(LEXICONS[language].get(word) ?? '');
    return [
        word => sounds.includes(SOUND.get(word) ?? soundOf(word)),
        word => typed.length > 3 && word.length > typed.length && near(word),
        // One changed letter turns a short word into another word.
        word => typed.length > 4 && near(word),
        word => typed.length > 7 && isMonth(word) && near(word, 2),
    ];
}

/** Words that stand as a name does: with a capital in mid-sentence, or before what somebody else did. */
export function properNamesIn(text: string): string[] {
    const names = /(?<=\p{Ll} )\p{Lu}\p{Ll}+|\p{L}+(?= (?:entregou|tirou|produziu|recebeu|ganhou|gastou|comprou)\b)/gu;
    return (text.match(names) ?? []).flatMap(wordsOf).filter(word => !LONGHAND.has(word));
}

/** "Bruno" is no slip for "bruto", nor "Minas" for "minhas". A month and the cooperative are names too. */
export function repairName(typed: string, language: Language, names: Names): string {
    const meant = repair(typed, language, names);
    return names.has(meant) || /^([MW]\d|COOPERATIVE)/.test(LEXICONS[language].get(meant) ?? '') ? meant : typed;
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
    const undiminished = typed.replace(/zinh[oa]s?$|inh(?=[oa]s?$)/, '');
    if (undiminished.length > 2 && KNOWN.has(undiminished) && !/^M\d/.test(meaningOf(undiminished))) {
        return undiminished;
    }

    const alike = [...WORDS[language], ...names.words].filter(word => Math.abs(word.length - typed.length) <= 2);
    const swaps = new Set(
        Array.from(typed.slice(1), (letter, at) => typed.slice(0, at) + letter + typed[at] + typed.slice(at + 2)),
    );
    const safe = alike.filter(word => word.length > 5 || !TURNS_THE_SENSE.test(meaningOf(word)));
    const found = [
        alike.filter(word => typed.length > 3 && swaps.has(word)),
        ...slipsGiving(typed, language).map(slip => safe.filter(slip)),
    ].find(words => words.length > 0);
    if (!found) {
        return apart(typed, language) ?? typed;
    }
    // "Passao" lacks a letter of "passado", whatever form of "passar" it also resembles.
    const telling = found.filter(word => typed.length > 4 && word.length > typed.length && meaningOf(word) !== '');
    const meant = telling.length > 0 ? telling : found;
    const meanings = new Set(meant.map(word => meaningOf(word).replace(/(?<=^HOW).*| FUTURE$/, '')));
    return meanings.size === 1 ? meant[0]! : typed;
}
