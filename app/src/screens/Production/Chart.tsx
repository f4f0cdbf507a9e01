import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {dayOf, lastDayOf} from '../../../../domain/calendar';
import type {Month} from '../../../../domain/entities';
import {formatLiters, formatNumber} from '../../../../domain/format';
import type {ProductionDay} from '../../../../domain/production';
import {Text} from '../../components/Text';
import {productionText as text} from '../../locales/production';
import {colors, space} from '../../styles/theme';

interface Props {
    month: Month;
    days: ProductionDay[];
}

const HEIGHT = 72;
/** Of a day's width. */
const BAR_WIDTH = 0.7;

const styles = StyleSheet.create({
    chart: {paddingHorizontal: space.l, paddingVertical: space.s, gap: space.xs},
    axis: {flexDirection: 'row', justifyContent: 'space-between', borderTopWidth: 1, borderColor: colors.muted},
});

/** A bar for each day with a pickup, from zero. A screen reader gets every day's figure. */
export function Chart({month, days}: Props): ReactElement {
    const length = dayOf(lastDayOf(month));
    const most = Math.max(...days.map(day => day.liters));
    const bars = days.map(({date, liters}) => {
        const top = HEIGHT * (1 - liters / (most || 1));
        return `M${(dayOf(date) - 0.5 - BAR_WIDTH / 2).toFixed(2)} ${HEIGHT}V${top.toFixed(1)}h${BAR_WIDTH}V${HEIGHT}z`;
    });
    const spoken = days.map(day => text.chartDay(dayOf(day.date), formatNumber(day.liters))).join('; ');
    return (
        <View accessible role="img" aria-label={`${text.chart}: ${spoken}`} style={styles.chart}>
            <Text color={colors.muted}>{text.best(formatLiters(most))}</Text>
            <View>
                <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${length} ${HEIGHT}`} preserveAspectRatio="none">
                    <Path d={bars.join('')} fill={colors.primary} />
                </Svg>
                <View style={styles.axis}>
                    <Text color={colors.muted}>{text.axisDay(1)}</Text>
                    <Text color={colors.muted}>{text.axisDay(length)}</Text>
                </View>
            </View>
        </View>
    );
}
