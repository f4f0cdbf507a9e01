import {isAnyOf} from '@reduxjs/toolkit';
import {put, take} from 'typed-redux-saga';
import {MINUTE_MS} from '../../../../domain/calendar';
import {shareSheetOpened} from '../documents/slice';
import {getServices, type Saga} from '../effects';
import {foregroundChanged} from '../link/slice';
import {locked} from './slice';

const ABSENCE_MS = 10 * MINUTE_MS;
/** Sending a statement can turn into a long talk with the accountant. A phone left overnight still locks. */
const ABSENCE_AFTER_SHARING_MS = 120 * MINUTE_MS;
const LEAVES_TO_SHARE_WITHIN_MS = 2 * MINUTE_MS;

export function* lockAfterAbsence(): Saga {
    const {device} = yield* getServices();
    let sharedAt = -Infinity;
    let leftAt = device.now();
    while (true) {
        const action = yield* take(isAnyOf(foregroundChanged, shareSheetOpened));
        const now = device.now();
        if (!foregroundChanged.match(action)) {
            sharedAt = now;
        } else if (!action.payload) {
            leftAt = now;
        } else {
            const allowed = leftAt - sharedAt < LEAVES_TO_SHARE_WITHIN_MS ? ABSENCE_AFTER_SHARING_MS : ABSENCE_MS;
            sharedAt = -Infinity;
            // A clock that went back says nothing of how long the phone was left.
            if (now - leftAt > allowed || now < leftAt - MINUTE_MS) {
                yield* put(locked());
            }
        }
    }
}
