import {isAnyOf} from '@reduxjs/toolkit';
import {buffers, channel, type Channel} from 'redux-saga';
import {call, delay, put, race, take} from 'typed-redux-saga';
import {isAccount} from '../../factories/account';
import {isServerTrouble} from '../../services/api';
import type {DocumentRef, DownloadOutcome} from '../../services/types';
import {abortable, getServices, getState, within, type Saga} from '../effects';
import {syncRequested} from '../records/slice';
import {callServer} from '../session/renewal';
import {locked} from '../session/slice';
import {documentRequested, downloadChanged, downloadDismissed, shareSheetOpened, type DownloadProblem} from './slice';

/** Shows progress, and returns when it stalls. */
function* followProgress(path: string, fractions: Channel<number>): Saga {
    const {timing} = yield* getServices();
    let fraction: number | undefined = 0;
    while (fraction !== undefined) {
        yield* put(
            downloadChanged({
                path,
                stage: 'fetching',
                percent: Math.round(100 * Math.min(1, Math.max(0, fraction || 0))),
            }),
        );
        ({fraction} = yield* race({fraction: take(fractions), stalled: delay(timing.stalled)}));
    }
}

function* transfer(document: DocumentRef): Saga<DownloadOutcome> {
    const {files} = yield* getServices();
    const token = (yield* getState()).session.token ?? '';
    const fractions = channel<number>(buffers.sliding(1));
    const {outcome} = yield* race({
        stalled: call(followProgress, document.path, fractions),
        outcome: call(() => abortable(signal => files.download(document, {token, signal, onProgress: fractions.put}))),
    });
    return outcome ?? 'broken';
}

function* download(document: DocumentRef): Saga<DownloadProblem | null> {
    let outcome = (yield* getState()).link.connected ? yield* transfer(document) : 'broken';
    if (outcome === 401 || outcome === 403) {
        // A download hides the reason. An ordinary call learns it, and renews the token or opens the notice.
        const {kind} = yield* callServer({path: '/me', expect: isAccount});
        if (kind !== 'ok') {
            return kind;
        }
        outcome = yield* transfer(document);
    }
    if (outcome === 404) {
        yield* put(syncRequested());
    }
    if (typeof outcome === 'number') {
        return isServerTrouble(outcome) ? 'serverTrouble' : 'refused';
    }
    const broken = (yield* getState()).link.connected ? 'unreachable' : 'offline';
    return ({saved: null, noSpace: 'noSpace', broken} as const)[outcome];
}

function* share(document: DocumentRef): Saga<DownloadProblem | null> {
    const {files, timing} = yield* getServices();
    yield* put(shareSheetOpened());
    return (yield* within(timing.shareSheet, () => files.share(document))) === false ? 'cannotShare' : null;
}

function* finish(document: DocumentRef, downloadProblem: DownloadProblem | null): Saga {
    const problem = downloadProblem ?? (yield* share(document));
    if (problem) {
        const savedCopy = yield* call((yield* getServices()).files.has, document);
        yield* put(downloadChanged({path: document.path, stage: 'failed', problem, savedCopy}));
    }
}

/** A new request replaces a download under way, and is ignored while a share sheet is opening. */
export function* documentsSaga(): Saga {
    let next: unknown;
    while (true) {
        const {payload: document} = documentRequested.match(next) ? next : yield* take(documentRequested.match);
        const {problem, interruption} = yield* race({
            problem: call(() => (document.savedCopy ? null : download(document))),
            interruption: take(isAnyOf(documentRequested, downloadDismissed, locked)),
        });
        next = interruption;
        if (locked.match(interruption)) {
            yield* put(downloadDismissed());
        } else if (!interruption) {
            yield* finish(document, problem as DownloadProblem | null);
        }
    }
}
