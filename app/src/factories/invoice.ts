import type {Invoice, InvoiceLine} from '../../../domain/entities';
import {customerFields, productFields} from './catalog';
import {isNumber, isText, listOf, oneOf, optional, orNull, shape} from './shapes';

export const isInvoice = shape<Invoice>({
    id: isText,
    producerId: isText,
    month: isText,
    number: isText,
    issuedAt: isText,
    value: isNumber,
    direction: oneOf('received', 'issued'),
    status: oneOf('pending', 'authorised', 'rejected', 'cancelled'),
    kind: oneOf('milk', 'store', 'other'),
    rejectReason: orNull(isText),
    docPath: orNull(isText),
    xmlPath: orNull(isText),
    draftId: optional(isText),
    customer: optional(shape<NonNullable<Invoice['customer']>>(customerFields)),
    lines: optional(listOf(shape<InvoiceLine>({...productFields, productId: isText, qty: isNumber, total: isNumber}))),
});
