import type {Cooperative, Customer, DeletionRequest, Month, Producer, Product} from './entities';

export const ERROR_CODES = [
    'invalid_request',
    'invalid_tax_id',
    'weak_password',
    'wrong_password',
    'no_password',
    'temporary_password_expired',
    'session_expired',
    'invalid_key',
    'cooperative_inactive',
    'password_change_required',
    'fiscal_module_off',
    'https_required',
    'not_registered',
    'not_found',
    'in_use',
    'conflict',
    'too_large',
    'import_refused',
    'locked',
    'too_many_requests',
    'internal',
    'unavailable',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export type CooperativeContact = Pick<Cooperative, 'name' | 'contactText'>;

export interface ErrorBody {
    code: ErrorCode;
    message: string;
    triesLeft?: number;
    retryAfterSeconds?: number;
    cooperativeInactive?: true;
    cooperative?: CooperativeContact;
    token?: string;
}

/** The server's time, and the cooperative's offset from UTC, since a phone can be trusted with neither. */
export interface ServerClock {
    now: number;
    utcOffsetMinutes: number;
}

export interface PasswordReply {
    token: string;
    /** Random bytes for the phone's password verifier: Hermes has no secure random source. */
    salt: string;
}

export interface LoginReply extends PasswordReply {
    producer: Producer;
    mustChangePassword: boolean;
    clock: ServerClock;
}

/** The reply of `GET /me`. */
export interface Account extends Producer {
    cooperative: Cooperative;
    /** The earliest month with any record. */
    firstMonth: Month | null;
    /** The price of every closed statement, so that an estimate never depends on which months are saved. */
    closedPrices: Record<Month, number>;
    deletionRequest: DeletionRequest | null;
}

export interface Catalog {
    customers: Customer[];
    products: Product[];
}

export interface SyncPart {
    key: string;
    hash: string;
    data: unknown;
}

export interface SyncReply {
    parts: SyncPart[];
    more: boolean;
    /** Keys that differ but did not fit in this page. Every other key of the window is now current. */
    pending: string[];
    clock: ServerClock;
}
