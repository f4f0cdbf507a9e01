import {combineSlices, type UnknownAction} from '@reduxjs/toolkit';
import {assistantSlice} from './assistant/slice';
import {documentsSlice} from './documents/slice';
import {issuanceSlice} from './issuance/slice';
import {linkSlice} from './link/slice';
import {privacySlice} from './privacy/slice';
import {recordsSlice} from './records/slice';
import {accountAttached, sessionSlice, startedOver, wipeStarted} from './session/slice';

const slices = combineSlices(
    linkSlice,
    sessionSlice,
    recordsSlice,
    documentsSlice,
    assistantSlice,
    issuanceSlice,
    privacySlice,
);

export type RootState = ReturnType<typeof slices>;

/** No slice has to remember to clear itself when the producer changes. */
export function reducer(state: RootState | undefined, action: UnknownAction): RootState {
    if (wipeStarted.match(action)) {
        return slices({link: state?.link, privacy: state?.privacy}, action);
    }
    if (startedOver.match(action)) {
        return slices({link: state?.link}, action);
    }
    return slices(accountAttached.match(action) ? {link: state?.link, session: state?.session} : state, action);
}
