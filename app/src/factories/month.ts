import type {PaymentStatement, Pickup, PurchaseItem, StatementLine, StorePurchase} from '../../../domain/entities';
import type {PackedMonth} from '../../../domain/sync';
import {isInvoice} from './invoice';
import {isFlag, isNumber, isText, listOf, oneOf, orNull, shape} from './shapes';

export const isPickup = shape<Pickup>({
    date: isText,
    shift: oneOf('morning', 'afternoon'),
    liters: isNumber,
    tempC: orNull(isNumber),
    time: orNull(isText),
    tank: orNull(isText),
});

export const isStatement = shape<PaymentStatement>({
    id: isText,
    producerId: isText,
    month: isText,
    liters: isNumber,
    pricePerLiter: isNumber,
    gross: isNumber,
    discounts: listOf(
        shape<StatementLine>({label: isText, amount: isNumber, kind: oneOf('discount', 'store', 'bonus')}),
    ),
    net: isNumber,
    closed: isFlag,
    paymentDate: orNull(isText),
    pdfPath: orNull(isText),
});

export const isPurchase = shape<StorePurchase>({
    id: isText,
    producerId: isText,
    number: isText,
    date: isText,
    items: listOf(shape<PurchaseItem>({name: isText, qty: isNumber, unit: isText, unitPrice: isNumber})),
    total: isNumber,
});

export const isPackedMonth = shape<PackedMonth>({
    month: isText,
    pickups: shape<PackedMonth['pickups']>({
        day: listOf(isNumber),
        afternoon: listOf(isNumber),
        liters: listOf(isNumber),
        tempC: listOf(orNull(isNumber)),
        time: listOf(orNull(isText)),
        tank: listOf(orNull(isText)),
    }),
    statement: orNull(isStatement),
    invoices: listOf(isInvoice),
    purchases: listOf(isPurchase),
});
