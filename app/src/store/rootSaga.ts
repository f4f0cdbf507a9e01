import {all, call, cancel, delay, fork, put, take, takeLatest} from 'typed-redux-saga';
import {assistantSaga} from './assistant/saga';
import {documentsSaga} from './documents/saga';
import {getServices, getState, getVault, type Saga} from './effects';
import {issuanceSaga} from './issuance/saga';
import {linkSaga} from './link/saga';
import {privacySaga} from './privacy/saga';
import {recordsSaga} from './records/saga';
import {endServerSession, wipePhone} from './session/forget';
import {sessionSaga} from './session/saga';
import {accountAttached, forgetRequested, startedOver, wipeStarted} from './session/slice';

/** The features that keep something for one producer, each on that producer's shelf. */
function* producerSagas({payload: producerId}: ReturnType<typeof accountAttached>): Saga {
    const shelf = (yield* getServices()).storage.shelf(producerId);
    yield* all([call(recordsSaga, shelf), call(documentsSaga), call(assistantSaga, shelf), call(issuanceSaga, shelf)]);
}

function* untilForgotten(): Saga {
    yield* takeLatest(accountAttached.match, producerSagas);
    yield* all([call(privacySaga), call(sessionSaga)]);
}

function* everySaga(): Saga {
    yield* fork(linkSaga);
    while (true) {
        const work = yield* fork(untilForgotten);
        yield* take(forgetRequested.match);
        // Cancelled before the wipe, so that no reply still on its way finds a saga to save it.
        yield* cancel(work);
        yield* fork(endServerSession, (yield* getState()).session.token);
        yield* put(wipeStarted());
        yield* wipePhone();
    }
}

/**
 * One uncaught error ends every saga, which would leave screens that never refresh or lock. Reopening would not help,
 * since Android keeps the JavaScript alive. So the app starts over from what is saved, as at a launch.
 */
export function* rootSaga(): Saga {
    while (true) {
        try {
            yield* call(everySaga);
        } catch (error) {
            console.error(error);
            (yield* getVault()).password = null;
            yield* put(startedOver());
            yield* delay((yield* getServices()).timing.firstRetry);
        }
    }
}
