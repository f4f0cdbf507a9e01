import type {Catalog} from '../../../domain/api';
import {asTyped} from '../../../domain/decimal';
import type {Customer, Invoice, Product} from '../../../domain/entities';
import {formatTaxId} from '../../../domain/taxId';
import {isText, listOf, mapOf, orNull, shape} from './shapes';

/** The figures are text, exactly as typed so far. */
export interface TypedLine {
    key: string;
    productId: string;
    qty: string;
    price: string;
}

export interface Draft {
    id: string;
    customerId: string | null;
    lines: TypedLine[];
    /** The id under which it was sent. While there is one the draft is frozen, since it may already be an invoice. */
    sendId: string | null;
}

export type TypedFields = Record<string, string>;

/** All that the producer has typed and the server does not have. */
export interface Unsent {
    drafts: Record<string, Draft>;
    /** Customers and products being typed. */
    forms: Record<string, TypedFields>;
}

const isTypedLine = shape<TypedLine>({key: isText, productId: isText, qty: isText, price: isText});
const isDraft = shape<Draft>({
    id: isText,
    customerId: orNull(isText),
    lines: listOf(isTypedLine),
    sendId: orNull(isText),
});

export const isUnsent = shape<Unsent>({drafts: mapOf(isDraft), forms: mapOf(mapOf(isText))});

/** A record as its form shows it, in the form's order. With no record the fields are blank. */
export function typedFieldsOf(kind: keyof Catalog, record: Partial<Customer & Product> = {}): TypedFields {
    const {name = '', taxId = '', city = '', address = '', stateRegistration = ''} = record;
    const {code = '', unit = '', price, ncm = ''} = record;
    return kind === 'customers'
        ? {name, taxId: formatTaxId(taxId), city, address, stateRegistration}
        : {name, code, unit, price: price === undefined ? '' : asTyped(price, 2), ncm};
}

export function blankDraft(id: string): Draft {
    return {id, customerId: null, lines: [], sendId: null};
}

/** Its id follows the invoice's, so that asking twice to correct an invoice opens the same draft. */
export function correctionOf({id, customer, lines = []}: Invoice): Draft {
    return {
        ...blankDraft(`correction-${id}`),
        customerId: customer?.id ?? null,
        lines: lines.map(({productId, qty, price}, index) => ({
            key: String(index),
            productId,
            qty: asTyped(qty),
            price: asTyped(price, 2),
        })),
    };
}
