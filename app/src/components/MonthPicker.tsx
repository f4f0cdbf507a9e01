import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {addMonths, monthsOfYear, yearOf} from '../../../domain/calendar';
import type {Month} from '../../../domain/entities';
import {commonText} from '../locales/common';
import {capitalized, monthLabel, shortMonthName} from '../locales/dates';
import {useAppSelector} from '../store/hooks';
import {selectCurrentMonth, selectFirstMonth} from '../store/records/selectors';
import {colors, RADIUS, space} from '../styles/theme';
import {Icon} from './Icon';
import {Stepper} from './Stepper';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {YearPicker} from './YearPicker';

interface Props {
    month: Month;
    onChange: (month: Month) => void;
}

const styles = StyleSheet.create({
    label: {flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: RADIUS},
    grid: {flexDirection: 'row', flexWrap: 'wrap', padding: space.s, backgroundColor: colors.section},
    cell: {width: '33.33%', padding: space.xs},
    month: {borderRadius: RADIUS, backgroundColor: colors.page},
    chosen: {backgroundColor: colors.primary},
});

/** Arrows for the neighbouring months. Tapping the name lays out a whole year. */
export function MonthPicker({month, onChange}: Props): ReactElement {
    const first = useAppSelector(selectFirstMonth);
    const last = useAppSelector(selectCurrentMonth);
    const [openYear, setOpenYear] = useState<number | null>(null);
    const label = capitalized(monthLabel(month));
    const offered = openYear === null ? [] : monthsOfYear(openYear).filter(other => other >= first && other <= last);

    function choose(chosen: Month): void {
        setOpenYear(null);
        onChange(chosen);
    }

    return (
        <>
            <Stepper
                labels={[commonText.previousMonth, commonText.nextMonth]}
                atStart={month <= first}
                atEnd={month >= last}
                onStep={by => choose(addMonths(month, by))}>
                <Touchable
                    aria-label={`${label}, ${commonText.chooseMonth}`}
                    aria-expanded={openYear !== null}
                    aria-live="polite"
                    pressedColor={colors.info}
                    onPress={() => setOpenYear(openYear === null ? yearOf(month) : null)}
                    style={styles.label}>
                    <Text variant="heading" centered>
                        {label}
                    </Text>
                    <Icon name={openYear === null ? 'chevron-down' : 'chevron-up'} size={20} />
                </Touchable>
            </Stepper>
            {openYear !== null && (
                <>
                    <YearPicker year={openYear} onChange={setOpenYear} />
                    <View style={styles.grid}>
                        {offered.map(other => (
                            <View key={other} style={styles.cell}>
                                <Touchable
                                    aria-label={capitalized(monthLabel(other))}
                                    pressedColor={other === month ? colors.primaryPressed : colors.info}
                                    onPress={() => choose(other)}
                                    style={[styles.month, other === month && styles.chosen]}>
                                    <Text
                                        variant="strong"
                                        centered
                                        color={other === month ? colors.onPrimary : colors.primary}>
                                        {shortMonthName(other)}
                                    </Text>
                                </Touchable>
                            </View>
                        ))}
                    </View>
                </>
            )}
        </>
    );
}
