import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {formatDate} from '../../../domain/format';
import {commonText} from '../locales/common';
import {selectSyncTime, selectToday} from '../store/records/selectors';
import type {RootState} from '../store/reducer';
import {colors, space} from '../styles/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    updated: string;
    refreshing: boolean;
    onRefresh: () => void;
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: space.s,
        paddingHorizontal: space.l,
        paddingVertical: space.xs,
    },
});

/** "Updated at hh:mm" for one part, with the date when that is not today. */
export function selectUpdatedText(state: RootState, partKey: string): string | undefined {
    const synced = selectSyncTime(state, partKey);
    if (!synced) {
        return undefined;
    }
    return synced.date === selectToday(state)
        ? commonText.updatedAt(synced.time)
        : commonText.updatedOn(synced.time, formatDate(synced.date));
}

/** A tap refreshes too, for those who do not know to pull. */
export function Freshness({updated, refreshing, onRefresh}: Props): ReactElement {
    return (
        <Touchable
            aria-label={`${updated}. ${commonText.refresh}`}
            aria-busy={refreshing}
            onPress={onRefresh}
            style={styles.line}>
            <Text color={colors.muted}>{updated}</Text>
            {refreshing ? (
                <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
                <Icon name="refresh-cw" size={22} />
            )}
        </Touchable>
    );
}
