import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../styles/theme';
import {IconButton} from './IconButton';

interface Props {
    labels: [previous: string, next: string];
    atStart: boolean;
    atEnd: boolean;
    onStep: (by: number) => void;
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', alignItems: 'center', padding: space.xs, backgroundColor: colors.section},
    middle: {flex: 1},
});

export function Stepper({
    labels: [previous, next],
    atStart,
    atEnd,
    onStep,
    children,
}: PropsWithChildren<Props>): ReactElement {
    return (
        <View style={styles.bar}>
            <IconButton icon="chevron-left" label={previous} disabled={atStart} onPress={() => onStep(-1)} />
            <View style={styles.middle}>{children}</View>
            <IconButton icon="chevron-right" label={next} disabled={atEnd} onPress={() => onStep(1)} />
        </View>
    );
}
