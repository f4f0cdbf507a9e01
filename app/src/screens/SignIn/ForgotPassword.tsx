import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {CooperativeContact} from '../../components/CooperativeContact';
import {NoticeBar} from '../../components/NoticeBar';
import {signInText} from '../../locales/signIn';
import {useAppSelector} from '../../store/hooks';
import {selectAccount} from '../../store/records/selectors';

export function ForgotPassword(): ReactElement {
    const [open, setOpen] = useState(false);
    const cooperative = useAppSelector(state => selectAccount(state)?.cooperative);
    return (
        <>
            <Button kind="link" label={signInText.forgot} onPress={() => setOpen(!open)} />
            {open && <NoticeBar urgent tone="info" message={signInText.forgotHelp} />}
            {open && cooperative && <CooperativeContact contact={cooperative} />}
        </>
    );
}
