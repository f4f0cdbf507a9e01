import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, space} from '../styles/theme';
import {Text} from './Text';

const styles = StyleSheet.create({
    header: {backgroundColor: colors.section, paddingHorizontal: space.l, paddingVertical: space.s},
});

export function SectionHeader({title}: {title: string}): ReactElement {
    return (
        <Text role="heading" variant="strong" style={styles.header}>
            {title}
        </Text>
    );
}
