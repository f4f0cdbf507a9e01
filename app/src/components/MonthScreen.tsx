import {Fragment, useState, type ReactElement, type ReactNode} from 'react';
import type {Month, MonthRecords} from '../../../domain/entities';
import {useAppSelector} from '../store/hooks';
import {selectCurrentMonth, selectMonth} from '../store/records/selectors';
import {DataScreen} from './DataScreen';
import {MonthPicker} from './MonthPicker';

interface Props {
    title: string;
    backFrom: string;
    /** The month that it opens on. This one unless given. */
    opening?: Month;
    children: (records: MonthRecords) => ReactNode;
}

export function MonthScreen({opening, children, ...frame}: Props): ReactElement {
    const current = useAppSelector(selectCurrentMonth);
    const [month, setMonth] = useState(opening ?? current);
    const records = useAppSelector(state => selectMonth(state, month));
    return (
        <DataScreen {...frame} partKey={month} above={<MonthPicker month={month} onChange={setMonth} />}>
            <Fragment key={month}>{records && children(records)}</Fragment>
        </DataScreen>
    );
}
