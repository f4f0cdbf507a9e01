import type {Books} from '../books';
import type {Period} from '../period';
import type {Request} from '../request';
import type {Wording} from '../wording/portuguese';

export interface Inquiry extends Request {
    books: Books;
    say: Wording;
}

export interface Finding {
    /** What follows the period in the answer. */
    text: string;
    /** The one number that can be compared, ranked or added up. */
    figure?: {value: number; format: (value: number) => string; adds: boolean};
    /** The month is still open. */
    provisional?: boolean;
    /** There are records, and the thing asked about is not among them: no warm tank, no bonus. */
    none?: boolean;
}

/** Looks at one period. Undefined means that there is no such record. */
export type Tool = (period: Period, inquiry: Inquiry) => Finding | undefined;

/** Everything that ties for the highest value, or for the lowest. */
export function extremes<Entry>(
    entries: readonly Entry[],
    valueOf: (entry: Entry) => number,
    lowest: boolean,
): Entry[] {
    const best = entries.map(valueOf).reduce((a, b) => (lowest ? Math.min(a, b) : Math.max(a, b)));
    return entries.filter(entry => valueOf(entry) === best);
}

export function passes({side, value}: NonNullable<Request['threshold']>, measured: number): boolean {
    return side === 'above' ? measured > value : measured < value;
}
