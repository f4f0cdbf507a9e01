import {call} from 'typed-redux-saga';
import {isObject} from '../../factories/shapes';
import {getServices, getVault, within, type Saga} from '../effects';
import {dropVerifier} from './verifier';

/** One try. With no signal the token is gone from the phone all the same, and expires on the server. */
export function* endServerSession(token: string | null): Saga {
    const {api, timing} = yield* getServices();
    if (token) {
        yield* within(timing.action, signal =>
            api.send({method: 'POST', path: '/auth/logout', expect: isObject}, token, signal),
        );
    }
}

/** Empties the keystore, the files, and every shelf but those of `sparedOwners`. */
export function* wipePhone(sparedOwners: string[] = []): Saga {
    const {storage, files} = yield* getServices();
    (yield* getVault()).password = null;
    yield* call(files.clear);
    yield* call(storage.keepOnly, sparedOwners);
    yield* dropVerifier();
}
