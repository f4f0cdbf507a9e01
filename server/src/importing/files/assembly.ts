import {bareNumber} from '../entries';
import type {RecordOf, Table} from '../records';
import {problemIn, tableName, type Finding, type FoundRecord, type Origin, type Source} from './findings';
import type {Fields} from './rows';

type Purchase = RecordOf<'purchases'>;

/** Turns an import's rows into records. A purchase spans rows, so purchases come last. */
export class Assembly {
    private readonly purchases = new Map<string, Extract<FoundRecord, {list: 'purchases'}>>();
    private readonly lines = new Map<string, Origin>();

    add(list: Table, fields: Fields, source: Source, line: number): Finding | undefined {
        if (list === 'purchases') {
            return this.addItem(fields, {source, line});
        }
        const copy =
            list === 'discounts' ? this.copiedLine(fields as RecordOf<'discounts'>, {source, line}) : undefined;
        return copy ?? ({type: 'record', list, record: fields, source, line} as FoundRecord);
    }

    finish(): Iterable<Finding> {
        return this.purchases.values();
    }

    private addItem(fields: Fields, origin: Origin): Finding | undefined {
        const {taxId, number, date, ...item} = fields as Omit<Purchase, 'items'> & Purchase['items'][number];
        const key = [tableName(origin.source), taxId, bareNumber(number)].join('\n');
        const first = this.purchases.get(key);
        if (!first) {
            this.purchases.set(key, {
                type: 'record',
                list: 'purchases',
                record: {taxId, number, date, items: [item]},
                ...origin,
            });
        } else if (first.record.date === date) {
            first.record.items.push(item);
        } else {
            const text = `a compra ${number} tem duas datas (linhas ${first.line} e ${origin.line})`;
            return {type: 'problem', taxId, problem: problemIn(origin, text, 'date')};
        }
        return undefined;
    }

    /** Lines of one month add up across tables, so a second copy of a table would charge each of them twice. */
    private copiedLine({taxId, month, label}: RecordOf<'discounts'>, origin: Origin): Finding | undefined {
        const key = [taxId, month, label].join('\n');
        const first = this.lines.get(key) ?? origin;
        this.lines.set(key, first);
        if (tableName(first.source) === tableName(origin.source)) {
            return undefined;
        }
        const text = `"${label}" deste produtor e mês também está na linha ${first.line} de ${tableName(first.source)}; importe só uma das tabelas`;
        return {type: 'problem', taxId, problem: problemIn(origin, text, 'label')};
    }
}
