import type {RootState} from '../reducer';

export type Stage = 'starting' | 'signIn' | 'notice' | 'choosePassword' | 'open';

export function selectStage({session}: RootState): Stage {
    if (!session.restored) {
        return 'starting';
    }
    if (session.noticeShown) {
        return 'notice';
    }
    if (!session.unlocked) {
        return 'signIn';
    }
    return session.mustChangePassword ? 'choosePassword' : 'open';
}

export function selectMayRead({session}: RootState): boolean {
    return session.unlocked && !session.mustChangePassword;
}

export function selectTaxId({session}: RootState): string | undefined {
    return (session.identity ?? session.notice)?.taxId;
}
