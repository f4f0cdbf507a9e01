import type {z} from 'zod';
import {checkFields, MAX_LINES, type DraftProblem, type FieldProblem, type Rules} from '../../../domain/issuance';
import {found, Refusal} from '../errors';
import {textSchema} from '../http/input';

const FIELD_PROBLEMS: Record<FieldProblem, string> = {
    required: 'é obrigatório',
    tooLong: 'é longo demais',
    badTaxId: 'CPF ou CNPJ inválido',
    badNcm: 'o NCM tem 8 dígitos',
    notANumber: 'não é um número',
    ambiguous: 'pode ser lido de duas formas',
    notPositive: 'precisa ser maior que zero',
    tooLarge: 'é alto demais',
    tooPrecise: 'tem casas decimais demais',
};

export const DRAFT_PROBLEMS: Record<DraftProblem, string> = {
    noCustomer: 'A nota precisa de um cliente.',
    noLines: 'A nota precisa de ao menos um produto.',
    tooManyLines: `A nota pode ter até ${MAX_LINES} linhas.`,
    badLine: 'Cada linha precisa de quantidade e preço maiores que zero.',
    totalTooSmall: 'O total precisa ser de ao menos R$ 0,01.',
    totalTooLarge: 'O total é alto demais.',
};

export const clientIdSchema = textSchema(100).min(1);

/** Only the type: the domain's rules say what a field needs. */
export const fieldSchema: z.ZodType<string | null | undefined> = textSchema(1000).nullish();

/** An id in a path. A malformed one names nothing. */
export function clientId(value: unknown): string {
    return found(clientIdSchema.safeParse(value).data);
}

export function accepted<T>(rules: Rules<T>, given: Parameters<typeof checkFields<T>>[1], prefix = ''): T {
    const {value, problems} = checkFields(rules, given);
    if (!value) {
        const named = Object.entries(problems) as [string, FieldProblem][];
        const message = named.map(([name, problem]) => `${prefix}${name}: ${FIELD_PROBLEMS[problem]}`).join('; ');
        throw new Refusal('invalid_request', {message});
    }
    return value;
}
