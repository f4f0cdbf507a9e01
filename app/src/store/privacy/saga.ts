import {put, takeLatest} from 'typed-redux-saga';
import {isDeletionRequest} from '../../factories/account';
import {getState, until, type Saga} from '../effects';
import {syncRequested} from '../records/slice';
import {callServer} from '../session/renewal';
import {forgetRequested, locked} from '../session/slice';
import {selectDeletionDate} from './selectors';
import {deletionConfirmed, deletionFailed, deletionLearnt} from './slice';

function* requestDeletion(): Saga {
    if (!(yield* getState()).link.connected) {
        yield* put(deletionFailed('offline'));
        return;
    }
    const {kind} = yield* callServer({method: 'POST', path: '/privacy/deletion', expect: isDeletionRequest});
    if (kind !== 'ok') {
        yield* put(deletionFailed(kind === 'offline' ? 'unreachable' : kind));
        if (kind === 'refused') {
            return;
        }
        // Perhaps only the reply was lost. If a refresh shows the request, the phone is wiped as was promised.
        yield* put(syncRequested());
        yield* until(state => selectDeletionDate(state) !== undefined);
    }
    yield* put(deletionLearnt('requested'));
    yield* put(forgetRequested());
}

/** A producer who signed in again to see the request must not be left with a copy once the account is gone. */
function* forgetIfDeleted({payload: problem}: ReturnType<typeof locked>): Saga {
    if (problem?.kind === 'notRegistered' && selectDeletionDate(yield* getState())) {
        yield* put(deletionLearnt('done'));
        yield* put(forgetRequested());
    }
}

export function* privacySaga(): Saga {
    yield* takeLatest(locked, forgetIfDeleted);
    yield* takeLatest(deletionConfirmed, requestDeletion);
}
