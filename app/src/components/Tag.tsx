import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, space, tones, type Tone} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
    tone: Tone;
    label: string;
    icon?: IconName;
}

const styles = StyleSheet.create({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-start',
        maxWidth: '100%',
        gap: space.s,
        paddingHorizontal: space.s,
        paddingVertical: space.xs,
        borderRadius: RADIUS,
    },
});

/** A status, said by colour, icon and word together. */
export function Tag({tone, label, icon = tones[tone].icon}: Props): ReactElement {
    const {ground, ink} = tones[tone];
    return (
        <View testID={`tag-${tone}`} style={[styles.tag, {backgroundColor: ground}]}>
            <Icon name={icon} color={ink} size={20} />
            <Text variant="strong" color={ink}>
                {label}
            </Text>
        </View>
    );
}
