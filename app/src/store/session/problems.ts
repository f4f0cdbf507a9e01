import type {ErrorCode} from '../../../../domain/api';
import {LOCK_SECONDS} from '../../../../domain/password';
import type {Failure} from '../../services/api';
import type {Lock} from './tries';

export type PlainProblem =
    | Exclude<Failure['kind'], 'refused'>
    | 'notRegistered'
    | 'noPassword'
    | 'temporaryExpired'
    | 'weakPassword'
    | 'firstNeedsSignal'
    /** The phone has no verifier, or cannot read it, and the server is out of reach. */
    | 'cannotCheckHere'
    | 'passwordWasChanged'
    | 'passwordNeeded'
    | 'stillInactive';

export type SessionProblem =
    {kind: PlainProblem} | {kind: 'wrongPassword'; triesLeft: number} | {kind: 'locked'; lock: Lock};

const BY_CODE: Partial<Record<ErrorCode, PlainProblem>> = {
    not_registered: 'notRegistered',
    no_password: 'noPassword',
    temporary_password_expired: 'temporaryExpired',
    weak_password: 'weakPassword',
    cooperative_inactive: 'stillInactive',
};

export function problemOf(failure: Failure, phoneNow: number): SessionProblem {
    if (failure.kind !== 'refused') {
        return {kind: failure.kind};
    }
    const {code, triesLeft = 1, retryAfterSeconds = LOCK_SECONDS} = failure.body;
    if (code === 'locked') {
        return {kind: 'locked', lock: {from: phoneNow, seconds: retryAfterSeconds}};
    }
    return code === 'wrong_password' ? {kind: 'wrongPassword', triesLeft} : {kind: BY_CODE[code] ?? 'serverTrouble'};
}

/** The server's own word that this password does not open this number. */
export function isDenial({kind}: SessionProblem): boolean {
    return ['wrongPassword', 'noPassword', 'temporaryExpired', 'notRegistered'].includes(kind);
}
