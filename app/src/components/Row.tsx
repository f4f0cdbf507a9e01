import {ListItem, type ListItemProps} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, CONTROL_HEIGHT, space} from '../styles/theme';
import {useLargeText} from '../styles/useLargeText';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    title: string;
    value?: string;
    detail?: string;
    /** For a total. */
    strong?: boolean;
    icon?: IconName;
    onPress?: () => void;
    /** At the end of a row that can be tapped. A chevron unless given. */
    actionIcon?: IconName;
    expanded?: boolean;
}

const styles = StyleSheet.create({
    row: {
        minHeight: CONTROL_HEIGHT,
        paddingVertical: space.m,
        paddingHorizontal: space.l,
        backgroundColor: 'transparent',
        borderColor: colors.divider,
    },
    content: {flex: 1, gap: space.xs},
    afterIcon: {marginLeft: space.s},
    beforeIcon: {marginRight: space.s},
    value: {marginLeft: 'auto', textAlign: 'right'},
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: space.m,
    },
});

/** A ruled row. The value drops below the title when the two do not fit; children go under both. */
export function Row({
    title,
    value,
    detail,
    strong,
    icon,
    onPress,
    actionIcon = 'chevron-right',
    expanded,
    children,
}: PropsWithChildren<Props>): ReactElement {
    const shownIcon = useLargeText() ? undefined : icon;
    return (
        <ListItem
            bottomDivider
            accessible
            pad={0}
            Component={(onPress ? Touchable : View) as ListItemProps['Component']}
            onPress={onPress}
            aria-expanded={expanded}
            containerStyle={styles.row}>
            {shownIcon && <Icon name={shownIcon} />}
            <View style={[styles.content, shownIcon && styles.afterIcon, onPress && styles.beforeIcon]}>
                <View style={styles.line}>
                    <Text variant={strong ? 'strong' : 'body'}>{title}</Text>
                    {value !== undefined && (
                        <Text variant={strong ? 'heading' : 'strong'} style={styles.value}>
                            {value}
                        </Text>
                    )}
                </View>
                {!!detail && <Text color={colors.muted}>{detail}</Text>}
                {children}
            </View>
            {onPress && <Icon name={actionIcon} />}
        </ListItem>
    );
}
