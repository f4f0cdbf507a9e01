import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, CONTROL_HEIGHT, MIN_TARGET, RADIUS, space} from '../styles/theme';
import {useLargeText} from '../styles/useLargeText';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    label: string;
    onPress: () => void;
    kind?: keyof typeof KINDS;
    icon?: IconName;
    /** Shows a spinner and ignores taps. */
    busy?: boolean;
    /** Ignores taps, for a moment too short to be worth showing. */
    inert?: boolean;
}

const KINDS = {
    primary: {ink: colors.onPrimary, ground: colors.primary, edge: colors.primary, pressed: colors.primaryPressed},
    secondary: {ink: colors.primary, ground: colors.page, edge: colors.primary, pressed: colors.info},
    danger: {ink: colors.danger, ground: colors.page, edge: colors.danger, pressed: colors.dangerGround},
    link: {ink: colors.primary, ground: 'transparent', edge: 'transparent', pressed: colors.info},
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: CONTROL_HEIGHT,
        padding: space.s,
        borderRadius: RADIUS,
        borderWidth: 2,
    },
    link: {minHeight: MIN_TARGET, paddingHorizontal: 0},
    underlined: {textDecorationLine: 'underline'},
});

export function Button({label, onPress, kind = 'primary', icon, busy = false, inert = false}: Props): ReactElement {
    const {ink, ground, edge, pressed} = KINDS[kind];
    const roomForIcon = !useLargeText() || !label.includes(' ');
    return (
        <Touchable
            onPress={onPress}
            disabled={busy || inert}
            aria-busy={busy}
            pressedColor={pressed}
            style={[styles.button, kind === 'link' && styles.link, {backgroundColor: ground, borderColor: edge}]}>
            {busy ? (
                <ActivityIndicator color={ink} aria-hidden />
            ) : (
                icon && roomForIcon && <Icon name={icon} color={ink} />
            )}
            <Text variant="strong" color={ink} centered style={kind === 'link' && styles.underlined}>
                {label}
            </Text>
        </Touchable>
    );
}
