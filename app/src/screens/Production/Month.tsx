import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {addDays, monthOf} from '../../../../domain/calendar';
import type {IsoDate, Month, MonthRecords} from '../../../../domain/entities';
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
    /** Opens on this day. */
    day?: IsoDate;
}

/** Drawn with the first frame. The rest, below the fold, follow at once. */
const FIRST_DAYS = 3;

/** On the first of a month, before its first pickup, yesterday is what there is to see. */
function selectOpeningMonth(state: RootState): Month {
    const today = selectToday(state);
    return monthOf(selectMonth(state, monthOf(today))?.pickups.length ? today : addDays(today, -1));
}

function Deliveries({records, sought}: {records: MonthRecords; sought?: IsoDate}): ReactElement {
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
                    <DayRow key={day.date} day={day} nickname={nicknames[day.date]} sought={day.date === sought} />
                ))}
        </>
    );
}

export default function ProductionMonth({componentId, day}: Props): ReactElement {
    const opening = useAppSelector(selectOpeningMonth);
    const [sought, setSought] = useState(day);
    return (
        <MonthScreen
            title={homeText.production}
            backFrom={componentId}
            opening={day ? monthOf(day) : opening}
            onChange={() => setSought(undefined)}>
            {records => <Deliveries records={records} sought={sought} />}
        </MonthScreen>
    );
}

ProductionMonth.route = 'Production/Month';
