import {amountOf, decimalsOf, sum} from './amounts';
import {parseDecimal, type DecimalProblem} from './decimal';
import type {CustomerFields, DraftLine, InvoiceDraft, InvoiceLine, ProductFields} from './entities';
import {formatNumber} from './format';
import {isValidTaxId, normalizeTaxId} from './taxId';

export const MAX_LINES = 100;
/** Customers, and also products, of one producer: the phone keeps them all. */
export const MAX_REGISTRATIONS = 500;
const MAX_LENGTHS = {name: 120, city: 60, address: 200, stateRegistration: 20, code: 60, unit: 20};
/** As many as an NF-e carries. */
const QTY_DECIMALS = 4;
const PRICE_DECIMALS = 10;
const MAX_FIGURE = 10_000_000;
const MAX_TOTAL = 100_000_000_000;

export type FieldProblem =
    DecimalProblem | 'required' | 'tooLong' | 'badTaxId' | 'badNcm' | 'notPositive' | 'tooLarge' | 'tooPrecise';
export type DraftProblem = 'noCustomer' | 'noLines' | 'tooManyLines' | 'badLine' | 'totalTooSmall' | 'totalTooLarge';

/** A form gives text, and a request gives numbers. */
type Given = string | number | null | undefined;
type Rule<T> = (given: Given) => {value: T} | {problem: FieldProblem};
export type Rules<T> = {[Name in keyof T]-?: Rule<T[Name]>};

export interface Checked<T> {
    /** Null while there is any problem. */
    value: T | null;
    problems: Partial<Record<keyof T, FieldProblem>>;
}

function textOf(given: Given): string {
    return String(given ?? '')
        .replace(/\s+/g, ' ')
        .trim();
}

function required<T>(rule: Rule<T>): Rule<T> {
    return given => (textOf(given) ? rule(given) : {problem: 'required'});
}

function optional<T>(rule: Rule<T>): Rule<T | undefined> {
    return given => (textOf(given) ? rule(given) : {value: undefined});
}

function words(maxLength: number): Rule<string> {
    return given => (textOf(given).length > maxLength ? {problem: 'tooLong'} : {value: textOf(given)});
}

function positive(decimals: number): Rule<number> {
    return given => {
        const value = typeof given === 'number' ? given : parseDecimal(textOf(given));
        if (typeof value === 'string') {
            return {problem: value};
        }
        if (value <= 0 || value > MAX_FIGURE) {
            return {problem: value <= 0 ? 'notPositive' : 'tooLarge'};
        }
        return decimalsOf(value) > decimals ? {problem: 'tooPrecise'} : {value};
    };
}

const taxId: Rule<string> = given =>
    isValidTaxId(textOf(given)) ? {value: normalizeTaxId(textOf(given))} : {problem: 'badTaxId'};

const ncmCode: Rule<string> = given => {
    const digits = textOf(given).replace(/[. ]/g, '');
    return /^\d{8}$/.test(digits) ? {value: digits} : {problem: 'badNcm'};
};

export const CUSTOMER_RULES: Rules<CustomerFields> = {
    name: required(words(MAX_LENGTHS.name)),
    taxId: required(taxId),
    city: required(words(MAX_LENGTHS.city)),
    address: optional(words(MAX_LENGTHS.address)),
    stateRegistration: optional(words(MAX_LENGTHS.stateRegistration)),
};

export const PRODUCT_RULES: Rules<ProductFields> = {
    name: required(words(MAX_LENGTHS.name)),
    code: required(words(MAX_LENGTHS.code)),
    unit: required(words(MAX_LENGTHS.unit)),
    price: required(positive(PRICE_DECIMALS)),
    ncm: optional(ncmCode),
};

export const LINE_RULES: Rules<DraftLine> = {
    productId: required(given => ({value: String(given)})),
    qty: required(positive(QTY_DECIMALS)),
    price: PRODUCT_RULES.price,
};

export function checkFields<T>(rules: Rules<T>, given: Partial<Record<keyof T, Given>>): Checked<T> {
    const value = {} as T;
    const problems: Checked<T>['problems'] = {};
    for (const name of Object.keys(rules) as (keyof T)[]) {
        const outcome = rules[name](given[name]);
        if ('problem' in outcome) {
            problems[name] = outcome.problem;
        } else if (outcome.value !== undefined) {
            value[name] = outcome.value;
        }
    }
    return {value: Object.keys(problems).length === 0 ? value : null, problems};
}

/** Each line is rounded on its own, as on an NF-e. */
function totalOf(lines: DraftLine[]): number {
    return sum(lines.map(line => amountOf(line.qty, line.price)));
}

export function invoiceLineOf(line: DraftLine, {name, code, unit, ncm}: Omit<ProductFields, 'price'>): InvoiceLine {
    return {...line, name, code, unit, ncm, total: amountOf(line.qty, line.price)};
}

/** `2,5 kg × R$ 42,90`, with every decimal that goes on the invoice. */
export function formatLine({qty, unit, price}: InvoiceLine): string {
    return `${formatNumber(qty, 0, QTY_DECIMALS)} ${unit} × R$ ${formatNumber(price, 2, PRICE_DECIMALS)}`;
}

export type DraftContent = Pick<InvoiceDraft, 'customerId' | 'lines' | 'total'>;

/** `content` holds the sound lines and their total. It may be sent only when there is no `problem`. */
export function checkDraft(given: {customerId?: string | null; lines: Record<keyof DraftLine, Given>[]}): {
    content: DraftContent;
    problem: DraftProblem | undefined;
} {
    const lines = given.lines.flatMap(line => checkFields(LINE_RULES, line).value ?? []);
    const total = totalOf(lines);
    const faults: [DraftProblem, boolean][] = [
        ['noCustomer', !given.customerId],
        ['noLines', given.lines.length === 0],
        ['tooManyLines', given.lines.length > MAX_LINES],
        ['badLine', lines.length < given.lines.length],
        ['totalTooSmall', total === 0],
        ['totalTooLarge', total > MAX_TOTAL],
    ];
    return {
        content: {customerId: given.customerId ?? '', lines, total},
        problem: faults.find(([, present]) => present)?.[0],
    };
}
