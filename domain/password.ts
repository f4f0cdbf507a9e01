import {normalizeTaxId} from './taxId';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const TRIES_BEFORE_LOCK = 5;
export const LOCK_SECONDS = 15 * 60;

export type PasswordProblem = 'tooShort' | 'isTaxId' | 'unchanged';

/** Keyboards disagree on whether "ã" is one character or two. */
export function normalizePassword(password: string): string {
    return password.normalize('NFC');
}

export function newPasswordProblem(password: string, current: string, taxId: string): PasswordProblem | null {
    const chosen = normalizePassword(password);
    if (Array.from(chosen).length < MIN_PASSWORD_LENGTH) {
        return 'tooShort';
    }
    if (normalizeTaxId(chosen) === normalizeTaxId(taxId)) {
        return 'isTaxId';
    }
    return chosen === normalizePassword(current) ? 'unchanged' : null;
}
