import type {RootState} from '../reducer';

export function selectDraftCount(state: RootState): number {
    return Object.keys(state.issuance).length;
}
