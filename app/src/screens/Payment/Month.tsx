import type {ReactElement} from 'react';
import type {Month} from '../../../../domain/entities';
import {MonthScreen} from '../../components/MonthScreen';
import {homeText} from '../../locales/home';
import {useAppSelector} from '../../store/hooks';
import {selectLatestMonth} from '../../store/records/selectors';
import type {ScreenProps} from '../../utils/navigation';
import {ClosedMonth} from './ClosedMonth';
import {OpenMonth} from './OpenMonth';

interface Props extends ScreenProps {
    /** The latest with a statement, unless given. */
    month?: Month;
}

export default function PaymentMonth({componentId, month}: Props): ReactElement {
    const latest = useAppSelector(state => selectLatestMonth(state, records => records.statement !== null));
    return (
        <MonthScreen title={homeText.payment} backFrom={componentId} opening={month ?? latest}>
            {records =>
                records.statement?.closed ? (
                    <ClosedMonth records={records} statement={records.statement} />
                ) : (
                    <OpenMonth records={records} />
                )
            }
        </MonthScreen>
    );
}

PaymentMonth.route = 'Payment/Month';
