import type {Language} from '../request';
import {ENGLISH, ENGLISH_CHATTER} from './english';
import {PORTUGUESE, PORTUGUESE_CHATTER, SHORTHAND} from './portuguese';

/** A phrase, with spaces between its words, and the signs that it stands for. Chatter stands for none. */
export type Lexicon = ReadonlyMap<string, string>;

const ENDINGS: Record<string, string> = {
    ar: 'ar o a e am ei ou amos emos emo aram aro ava ando ado ada ados adas',
    er: 'er o e em i eu ia emos emo eram endo ido ida idos idas',
    ir: 'ir o i iu ia imos imo iram indo ido ida idos idas',
};

export function entriesOf(list: string): string[] {
    return list.trim().split(/\s+/);
}

function conjugate(verb: string): string[] {
    const stem = verb.slice(0, -2);
    const beforeE = verb.endsWith('ar') ? stem.replace(/c$/, 'qu').replace(/g$/, 'gu') : stem;
    return entriesOf(ENDINGS[verb.slice(-2)]!).map(ending => (ending.startsWith('e') ? beforeE : stem) + ending);
}

function spellOut(entry: string): string[] {
    return entry.endsWith('*')
        ? conjugate(entry.slice(0, -1))
        : entry
              .split('_')
              .map(choice => choice.split('|'))
              .reduce((starts, words) => starts.flatMap(start => words.map(word => `${start} ${word}`)));
}

function compile(lists: Record<string, string>): Lexicon {
    const entries = Object.entries(lists).flatMap(([signs, list]) => entriesOf(list).map(entry => ({entry, signs})));
    // A word that is written out overrides the same word as a verb's form: "entrega" is a noun.
    entries.sort((a, b) => Number(b.entry.endsWith('*')) - Number(a.entry.endsWith('*')));
    return new Map(entries.flatMap(({entry, signs}) => spellOut(entry).map(phrase => [phrase, signs])));
}

export function wordsIn(lexicon: Lexicon): Set<string> {
    return new Set([...lexicon.keys()].flatMap(phrase => phrase.split(' ')));
}

const portuguese = compile({'': PORTUGUESE_CHATTER, ...PORTUGUESE});
const english = compile({'': ENGLISH_CHATTER, ...ENGLISH});

export const LONGHAND = compile(SHORTHAND);
export const OWN_WORDS: Record<Language, Set<string>> = {pt: wordsIn(portuguese), en: wordsIn(english)};

/** Each language also knows the other's words, as people mix them: "my nota fiscal for nov". */
export const LEXICONS: Record<Language, Lexicon> = {
    pt: new Map([...english, ...portuguese]),
    en: new Map([...portuguese, ...english]),
};
