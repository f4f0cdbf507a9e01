import type {ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {ACCOUNT_KEY} from '../../../../domain/sync';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {CooperativeContact} from '../../components/CooperativeContact';
import {selectUpdatedText} from '../../components/Freshness';
import {NoticeBar} from '../../components/NoticeBar';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {APP_NAME} from '../../locales/common';
import {noticeText as text} from '../../locales/notice';
import {useAppSelector} from '../../store/hooks';
import {noticeCheckRequested} from '../../store/session/slice';
import {goTo, type ScreenProps} from '../../utils/navigation';
import {AnotherNumberLink} from './AnotherNumberLink';
import {ProblemBar} from './ProblemBar';

/** For a producer whose cooperative does not use the app. */
export default function SignInNotice({componentId}: ScreenProps): ReactElement {
    const dispatch = useDispatch();
    const {notice, unlocked, busy} = useAppSelector(state => state.session);
    const updated = useAppSelector(state => selectUpdatedText(state, ACCOUNT_KEY));
    return (
        <Screen title={APP_NAME}>
            <NoticeBar tone="warning" message={text.heading} />
            <Block>
                <Text>{text.advice}</Text>
                {notice && <CooperativeContact contact={notice} />}
                <Button
                    kind="secondary"
                    icon="refresh-cw"
                    label={text.checkAgain}
                    busy={busy !== null}
                    onPress={() => dispatch(noticeCheckRequested())}
                />
                <ProblemBar />
            </Block>
            {unlocked && updated !== undefined && (
                <Row
                    icon="archive"
                    title={text.seeSaved}
                    detail={updated}
                    onPress={() => goTo(componentId, 'Home/Overview', {fromNotice: true})}
                />
            )}
            <Row icon="shield" title={text.privacy} onPress={() => goTo(componentId, 'Privacy/Summary')} />
            <Block>
                <AnotherNumberLink />
            </Block>
        </Screen>
    );
}

SignInNotice.route = 'SignIn/Notice';
