import type {Language} from '../request';
import {LONGHAND, OWN_WORDS} from '../vocabulary';
import {ENGLISH_NAMES} from '../vocabulary/english';

function withoutSymbols(text: string): string {
    return text
        .replace(/\bn\.?\s?[º°]|#(?=\d)|\bn\.? (?=\d)/g, ' numero ')
        .replace(/[º°]\s?c\b|(?<=\d)c\b|(?<=(?:de|above|over) [2-9])°/g, ' celsius ')
        .replace(/°/g, 'o')
        .replace(/(?<=^|\s)[ôó](?=\s)/g, 'oi')
        .replace(/(?<=[$\p{L}]) ?\/ ?(?=(?:l|lt|litro|dia|m[eê]s)\b)/gu, ' por ')
        .normalize('NFKD')
        .replace(/\p{M}|\p{Cf}/gu, '')
        .replace(/['’]ll\b/g, ' will')
        .replace(/['’]s\b|['’]/g, '');
}

function withSlashedDates(text: string): string {
    return text
        .replace(/\b(\d{4})-(\d\d)-(\d\d)\b/g, '$3/$2/$1') // 2026-12-31
        .replace(/\b(\d{4})-(\d\d)\b/g, '$2/$1') // 2026-12
        .replace(/\b(\d\d?)[-.](\d\d?)[-.](\d{4}|\d\d)\b/g, '$1/$2/$3') // 31.12.26
        .replace(/\b(\d\d?)-(\d{4})\b/g, '$1/$2') // 12-2026
        .replace(/\b(dia \d\d?)[-.](0\d|1[0-2])\b/g, '$1/$2') // dia 31.12
        .replace(/\b(\d\d?)-(\d\d?)(?= (?:de|of) )|(?<=(?:ber|ary) )(\d\d?)-(\d\d?)\b/g, '$1$3 ate $2$4') // 1-15 de maio
        .replace(/\b([a-z]{3,})[/-](\d\d)\b/g, '$1 20$2') // dez/26
        .replace(/\bon (\d\d?)\/(1[3-9]|[23]\d)\b/g, 'on $2/$1') // on 12/25
        .replace(/\bq([1-4])\b/g, '$1o quarter')
        .replace(/(\d)(?:st|nd|rd|th|a|ro)\b/g, '$1o');
}

/** Slips that only the neighbouring words reveal. "Mas" and "mais" sound alike, and are written for each other. */
function withoutSlips(text: string): string {
    return text
        .replace(/\bfundo? rural|\bfun rural/g, 'funrural')
        .replace(/\b(dia|mes|que|deu|foi|temperatura|\w+ei|produzi|recebi) mas\b(?! (?:qu|nao|eu))/g, '$1 mais')
        .replace(/^\s*mais (?=qua|me )/, 'mas ')
        .replace(/(\p{L})\1{2,}/gu, (_, letter: string) => (letter === 'k' ? 'kk' : letter));
}

/** Lower-case words without accents. Dates and decimals stay whole, and an ordinal becomes `1o`. */
export function wordsOf(text: string): string[] {
    const plain = withoutSlips(withSlashedDates(withoutSymbols(text.toLowerCase())));
    return plain.match(/r\$|\d+(?:[/.,:-]\d+)*(?:%|o\b)?|\p{L}+|%/gu) ?? [];
}

export function languageOf(words: readonly string[]): Language {
    const english = words.filter(word => OWN_WORDS.en.has(word) || ENGLISH_NAMES.test(word));
    const portuguese = words.filter(word => OWN_WORDS.pt.has(word) || LONGHAND.has(word));
    // By letters, so that "a" or "no", which either language may use, cannot outweigh "liters".
    return english.join('').length > portuguese.join('').length ? 'en' : 'pt';
}
