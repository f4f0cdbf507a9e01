import {pbkdf2} from '@noble/hashes/pbkdf2';
import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {put} from 'typed-redux-saga';
import {normalizePassword} from '../../../../domain/password';
import {getServices, getState, within, type Saga} from '../effects';
import {verifierChanged} from './slice';

// Hermes has no JIT, so no bearable number of rounds would be strong. The keystore is what protects the verifier.
const ROUNDS = 64;

function verifierOf(password: string, salt: string): string {
    return `${salt}:${bytesToHex(pbkdf2(sha256, normalizePassword(password), salt, {c: ROUNDS, dkLen: 32}))}`;
}

/** A keystore that fails or hangs gives `unknown`, never a wrong password. */
export function* checkOnPhone(password: string): Saga<'match' | 'mismatch' | 'unknown'> {
    const {keystore, timing} = yield* getServices();
    const {salt} = (yield* getState()).session;
    const stored = salt && (yield* within(timing.keystore, keystore.read));
    if (!salt || !stored?.startsWith(`${salt}:`)) {
        return 'unknown';
    }
    return stored === verifierOf(password, salt) ? 'match' : 'mismatch';
}

export function* saveVerifier(password: string, salt: string): Saga {
    const {keystore, timing} = yield* getServices();
    yield* put(verifierChanged(salt));
    yield* within(timing.keystore, () => keystore.write(verifierOf(password, salt)));
}

export function* dropVerifier(): Saga {
    const {keystore, timing} = yield* getServices();
    yield* put(verifierChanged(null));
    yield* within(timing.keystore, keystore.clear);
}
