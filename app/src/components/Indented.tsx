import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../styles/theme';

const styles = StyleSheet.create({
    indented: {borderLeftWidth: space.m, borderColor: colors.info},
});

/** Rows that belong to the row above. */
export function Indented({children}: PropsWithChildren): ReactElement {
    return <View style={styles.indented}>{children}</View>;
}
