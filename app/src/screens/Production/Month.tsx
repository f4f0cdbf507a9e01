import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {addDays, monthOf} from '../../../../domain/calendar';
import type {Month, MonthRecords} from '../../../../domain/entities';
import {formatLiters} from '../../../../domain/format';
import {summarizeProduction} from '../../../../domain/production';
import {EmptyState} from '../../components/EmptyState';
import {Headline} from '../../components/Headline';
import {MonthScreen} from '../../components/MonthScreen';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {homeText} from '../../locales/home';
import {productionText as text} from '../../locales/production';
import {useAppSelector} from '../../store/hooks';
import {selectMonth, selectToday} from '../../store/records/selectors';
import type {RootState} from '../../store/reducer';
import type {ScreenProps} from '../../utils/navigation';
import {Chart} from './Chart';
import {DayRow} from './DayRow';

interface Props extends ScreenProps {
    month?: Month;
}

/** Drawn with the first frame. The rest, below the fold, follow at once. */
const FIRST_DAYS = 3;

/** On the first of a month, before its first pickup, yesterday is what there is to see. */
function selectOpeningMonth(state: RootState): Month {
    const today = selectToday(state);
    return monthOf(selectMonth(state, monthOf(today))?.pickups.length ? today : addDays(today, -1));
}

function Deliveries({records}: {records: MonthRecords}): ReactElement {
    const today = useAppSelector(selectToday);
    const {days, liters, dailyAverage} = useMemo(() => summarizeProduction(records.pickups), [records]);
    const drawn = useDeferredValue(Infinity, FIRST_DAYS);
    if (dailyAverage === null) {
        return <EmptyState icon="droplet" title={text.empty} advice={text.emptyAdvice} />;
    }
    const nicknames = {[today]: homeText.today, [addDays(today, -1)]: homeText.yesterday};
    return (
        <>
            <Headline label={text.total} value={formatLiters(liters)} />
            <Row title={text.average} value={formatLiters(dailyAverage)} detail={text.averageBasis(days.length)} />
            <Chart month={records.month} days={days} />
            <SectionHeader title={text.days} />
            {days
                .slice(-drawn)
                .reverse()
                .map(day => (
                    <DayRow key={day.date} day={day} nickname={nicknames[day.date]} />
                ))}
        </>
    );
}

export default function ProductionMonth({componentId, month}: Props): ReactElement {
    const opening = useAppSelector(selectOpeningMonth);
    return (
        <MonthScreen title={homeText.production} backFrom={componentId} opening={month ?? opening}>
            {records => <Deliveries records={records} />}
        </MonthScreen>
    );
}

ProductionMonth.route = 'Production/Month';
