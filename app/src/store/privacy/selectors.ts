import {wallTime} from '../../../../domain/calendar';
import type {IsoDate} from '../../../../domain/entities';
import {selectAccount} from '../records/selectors';
import type {RootState} from '../reducer';

/** The day on which deletion was requested, if it was. */
export function selectDeletionDate(state: RootState): IsoDate | undefined {
    const request = selectAccount(state)?.deletionRequest;
    const {clock} = state.link;
    return request && clock ? wallTime({...clock, now: Date.parse(request.requestedAt)}).date : undefined;
}

/** The cooperative notice also opens for someone who has not shown the password. */
export function selectMayRequestDeletion({session}: RootState): boolean {
    return session.identity ? session.unlocked : session.token !== null;
}
