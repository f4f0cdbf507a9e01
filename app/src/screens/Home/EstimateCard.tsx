import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Month} from '../../../../domain/entities';
import {estimateMonth} from '../../../../domain/estimate';
import {formatDate, formatMoney} from '../../../../domain/format';
import {Figure} from '../../components/Figure';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {monthName} from '../../locales/dates';
import {homeText} from '../../locales/home';
import {paymentText} from '../../locales/payment';
import {useAppSelector} from '../../store/hooks';
import {selectAccount, selectMonth, selectSyncTime, selectToday} from '../../store/records/selectors';
import {colors, space} from '../../styles/theme';

interface Props {
    month: Month;
    onPress: () => void;
}

const styles = StyleSheet.create({
    card: {paddingHorizontal: space.l, paddingVertical: space.m, backgroundColor: colors.primary},
});

export function EstimateCard({month, onPress}: Props): ReactElement {
    const records = useAppSelector(state => selectMonth(state, month));
    const account = useAppSelector(selectAccount);
    const today = useAppSelector(selectToday);
    const syncedOn = useAppSelector(state => selectSyncTime(state, month)?.date) ?? today;
    const basis = syncedOn < today ? homeText.untilDate(formatDate(syncedOn)) : homeText.soFar;
    const closed = records?.statement?.closed ? records.statement : undefined;
    const figures = closed ?? (records && account && estimateMonth(records, account.closedPrices));
    return (
        <Touchable onPress={onPress} pressedColor={colors.primaryPressed} style={styles.card}>
            <Text variant="strong" color={colors.onPrimary}>
                {(closed ? homeText.net : homeText.estimate)(monthName(month))}
            </Text>
            {figures ? (
                <Figure value={formatMoney(figures.net)} color={colors.onPrimary} />
            ) : (
                <Text variant="heading" color={colors.onPrimary}>
                    {figures === null ? paymentText.noPrice : homeText.notUpdated}
                </Text>
            )}
            {figures && !closed && <Text color={colors.onPrimary}>{basis}</Text>}
        </Touchable>
    );
}
