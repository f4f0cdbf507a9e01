import {CNPJ_LENGTH, CPF_LENGTH, formatTaxId, isValidTaxId, normalizeTaxId} from '../../../../domain/taxId';
import {Illegible} from './findings';
import {readCode} from './numbers';

/** A field as wide as a CNPJ pads a CPF with zeros. A real CNPJ that starts so has a low branch number: `/0001`. */
const PADDED_CPF = /^000(?!\d{5}000)(\d{11})$/;

/** The numbers that the text could be, given that a spreadsheet eats leading zeros. A CPF comes first. */
export function taxIdsFitting(text: string): string[] {
    const code = readCode(text).replace(PADDED_CPF, '$1');
    const given = normalizeTaxId(code);
    const masked = /-\d\d$/.test(code) && isValidTaxId(given);
    const padded = masked ? [given] : [CPF_LENGTH, CNPJ_LENGTH].map(length => given.padStart(length, '0'));
    const fitting = [...new Set(padded)].filter(isValidTaxId);
    if (fitting.length === 0) {
        throw new Illegible('não é um CPF ou CNPJ válido');
    }
    return fitting;
}

/** Between a CPF and a CNPJ that both fit: the member's, else the CPF. */
export function chooseTaxId(text: string, [cpf, cnpj]: string[], members: Set<string>): string {
    if (members.has(cpf!) && members.has(cnpj!) && normalizeTaxId(text) !== cpf) {
        throw new Illegible(`pode ser ${formatTaxId(cpf!)} ou ${formatTaxId(cnpj!)}; escreva o número completo`);
    }
    return members.has(cnpj!) && !members.has(cpf!) ? cnpj! : cpf!;
}
