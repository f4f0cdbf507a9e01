import type {Name} from '../request';
import {entriesOf, LEXICONS} from '../vocabulary';
import {COMMON_NAMES} from '../vocabulary/goods';
import {wordsOf} from './words';

export type NameKind = 'item' | 'line' | 'bonus';

/** The names of store items and statement lines that a question may use. */
export interface Names {
    words: string[];
    has(word: string): boolean;
    /** Whether these words stand together in one of the producer's own records. */
    isOwn(words: readonly string[]): boolean;
    kindOf(name: Name): NameKind | undefined;
}

function singular(word: string): string {
    return word.replace(/(?<=...)s$|%$/, '');
}

const COMMON = new Map(
    Object.entries(COMMON_NAMES).flatMap(([kind, list]) =>
        entriesOf(list).flatMap(entry => entry.split('|').map(word => [singular(word), {kind, entry}] as const)),
    ),
);

function senseOf(word: string): string {
    return COMMON.get(singular(word))?.entry ?? singular(word);
}

/** Beside another word these add nothing: "a taxa do Senar" is the line called "Senar". */
const ANY_CHARGE = /^(taxa|imposto|contribuicao|mensalidade|fee|tax|contribution)$/;

export function isCalled(label: string, name: Name): boolean {
    const senses = wordsOf(label).map(senseOf);
    const telling = name.filter(word => !ANY_CHARGE.test(word));
    return (telling.length > 0 ? telling : name).every(word => senses.includes(senseOf(word)));
}

export function isGrade(name: Name): boolean {
    return name.every(word => COMMON.get(singular(word))?.kind === 'grade');
}

export function namesFrom(labels: Record<NameKind, string[]>): Names {
    const own = Object.values(labels).flatMap(list => list.map(label => wordsOf(label).map(singular)));
    const words = new Set([...COMMON.keys(), ...own.flat().filter(word => /^\D{3}/.test(word))]);
    return {
        words: [...words].filter(word => !LEXICONS.pt.has(word)),
        has: word => words.has(singular(word)),
        isOwn: phrase => own.some(label => ` ${label.join(' ')} `.includes(` ${phrase.map(singular).join(' ')} `)),
        kindOf(name) {
            const kinds = ['item', 'line', 'bonus'] as const;
            const common = COMMON.get(singular(name[0]!))?.kind;
            return (
                kinds.find(kind => labels[kind].some(label => isCalled(label, name))) ??
                kinds.find(kind => kind === common)
            );
        },
    };
}
