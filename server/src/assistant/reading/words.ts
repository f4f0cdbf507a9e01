import type {Language} from '../request';
import {LONGHAND, OWN_WORDS} from '../vocabulary';

/** Lower-case words without accents. Dates and decimals stay whole, and an ordinal becomes `1o`. */
export function wordsOf(text: string): string[] {
    const plain = text
        .toLowerCase()
        .replace(/\bn\.?\s?[º°]|#(?=\d)|\bn\.? (?=\d)/g, ' numero ')
        .replace(/[º°]\s?c\b|(?<=\d)c\b|(?<=(?:de|above|over) [2-9])°/g, ' celsius ')
        .replace(/°/g, 'o')
        .normalize('NFKD')
        .replace(/\p{M}|\p{Cf}/gu, '')
        .replace(/['’]s\b/g, '')
        .replace(/['’]ll\b/g, ' will')
        .replace(/['’]/g, '')
        .replace(/\bfundo? rural|\bfun rural/g, 'funrural')
        .replace(/\bq([1-4])\b/g, '$1o quarter')
        .replace(/\b(\d{4})-(\d\d)(?:-(\d\d))?\b/g, (_, year, month, day) =>
            [day, month, year].filter(Boolean).join('/'),
        )
        .replace(/\b(\d\d?)[-.](\d\d?)[-.](\d{4}|\d\d)\b/g, '$1/$2/$3')
        .replace(/\b(\d\d?)-(\d{4})\b/g, '$1/$2')
        .replace(/\b(dia \d\d?)[-.](0\d|1[0-2])\b/g, '$1/$2')
        .replace(/\b(\d\d?)-(\d\d?)(?= (?:de|of) )|(?<=(?:ber|ary) )(\d\d?)-(\d\d?)\b/g, '$1$3 ate $2$4')
        .replace(/\b([a-z]{3,})[/-](\d\d)\b/g, '$1 20$2')
        .replace(/(eiro|marco|abril|maio|ju[nl]ho|agosto|bro) de ([23]\d)\b(?! (?:a|ao|ate) )/g, '$1 20$2')
        .replace(/\bon (\d\d?)\/(1[3-9]|[23]\d)\b/g, 'on $2/$1')
        .replace(/(\d)(?:st|nd|rd|th|a|ro)\b/g, '$1o')
        .replace(/(\p{L})\1{2,}/gu, (_, letter: string) => (letter === 'k' ? 'kk' : letter));
    return plain.match(/r\$|\d+(?:[/.,:-]\d+)*(?:%|o\b)?|\p{L}+|%/gu) ?? [];
}

export function languageOf(words: readonly string[]): Language {
    const english = words.filter(word => OWN_WORDS.en.has(word));
    const portuguese = words.filter(word => OWN_WORDS.pt.has(word) || LONGHAND.has(word));
    // By letters, so that "nov" or "no", which either language may use, cannot outweigh "liters".
    return english.join('').length > portuguese.join('').length ? 'en' : 'pt';
}
