import type {StagedDeliveries} from '../queries/importing/deliveries';
import type {NfeInvoice} from './nfe/read';
import type {RecordOf} from './records';

/** Documents travel apart from their records, which name them by SHA-256. */
type WithDocuments<Fields> = Omit<Fields, 'pdf'> & {pdfHash?: string; xmlHash?: string};

interface Contents {
    producers: RecordOf<'producers'>;
    /** All of one producer's deliveries, at the place of the first. */
    deliveries: StagedDeliveries;
    statements: WithDocuments<RecordOf<'statements'>>;
    discounts: RecordOf<'discounts'>;
    purchases: RecordOf<'purchases'>;
    invoices: WithDocuments<RecordOf<'invoices'>>;
    nfe: WithDocuments<NfeInvoice & {taxId: string}>;
}

/** A well-formed record, with its place in the import. */
export type Entry<List extends keyof Contents = keyof Contents> = Extract<
    {[Name in keyof Contents]: Contents[Name] & {list: Name; index: number}}[keyof Contents],
    {list: List}
>;

export function entriesIn<List extends Entry['list']>(entries: Entry[], list: List): Entry<List>[] {
    return entries.filter(entry => entry.list === list) as Entry<List>[];
}

export function groupBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Map<string, [Item, ...Item[]]> {
    const groups = new Map<string, [Item, ...Item[]]>();
    for (const item of items) {
        const key = keyOf(item);
        if (!groups.get(key)?.push(item)) {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** `000.004.512` and `4512` are one number: printing pads and groups it, and a spreadsheet strips it. */
export function bareNumber(text: string): string {
    return text.replace(/^\d{1,3}(\.\d{3})+$/, digits => digits.replaceAll('.', '')).replace(/^0+(?=.)/, '');
}
