/** `YYYY-MM-DD`, in the cooperative's time zone. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type Month = string;

export type TaxIdType = 'CPF' | 'CNPJ';
export type Shift = 'morning' | 'afternoon';

export interface Producer {
    id: string;
    taxId: string;
    taxIdType: TaxIdType;
    name: string;
    cooperativeId: string;
    fiscalModule: boolean;
    deletionStatus: 'none' | 'requested' | 'done';
}

export interface Cooperative {
    id: string;
    name: string;
    contactText: string;
}

/** What the producer sees of one delivery. A shift can have several. */
export interface Pickup {
    date: IsoDate;
    shift: Shift;
    liters: number;
    tempC: number | null;
    /** `HH:mm`. */
    time: string | null;
    tank: string | null;
}

export interface Delivery extends Pickup {
    id: string;
    producerId: string;
    recordedAt: string;
}

export type LineKind = 'discount' | 'store' | 'bonus';

export interface StatementLine {
    label: string;
    /** Negative for a bonus. */
    amount: number;
    kind: LineKind;
}

export interface PaymentStatement {
    id: string;
    producerId: string;
    month: Month;
    liters: number;
    pricePerLiter: number;
    gross: number;
    discounts: StatementLine[];
    net: number;
    closed: boolean;
    paymentDate: IsoDate | null;
    pdfPath: string | null;
}

export type InvoiceStatus = 'pending' | 'authorised' | 'rejected' | 'cancelled';
export type InvoiceKind = 'milk' | 'store' | 'other';

export interface InvoiceLine {
    productId: string;
    name: string;
    code: string;
    unit: string;
    ncm?: string;
    qty: number;
    price: number;
    total: number;
}

export interface Invoice {
    id: string;
    producerId: string;
    month: Month;
    /** Empty until an invoice issued from the phone is authorised. */
    number: string;
    issuedAt: IsoDate;
    value: number;
    direction: 'received' | 'issued';
    status: InvoiceStatus;
    kind: InvoiceKind;
    rejectReason: string | null;
    docPath: string | null;
    xmlPath: string | null;
    /** This and the next two are on issued invoices only, as they were when sent. */
    draftId?: string;
    customer?: CustomerFields & {id: string};
    lines?: InvoiceLine[];
}

export interface IncomeMonth {
    month: Month;
    /** The net received. */
    value: number;
    gross: number;
    /** Discounts less bonuses, so that value = gross - deductions. */
    deductions: number;
    invoiceId: string | null;
    invoiceIds: string[];
    invoices: Pick<Invoice, 'id' | 'number' | 'docPath'>[];
    /** The statements counted here. One without a payment date stands in its own month. */
    statements: Pick<PaymentStatement, 'month' | 'paymentDate'>[];
}

export interface IncomeFigures {
    year: number;
    total: number;
    gross: number;
    deductions: number;
    months: IncomeMonth[];
}

export interface IncomeStatement extends IncomeFigures {
    id: string;
    producerId: string;
    pdfPath: string | null;
}

export interface PurchaseItem {
    name: string;
    qty: number;
    unit: string;
    unitPrice: number;
}

export interface StorePurchase {
    id: string;
    producerId: string;
    /** The store's own number for the purchase. */
    number: string;
    date: IsoDate;
    items: PurchaseItem[];
    total: number;
}

export interface CustomerFields {
    name: string;
    taxId: string;
    city: string;
    address?: string;
    stateRegistration?: string;
}

export interface Customer extends CustomerFields {
    id: string;
    producerId: string;
}

export interface ProductFields {
    name: string;
    code: string;
    unit: string;
    price: number;
    ncm?: string;
}

export interface Product extends ProductFields {
    id: string;
    producerId: string;
}

export interface DraftLine {
    productId: string;
    qty: number;
    price: number;
}

export interface InvoiceDraft {
    id: string;
    customerId: string;
    lines: DraftLine[];
    total: number;
    createdAt: string;
}

export interface ChatMessage {
    id: string;
    role: 'user' | 'assistant';
    text: string;
    at: string;
}

export interface DeletionRequest {
    id: string;
    producerId: string;
    requestedAt: string;
    status: 'requested' | 'done';
}

/** Everything a producer has in one month. */
export interface MonthRecords {
    month: Month;
    pickups: Pickup[];
    statement: PaymentStatement | null;
    invoices: Invoice[];
    purchases: StorePurchase[];
}
