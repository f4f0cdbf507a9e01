import {z} from 'zod';
import {LIMITS} from './limits';
import {memoize} from './memoize';
import {deliverySchema, type RecordOf} from './records';

type Delivery = RecordOf<'deliveries'>;

/** Deliveries as a list for each field: a third of the JSON, and several times quicker to check. */
export type DeliveryColumns = Record<keyof Delivery, unknown[]>;

function byField<Value>(valueOf: (field: keyof Delivery) => Value): Record<keyof Delivery, Value> {
    const fields = Object.keys(deliverySchema.shape) as (keyof Delivery)[];
    return Object.fromEntries(fields.map(field => [field, valueOf(field)])) as Record<keyof Delivery, Value>;
}

/** The deliveries, followed by those that are in columns already. */
export function columnsOf(deliveries: Delivery[] = [], rest?: DeliveryColumns): DeliveryColumns {
    return byField(field => deliveries.map((delivery): unknown => delivery[field]).concat(rest?.[field] ?? []));
}

/** Checks each distinct value once, and stops at the first that breaks the rule. */
function columnSchema(rule: z.ZodType): z.ZodType<unknown[], unknown[]> {
    return z
        .array(z.unknown())
        .max(LIMITS.requestRecords)
        .transform((values, context) => {
            const verdictOn = memoize((value: unknown) => rule.safeParse(value));
            const checked: unknown[] = [];
            for (const value of values) {
                const {data, error} = verdictOn(value);
                if (error) {
                    context.addIssue({code: 'custom', path: [checked.length], message: error.issues[0]!.message});
                    return z.NEVER;
                }
                checked.push(data);
            }
            return checked;
        });
}

export const deliveryColumnsSchema = z
    .strictObject(byField(field => columnSchema(deliverySchema.shape[field])))
    .refine(
        columns => Object.values(columns).every(column => column.length === columns.taxId.length),
        'as listas precisam ter o mesmo tamanho',
    )
    .describe(
        'A quicker form of `deliveries`, counted after them: for each of their fields, a list with an item ' +
            'for each delivery, null where it has none.',
    );
