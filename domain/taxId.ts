import {isValidCnpj} from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import {isValidCpf} from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import type {TaxIdType} from './entities';

export const CPF_LENGTH = 11;
export const CNPJ_LENGTH = 14;

const MASKS: Record<TaxIdType, string> = {CPF: '###.###.###-##', CNPJ: '##.###.###/####-##'};

/** Without the mask, in upper case. A CNPJ may hold letters. */
export function normalizeTaxId(text: string): string {
    return text.replace(/[^0-9a-z]/gi, '').toUpperCase();
}

export function taxIdTypeOf(text: string): TaxIdType {
    return /^\d{0,11}$/.test(normalizeTaxId(text)) ? 'CPF' : 'CNPJ';
}

export function isValidTaxId(text: string): boolean {
    const taxId = normalizeTaxId(text);
    return taxId.length === CPF_LENGTH
        ? isValidCpf(taxId)
        : taxId.length === CNPJ_LENGTH && isValidCnpj(taxId, {version: 2});
}

/** Masks a whole number, or as much of one as has been typed. */
export function formatTaxId(text: string): string {
    const characters = normalizeTaxId(text).split('');
    let masked = '';
    for (const slot of MASKS[taxIdTypeOf(text)]) {
        if (characters.length > 0) {
            masked += slot === '#' ? characters.shift() : slot;
        }
    }
    return masked;
}

/** Enough for the owner to recognise the number, and no more. */
export function concealTaxId(taxId: string): string {
    return formatTaxId(taxId).replace(/^\w+|\w+$/g, part => '*'.repeat(part.length));
}
