import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../styles/theme';

const styles = StyleSheet.create({
    block: {padding: space.l, gap: space.m},
});

/** Margins and spacing for what does not run edge to edge: text, fields and buttons. */
export function Block({children}: PropsWithChildren): ReactElement {
    return <View style={styles.block}>{children}</View>;
}
