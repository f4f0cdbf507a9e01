import {z} from 'zod';
import {isMonth} from '../../../domain/calendar';
import {isValidTaxId, normalizeTaxId} from '../../../domain/taxId';
import {Refusal} from '../errors';

z.config(z.locales.ptBR());

export function parse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
    const result = schema.safeParse(value);
    if (!result.success) {
        const issues = result.error.issues.slice(0, 5);
        const message = issues.map(issue => `${issue.path.join('.') || 'pedido'}: ${issue.message}`).join('; ');
        throw new Refusal('invalid_request', {message});
    }
    return result.data;
}

/** Text that PostgreSQL can store: it refuses NUL, and half a surrogate pair in JSON. */
export function textSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .max(maxLength)
        .refine(text => !/[\0\p{Surrogate}]/u.test(text), 'contém um caractere inválido');
}

export const monthSchema = z.string().refine(isMonth, 'use o formato AAAA-MM');
export const taxIdSchema = z.string().max(30).refine(isValidTaxId, 'CPF ou CNPJ inválido').overwrite(normalizeTaxId);

/** A malformed id names nothing, like another producer's. */
export function recordId(value: unknown): string {
    const result = z.guid().safeParse(value);
    if (!result.success) {
        throw new Refusal('not_found');
    }
    return result.data;
}
