import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../styles/theme';
import {Figure} from './Figure';
import {Text} from './Text';

interface Props {
    label: string;
    value: string;
    note?: string;
}

const styles = StyleSheet.create({
    band: {padding: space.l, gap: space.s, backgroundColor: colors.primary},
});

/** The figure that the producer came for. */
export function Headline({label, value, note, children}: PropsWithChildren<Props>): ReactElement {
    return (
        <View style={styles.band}>
            <View accessible>
                <Text color={colors.onPrimary}>{label}</Text>
                <Figure value={value} color={colors.onPrimary} />
                {!!note && <Text color={colors.onPrimary}>{note}</Text>}
            </View>
            {children}
        </View>
    );
}
