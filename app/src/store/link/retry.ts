import {delay, race, take} from 'typed-redux-saga';
import type {Result} from '../../services/api';
import {getServices, until, type Saga} from '../effects';
import {connectionChanged} from './slice';

const LONGEST_ASKED_WAIT_SECONDS = 15 * 60;

/** Undefined when there is no point in trying again. */
function askedWaitSeconds(result: Result<unknown>): number | undefined {
    switch (result.kind) {
        case 'ok':
            return undefined;
        case 'refused':
            return result.body.retryAfterSeconds;
        case 'serverTrouble':
            return result.retryAfterSeconds ?? 0;
        default:
            return 0;
    }
}

/** The one owner of retries: backoff with jitter, paused in the background, cut short by a change of connection. */
export function* persistently<T>(attempt: () => Saga<Result<T>>): Saga<Result<T>> {
    const {timing} = yield* getServices();
    for (let failures = 0; ; failures++) {
        const result = yield* attempt();
        const asked = askedWaitSeconds(result);
        if (asked === undefined) {
            return result;
        }
        const backoff =
            result.kind === 'offline'
                ? timing.longestRetry
                : Math.min(timing.longestRetry, timing.firstRetry * 2 ** failures);
        const wait = Math.min(asked, LONGEST_ASKED_WAIT_SECONDS) * 1000 + backoff * (0.5 + Math.random() / 2);
        yield* race([delay(wait), take(connectionChanged.match)]);
        yield* until(state => state.link.foreground);
    }
}
