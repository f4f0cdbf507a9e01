import {Fragment, type ReactElement} from 'react';
import {formatDate} from '../../../../domain/format';
import {Block} from '../../components/Block';
import {CooperativeContact} from '../../components/CooperativeContact';
import {NoticeBar} from '../../components/NoticeBar';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {homeText} from '../../locales/home';
import {privacyText as text} from '../../locales/privacy';
import {useAppSelector} from '../../store/hooks';
import {selectDeletionDate} from '../../store/privacy/selectors';
import {selectAccount} from '../../store/records/selectors';
import type {ScreenProps} from '../../utils/navigation';
import {DeletionControls} from './DeletionControls';

export default function PrivacySummary({componentId}: ScreenProps): ReactElement {
    const requestedOn = useAppSelector(selectDeletionDate);
    const contact = useAppSelector(state => state.session.notice ?? selectAccount(state)?.cooperative);
    return (
        <Screen title={homeText.privacy} backFrom={componentId}>
            {requestedOn !== undefined && (
                <NoticeBar tone="warning" icon="clock" message={text.requestedOn(formatDate(requestedOn))} />
            )}
            <NoticeBar tone="info" icon="shield" message={text.promise} />
            {text.summary.map(({title, body}) => (
                <Fragment key={title}>
                    <SectionHeader title={title} />
                    <Block>
                        <Text>{body}</Text>
                    </Block>
                </Fragment>
            ))}
            <DeletionControls requested={requestedOn !== undefined} />
            {contact && (
                <>
                    <SectionHeader title={text.contact} />
                    <Block>
                        <CooperativeContact contact={contact} />
                    </Block>
                </>
            )}
        </Screen>
    );
}

PrivacySummary.route = 'Privacy/Summary';
