import type {ReactElement} from 'react';
import {yearOf} from '../../../domain/calendar';
import {commonText} from '../locales/common';
import {useAppSelector} from '../store/hooks';
import {selectFirstMonth, selectToday} from '../store/records/selectors';
import {Stepper} from './Stepper';
import {Text} from './Text';

interface Props {
    year: number;
    onChange: (year: number) => void;
}

export function YearPicker({year, onChange}: Props): ReactElement {
    const first = yearOf(useAppSelector(selectFirstMonth));
    const last = yearOf(useAppSelector(selectToday));
    return (
        <Stepper
            labels={[commonText.previousYear, commonText.nextYear]}
            atStart={year <= first}
            atEnd={year >= last}
            onStep={by => onChange(year + by)}>
            <Text variant="heading" centered aria-live="polite">
                {year}
            </Text>
        </Stepper>
    );
}
