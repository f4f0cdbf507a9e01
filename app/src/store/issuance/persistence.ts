import {shallowEqual} from 'react-redux';
import {call, delay, put, race} from 'typed-redux-saga';
import {isUnsent, type Unsent} from '../../factories/unsent';
import type {Shelf} from '../../services/storage';
import {getServices, getState, until, type Saga} from '../effects';
import type {RootState} from '../reducer';
import {unsentRestored, unsentSaved} from './slice';

// Drafts exist nowhere else, so one damaged row must not cost them.
const MAIN = 'unsent';
const SPARE = 'unsent-spare';

function unsentIn({issuance: {drafts, forms}}: RootState): Unsent {
    return {drafts, forms};
}

export function* restoreUnsent(shelf: Shelf): Saga {
    const stored = (yield* call(() => Promise.all([MAIN, SPARE].map(shelf.read)))).find(isUnsent);
    if (stored) {
        yield* put(unsentRestored(stored));
    }
}

export function* saveUnsent(shelf: Shelf): Saga<boolean> {
    const unsent = unsentIn(yield* getState());
    const written = yield* call(shelf.write, MAIN, unsent);
    if (written && !(yield* call(shelf.write, SPARE, unsent))) {
        // An outdated spare could bring back a draft that has been sent.
        yield* call(shelf.remove, SPARE);
    }
    yield* put(unsentSaved(written));
    return written;
}

export function* keepUnsentSaved(shelf: Shelf): Saga {
    const {timing} = yield* getServices();
    let latest = unsentIn(yield* getState());
    let written = true;
    while (true) {
        const changed = call(() => until(state => !shallowEqual(unsentIn(state), latest)));
        yield* written ? changed : race([changed, delay(timing.longestRetry)]);
        latest = unsentIn(yield* getState());
        written = yield* saveUnsent(shelf);
    }
}
