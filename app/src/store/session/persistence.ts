import {shallowEqual} from 'react-redux';
import {call, put} from 'typed-redux-saga';
import {isNumber, isText, orNull, shape} from '../../factories/shapes';
import {PHONE} from '../../services/storage';
import {getServices, getState, until, type Saga} from '../effects';
import type {ClockReading} from '../link/clock';
import {clockRead} from '../link/slice';
import type {RootState} from '../reducer';
import {accountAttached, restored, type Identity, type Notice, type SavedSession} from './slice';
import {currentLock, type Lock, type Tries} from './tries';
import {dropVerifier} from './verifier';

const NAME = 'session';

type Saved = SavedSession & {clock: ClockReading | null};

const isSaved = shape<Saved>({
    identity: orNull(shape<Identity>({id: isText, taxId: isText, name: isText})),
    token: orNull(isText),
    salt: orNull(isText),
    notice: orNull(shape<Notice>({taxId: isText, name: isText, contactText: isText})),
    tries: shape<Tries>({wrong: isNumber, lock: orNull(shape<Lock>({from: isNumber, seconds: isNumber}))}),
    clock: orNull(shape<ClockReading>({now: isNumber, utcOffsetMinutes: isNumber, phoneNow: isNumber})),
});

function toSaved({session: {identity, token, salt, notice, tries}, link: {clock}}: RootState): Saved {
    return {identity, token: identity && token, salt, notice, tries, clock};
}

export function* restoreSession(): Saga {
    const {storage, device} = yield* getServices();
    const stored = yield* call(storage.shelf(PHONE).read, NAME);
    const saved = isSaved(stored) ? stored : undefined;
    if (saved?.identity) {
        yield* put(accountAttached(saved.identity.id));
    } else {
        // On iOS the keystore outlives an uninstall.
        yield* dropVerifier();
    }
    if (!saved) {
        yield* put(restored());
        return;
    }
    const {clock, tries, ...session} = saved;
    if (clock) {
        yield* put(clockRead(clock));
    }
    yield* put(restored({...session, tries: {...tries, lock: currentLock(tries.lock, device.now())}}));
}

export function* keepSessionSaved(): Saga {
    const shelf = (yield* getServices()).storage.shelf(PHONE);
    while (true) {
        const saved = toSaved(yield* getState());
        yield* call(() => (saved.identity || saved.notice ? shelf.write(NAME, saved) : shelf.remove(NAME)));
        yield* until(state => !shallowEqual(toSaved(state), saved));
    }
}
