import {z} from 'zod';
import {round} from '../../../domain/amounts';
import {isIsoDate} from '../../../domain/calendar';
import {isValidTaxId, normalizeTaxId} from '../../../domain/taxId';
import {monthSchema as month, textSchema} from '../http/input';
import {bareNumber} from './entries';
import {LIMITS, MB} from './limits';
import {memoize} from './memoize';

export const TABLES = ['producers', 'deliveries', 'statements', 'discounts', 'purchases', 'invoices'] as const;
export type Table = (typeof TABLES)[number];

export function isPdf(content: Buffer): boolean {
    return content.subarray(0, 1024).includes('%PDF-');
}

function between(min: number, max: number): z.ZodNumber {
    const tooLow = min === 0 ? 'não pode ser negativo' : `não pode ser menor que ${min}`;
    return z.number().min(min, tooLow).max(max, `não pode passar de ${max}`);
}

function words(maxLength: number): z.ZodString {
    return textSchema(maxLength).min(1, 'não pode ficar vazio');
}

/** Only short texts are remembered, so that a request cannot fill the memory. */
function remembering(test: (text: string) => boolean): (text: string) => boolean {
    const remembered = memoize(test);
    return text => text.length <= 30 && remembered(text);
}

const taxId = z.string().overwrite(normalizeTaxId).refine(remembering(isValidTaxId), 'CPF ou CNPJ inválido');
const date = z.string().refine(remembering(isIsoDate), 'não é uma data válida').meta({format: 'date'});
const liters = between(0, 100_000_000);
const money = between(0, 1e11).overwrite(value => round(value, 2));
const signedMoney = between(-1e11, 1e11).overwrite(value => round(value, 2));
const price = between(0, 10_000_000).overwrite(value => round(value, 10));
const base64 = z.string().meta({contentEncoding: 'base64'});
const pdf = base64
    .refine(text => Buffer.byteLength(text, 'base64') <= LIMITS.pdfBytes, `passa de ${LIMITS.pdfBytes / MB} MB`)
    .refine(text => isPdf(Buffer.from(text.slice(0, 2000), 'base64')), 'não é um PDF em base64')
    .describe("The cooperative's own document, in base64. Without one the server draws it.");

export const producerSchema = z.object({taxId, name: words(200), fiscalModule: z.boolean().nullish()});

export const deliverySchema = z.object({
    taxId,
    date,
    shift: z.enum(['morning', 'afternoon']),
    liters,
    tempC: between(-50, 100).nullish(),
    time: z
        .string()
        .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'não é uma hora válida (HH:mm)')
        .nullish(),
    tank: textSchema(60)
        .regex(/^[^\n]*$/, 'precisa caber em uma linha')
        .overwrite(bareNumber)
        .nullish(),
});

const lineSchema = z.object({
    label: words(300),
    amount: signedMoney.describe('A bonus may have either sign; the other kinds are positive.'),
    kind: z.enum(['discount', 'store', 'bonus']).nullish().describe('By default a discount, or a bonus if negative.'),
});

export const discountSchema = z.object({taxId, month, ...lineSchema.shape});

export const statementSchema = z.object({
    taxId,
    month,
    liters,
    pricePerLiter: price.max(1000, 'não pode passar de 1000'),
    priceDecimals: z.int().min(0).max(10).nullish().describe('How many decimals the price is printed with.'),
    closed: z.boolean(),
    gross: money.nullish().describe('Must be liters x price, within the rounding of the printed price.'),
    net: signedMoney.nullish().describe('Must be gross minus the lines.'),
    discounts: z.array(lineSchema).nullish().describe("Replaces the month's lines; an empty list removes them."),
    paymentDate: date.nullish(),
    pdf: pdf.nullish(),
});

export const itemSchema = z.object({name: words(300), qty: between(0, 10_000_000), unit: words(30), unitPrice: price});

export const purchaseSchema = z.object({taxId, number: words(60), date, items: z.array(itemSchema).min(1)});

export const invoiceSchema = z.object({
    taxId,
    number: words(60),
    issuedAt: date,
    value: money,
    series: words(20).nullish(),
    accessKey: z
        .string()
        .regex(/^[0-9A-Z]{44}$/, 'a chave de acesso tem 44 dígitos')
        .nullish(),
    month: month.nullish(),
    status: z.enum(['pending', 'authorised', 'rejected', 'cancelled']).nullish(),
    kind: z.enum(['milk', 'store', 'other']).nullish(),
    pdf: pdf.nullish(),
});

export const recordsSchema = z
    .strictObject({
        producers: z.array(producerSchema),
        deliveries: z.array(deliverySchema),
        statements: z.array(statementSchema),
        discounts: z.array(discountSchema),
        purchases: z.array(purchaseSchema),
        invoices: z.array(invoiceSchema),
        nfe: z.array(base64).describe('NF-e and cancellation events: the bytes of each XML file, in base64.'),
    })
    .partial();

export type Records = z.output<typeof recordsSchema>;
export type ListName = keyof Records;
export type RecordOf<Name extends ListName> = NonNullable<Records[Name]>[number];
