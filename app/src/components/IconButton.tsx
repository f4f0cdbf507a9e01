import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {colors, RADIUS} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
    icon: IconName;
    label: string;
    onPress: () => void;
    disabled?: boolean;
    onPrimary?: boolean;
}

const ICON_SIZE = 28;
/** It grows with the text, as far as its target allows. */
const LARGEST_ICON = 42;

const styles = StyleSheet.create({
    button: {alignItems: 'center', borderRadius: RADIUS},
    disabled: {opacity: 0.3},
});

export function IconButton({icon, label, onPress, disabled, onPrimary}: Props): ReactElement {
    const size = Math.min(LARGEST_ICON, ICON_SIZE * useWindowDimensions().fontScale);
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            pressedColor={onPrimary ? colors.primaryPressed : colors.info}
            style={[styles.button, disabled && styles.disabled]}>
            <Icon name={icon} size={size} color={onPrimary ? colors.onPrimary : colors.primary} />
        </Touchable>
    );
}
