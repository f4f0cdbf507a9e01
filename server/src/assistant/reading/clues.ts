/** Signs that may go unused, since leaving them out cannot change which figure is right. */
const WEAK = new Set(
    'HOWMUCH HOWMANY WHICH AND OR TO THIS THE BACK MILK MONEY NOW SOFAR FUTURE COOPERATIVE NUMBER TIMES EVER JUDGED'.split(
        ' ',
    ),
);

/** The signs of one question. Reading takes them away, and a question is understood only when none that matters is left. */
export class Clues {
    private left: string[];

    constructor(private readonly signs: readonly string[]) {
        this.left = [...signs];
    }

    /** Whether any of these was in the question, taken or not. */
    said(signs: string): boolean {
        return signs.split(' ').some(sign => this.signs.includes(sign));
    }

    /** Takes all of these, and tells whether there was any. */
    take(signs: string): boolean {
        const wanted = signs.split(' ');
        const before = this.left.length;
        this.left = this.left.filter(sign => !wanted.includes(sign));
        return this.left.length < before;
    }

    /** Takes the first of the keys that is there, and gives its value. */
    choose<const Value>(options: Record<string, Value>): Value | undefined {
        return Object.entries(options).find(([signs]) => this.take(signs))?.[1];
    }

    /** Takes every run of signs that fits the pattern. */
    takeAll(pattern: RegExp): string[] {
        const text = this.left.join(' ');
        this.left = text.replace(pattern, '').split(' ').filter(Boolean);
        return text.match(pattern) ?? [];
    }

    get allRead(): boolean {
        return this.left.every(sign => WEAK.has(sign));
    }
}
