import type {ErrorCode} from '../../../../domain/api';
import type {Failure} from '../../services/api';

export type IssuanceProblem =
    | Failure['kind']
    | 'moduleOff'
    | 'inUse'
    | 'tooMany'
    /** The customer or a product was deleted, from another phone. */
    | 'unregistered'
    | 'phoneFull'
    /** The server's word, after a lost reply, that the draft made no invoice. */
    | 'neverArrived';

const BY_CODE: Partial<Record<ErrorCode, IssuanceProblem>> = {
    fiscal_module_off: 'moduleOff',
    in_use: 'inUse',
    too_large: 'tooMany',
    not_found: 'unregistered',
};

export function issuanceProblemOf(failure: Failure): IssuanceProblem {
    return (failure.kind === 'refused' && BY_CODE[failure.body.code]) || failure.kind;
}
