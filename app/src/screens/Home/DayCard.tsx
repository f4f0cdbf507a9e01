import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {monthOf} from '../../../../domain/calendar';
import type {IsoDate} from '../../../../domain/entities';
import {formatLiters} from '../../../../domain/format';
import {litersOf} from '../../../../domain/production';
import {Figure} from '../../components/Figure';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {dayLabel} from '../../locales/dates';
import {homeText} from '../../locales/home';
import {useAppSelector} from '../../store/hooks';
import {selectMonth, selectSyncTime} from '../../store/records/selectors';
import {colors, space} from '../../styles/theme';

interface Props {
    label: string;
    date: IsoDate;
    columns: number;
    onPress: () => void;
}

const styles = StyleSheet.create({
    card: {
        justifyContent: 'flex-start',
        paddingHorizontal: space.l,
        paddingVertical: space.m,
        backgroundColor: colors.info,
    },
    shared: {flex: 1},
});

export function DayCard({label, date, columns, onPress}: Props): ReactElement {
    const records = useAppSelector(state => selectMonth(state, monthOf(date)));
    // Figures saved before that day began say nothing about it.
    const known = useAppSelector(state => (selectSyncTime(state, monthOf(date))?.date ?? '') >= date);
    const pickups = records?.pickups.filter(pickup => pickup.date === date) ?? [];
    return (
        <Touchable onPress={onPress} style={[styles.card, columns > 1 && styles.shared]}>
            <Text variant="strong">{label}</Text>
            <Text>{dayLabel(date)}</Text>
            {pickups.length > 0 ? (
                <Figure value={formatLiters(litersOf(pickups))} color={colors.primary} columns={columns} />
            ) : (
                <Text variant="heading" color={colors.primary}>
                    {known ? homeText.noPickup : homeText.notUpdated}
                </Text>
            )}
        </Touchable>
    );
}
