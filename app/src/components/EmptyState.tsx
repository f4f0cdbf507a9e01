import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../styles/theme';
import {Block} from './Block';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
    icon: IconName;
    title: string;
    advice: string;
}

const styles = StyleSheet.create({
    icon: {alignItems: 'center', paddingTop: space.l},
});

/** Stands where there is nothing to show, and says what comes next. */
export function EmptyState({icon, title, advice, children}: PropsWithChildren<Props>): ReactElement {
    return (
        <Block>
            <View style={styles.icon}>
                <Icon name={icon} size={48} />
            </View>
            <Text variant="heading" centered>
                {title}
            </Text>
            <Text color={colors.muted} centered>
                {advice}
            </Text>
            {children}
        </Block>
    );
}
