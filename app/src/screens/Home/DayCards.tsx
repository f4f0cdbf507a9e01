import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {monthOf} from '../../../../domain/calendar';
import type {IsoDate} from '../../../../domain/entities';
import {formatLiters} from '../../../../domain/format';
import {litersOf} from '../../../../domain/production';
import {Figure} from '../../components/Figure';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {capitalized, dayLabel} from '../../locales/dates';
import {homeText as text} from '../../locales/home';
import {useAppSelector} from '../../store/hooks';
import {selectMonth, selectSyncTime, selectToday} from '../../store/records/selectors';
import type {RootState} from '../../store/reducer';
import {colors, space} from '../../styles/theme';
import {useLargeText} from '../../styles/useLargeText';

interface Day {
    label: string;
    date: IsoDate;
}

interface CardProps extends Day {
    columns: number;
    /** The liters of every card. */
    among: string[];
    onPress: () => void;
}

const styles = StyleSheet.create({
    days: {gap: 1},
    sideBySide: {flexDirection: 'row'},
    card: {
        justifyContent: 'flex-start',
        paddingHorizontal: space.l,
        paddingVertical: space.m,
        backgroundColor: colors.info,
    },
    shared: {flex: 1},
});

/** Empty for a day with no pickup. */
function selectLitersText(state: RootState, date: IsoDate): string {
    const pickups = selectMonth(state, monthOf(date))?.pickups.filter(pickup => pickup.date === date) ?? [];
    return pickups.length > 0 ? formatLiters(litersOf(pickups)) : '';
}

function DayCard({label, date, columns, among, onPress}: CardProps): ReactElement {
    const today = useAppSelector(selectToday);
    const liters = useAppSelector(state => selectLitersText(state, date));
    const synced = useAppSelector(state => selectSyncTime(state, monthOf(date)), shallowEqual);
    // Figures saved before that day began say nothing about it, and those saved during it may lack a later pickup.
    const known = synced !== undefined && synced.date >= date;
    const partlyKnown = synced?.date === date && date < today;
    return (
        <Touchable onPress={onPress} style={[styles.card, columns > 1 && styles.shared]}>
            <Text variant="strong">{label}</Text>
            <Text>{capitalized(dayLabel(date))}</Text>
            {liters ? (
                <Figure value={liters} among={among} color={colors.primary} columns={columns} />
            ) : (
                <Text variant="heading" color={colors.primary}>
                    {known ? text.noPickup : text.notUpdated}
                </Text>
            )}
            {partlyKnown && <Text>{text.untilTime(synced.time)}</Text>}
        </Touchable>
    );
}

export function DayCards({days, onOpen}: {days: Day[]; onOpen: (date: IsoDate) => void}): ReactElement {
    const columns = useLargeText() ? 1 : days.length;
    const among = useAppSelector(state => days.map(({date}) => selectLitersText(state, date)), shallowEqual);
    return (
        <View style={[styles.days, columns > 1 && styles.sideBySide]}>
            {days.map(day => (
                <DayCard key={day.label} {...day} columns={columns} among={among} onPress={() => onOpen(day.date)} />
            ))}
        </View>
    );
}
