import {LOCK_SECONDS, TRIES_BEFORE_LOCK} from '../../../../domain/password';

/** Moving the clock can end a lock early, so this many wrong passwords end offline sign-in altogether. */
export const TRIES_BEFORE_DISTRUST = 2 * TRIES_BEFORE_LOCK;

/** By the phone's own clock. */
export interface Lock {
    from: number;
    seconds: number;
}

export interface Tries {
    wrong: number;
    lock: Lock | null;
}

export const NO_TRIES: Tries = {wrong: 0, lock: null};

export function afterWrongPassword({wrong}: Tries, now: number): Tries {
    return {wrong: wrong + 1, lock: (wrong + 1) % TRIES_BEFORE_LOCK === 0 ? {from: now, seconds: LOCK_SECONDS} : null};
}

export function triesLeft({wrong}: Tries): number {
    return TRIES_BEFORE_LOCK - (wrong % TRIES_BEFORE_LOCK);
}

export function secondsLeft({from, seconds}: Lock, now: number): number {
    return Math.max(0, Math.ceil(seconds - Math.max(0, now - from) / 1000));
}

/** Null once it is over. A clock that was set back restarts the lock, rather than stretching it by years. */
export function currentLock(lock: Lock | null, now: number): Lock | null {
    return lock && secondsLeft(lock, now) > 0 ? {...lock, from: Math.min(lock.from, now)} : null;
}
