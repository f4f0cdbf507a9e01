import type {IncomeMonth, IncomeStatement} from '../../../domain/entities';
import {isNumber, isText, listOf, orNull, shape} from './shapes';

const isIncomeMonth = shape<IncomeMonth>({
    month: isText,
    value: isNumber,
    gross: isNumber,
    deductions: isNumber,
    invoiceId: orNull(isText),
    invoiceIds: listOf(isText),
    invoices: listOf(shape<IncomeMonth['invoices'][number]>({id: isText, number: isText, docPath: orNull(isText)})),
    statements: listOf(shape<IncomeMonth['statements'][number]>({month: isText, paymentDate: orNull(isText)})),
});

export const isIncomeStatement = shape<IncomeStatement>({
    id: isText,
    producerId: isText,
    year: isNumber,
    total: isNumber,
    gross: isNumber,
    deductions: isNumber,
    months: listOf(isIncomeMonth),
    pdfPath: orNull(isText),
});
