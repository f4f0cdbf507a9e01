import type {ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {addDays, monthOf} from '../../../../domain/calendar';
import {ACCOUNT_KEY} from '../../../../domain/sync';
import {concealTaxId} from '../../../../domain/taxId';
import {DataScreen} from '../../components/DataScreen';
import {NoticeBar} from '../../components/NoticeBar';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {APP_NAME} from '../../locales/common';
import {homeText as text} from '../../locales/home';
import {passwordText} from '../../locales/password';
import {useAppSelector} from '../../store/hooks';
import {selectAccount, selectToday} from '../../store/records/selectors';
import {locked} from '../../store/session/slice';
import {goTo, type ScreenProps} from '../../utils/navigation';
import {DayCards} from './DayCards';
import {EstimateCard} from './EstimateCard';
import {FeatureGrid} from './FeatureGrid';

interface Props extends ScreenProps {
    /** Opened from the cooperative notice, to read what was saved. */
    fromNotice?: boolean;
}

export default function HomeOverview({componentId, fromNotice}: Props): ReactElement {
    const dispatch = useDispatch();
    const today = useAppSelector(selectToday);
    const identity = useAppSelector(state => state.session.identity);
    const account = useAppSelector(selectAccount);
    const month = monthOf(today);
    const days = [
        {label: text.today, date: today},
        {label: text.yesterday, date: addDays(today, -1)},
    ];

    const menu = (
        <>
            <FeatureGrid componentId={componentId} />
            <SectionHeader title={text.account} />
            {identity && (
                <Row
                    strong
                    title={account?.name ?? identity.name}
                    detail={[concealTaxId(identity.taxId), account?.cooperative.name].filter(Boolean).join('\n')}
                />
            )}
            {!fromNotice && (
                <Row
                    icon="key"
                    title={passwordText.changeTitle}
                    onPress={() => goTo(componentId, 'SignIn/Password', {voluntary: true})}
                />
            )}
            <Row icon="lock" title={text.lock} onPress={() => dispatch(locked())} />
        </>
    );

    return (
        <DataScreen
            title={APP_NAME}
            backFrom={fromNotice ? componentId : undefined}
            partKey={ACCOUNT_KEY}
            alsoShows={days.map(day => monthOf(day.date))}
            below={menu}>
            {account?.deletionStatus === 'requested' && <NoticeBar tone="info" message={text.deletionRequested} />}
            <DayCards days={days} onOpen={day => goTo(componentId, 'Production/Month', {day})} />
            <EstimateCard month={month} onPress={() => goTo(componentId, 'Payment/Month', {month})} />
        </DataScreen>
    );
}

HomeOverview.route = 'Home/Overview';
