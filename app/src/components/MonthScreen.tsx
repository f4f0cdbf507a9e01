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
    /** Another month was picked. */
    onChange?: () => void;
    children: (records: MonthRecords) => ReactNode;
}

export function MonthScreen({opening, onChange, children, ...frame}: Props): ReactElement {
    const current = useAppSelector(selectCurrentMonth);
    const [month, setMonth] = useState(opening ?? current);
    const records = useAppSelector(state => selectMonth(state, month));

    function pick(picked: Month): void {
        setMonth(picked);
        onChange?.();
    }

    return (
        <DataScreen {...frame} partKey={month} above={<MonthPicker month={month} onChange={pick} />}>
            <Fragment key={month}>{records && children(records)}</Fragment>
        </DataScreen>
    );
}
