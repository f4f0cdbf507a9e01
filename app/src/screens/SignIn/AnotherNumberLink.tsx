import type {ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {signInText as text} from '../../locales/signIn';
import {useAppSelector} from '../../store/hooks';
import {selectDraftCount} from '../../store/issuance/selectors';
import {forgetRequested} from '../../store/session/slice';
import {confirmFirst} from '../../utils/confirm';

/** Wipes the phone. It asks first when that would cost something that signing in again cannot bring back at once. */
export function AnotherNumberLink(): ReactElement {
    const dispatch = useDispatch();
    const drafts = useAppSelector(selectDraftCount);
    const wouldBeStranded = useAppSelector(({link, session}) => !link.connected && session.identity !== null);
    const forget = (): void => void dispatch(forgetRequested());

    function press(): void {
        if (drafts > 0) {
            confirmFirst(
                {title: text.draftsTitle, message: text.draftsWarning(drafts), action: text.eraseAndSwitch},
                forget,
            );
        } else if (wouldBeStranded) {
            confirmFirst(
                {title: text.noSignalTitle, message: text.noSignalWarning, action: text.eraseAndSwitch},
                forget,
            );
        } else {
            forget();
        }
    }

    return <Button kind="link" label={text.another} onPress={press} />;
}
