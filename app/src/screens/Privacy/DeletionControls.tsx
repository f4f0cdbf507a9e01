import {useEffect, type ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {NoticeBar} from '../../components/NoticeBar';
import {Text} from '../../components/Text';
import {privacyText as text} from '../../locales/privacy';
import {useAppSelector} from '../../store/hooks';
import {selectMayRequestDeletion} from '../../store/privacy/selectors';
import {deletionConfirmed, deletionProblemDismissed} from '../../store/privacy/slice';
import {selectAccount} from '../../store/records/selectors';
import {forgetRequested, locked} from '../../store/session/slice';
import {confirmFirst} from '../../utils/confirm';

export function DeletionControls({requested}: {requested: boolean}): ReactElement {
    const dispatch = useDispatch();
    const mayRequest = useAppSelector(selectMayRequestDeletion);
    const statusKnown = useAppSelector(state => selectAccount(state) !== undefined && !state.session.notice);
    const {busy, problem} = useAppSelector(state => state.privacy);
    useEffect(() => () => void dispatch(deletionProblemDismissed()), [dispatch]);

    if (!mayRequest) {
        const askPassword = (): void => void dispatch(locked({kind: 'passwordNeeded'}));
        return (
            <Block>
                <Text variant="strong">{text.needsPassword}</Text>
                <Button kind="secondary" label={text.enterPassword} onPress={askPassword} />
            </Block>
        );
    }
    if (requested) {
        const leave = (): void => confirmFirst(text.leave, () => dispatch(forgetRequested()));
        return (
            <Block>
                <Button kind="danger" label={text.leave.action} onPress={leave} />
            </Block>
        );
    }
    const request = (): void => confirmFirst(text.question, () => dispatch(deletionConfirmed()));
    return (
        <Block>
            {statusKnown && !busy && !problem && <Text variant="strong">{text.notRequested}</Text>}
            <Button kind="danger" label={text.request} busy={busy} onPress={request} />
            {problem && <NoticeBar urgent tone="danger" message={text.problem[problem]} />}
        </Block>
    );
}
