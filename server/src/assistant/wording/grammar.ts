import type {IsoDate, Month} from '../../../../domain/entities';
import {formatDate, formatNumber} from '../../../../domain/format';

const LONGEST_LIST = 16;
const MOST_DATES = 4;

export function plural(count: number, one: string, many = `${one}s`): string {
    return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

interface Grammar {
    month(month: Month): string;
    list(entries: readonly string[]): string;
    dates(dates: readonly IsoDate[]): string;
    /** A colon and the entries, or nothing when there is none. */
    details(entries: readonly string[]): string;
}

/** Month names and lists in a language. `more` words the entries that a long list leaves out. */
export function grammarOf(locale: string, more: (count: number) => string): Grammar {
    const months = new Intl.DateTimeFormat(locale, {month: 'long', year: 'numeric', timeZone: 'UTC'});
    const lists = new Intl.ListFormat(locale);
    const capped = (entries: readonly string[], most: number): readonly string[] =>
        entries.length > most ? [...entries.slice(0, most), more(entries.length - most)] : entries;
    return {
        month: month => months.format(new Date(month)),
        list: entries => lists.format(capped(entries, LONGEST_LIST)),
        dates: dates => lists.format(capped([...new Set(dates)].map(formatDate), MOST_DATES)),
        details: entries => (entries.length > 0 ? `: ${capped(entries, LONGEST_LIST).join('; ')}` : ''),
    };
}
