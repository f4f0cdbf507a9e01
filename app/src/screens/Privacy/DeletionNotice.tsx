import type {ReactElement} from 'react';
import {NoticeBar} from '../../components/NoticeBar';
import {privacyText} from '../../locales/privacy';
import {useAppSelector} from '../../store/hooks';

/** On the sign-in screen, after the wipe that follows a deletion request. */
export function DeletionNotice(): ReactElement | null {
    const status = useAppSelector(state => state.privacy.wipedFor);
    return status && <NoticeBar urgent tone="success" message={privacyText.wiped[status]} />;
}
