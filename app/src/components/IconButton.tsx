import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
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

const styles = StyleSheet.create({
    button: {alignItems: 'center', borderRadius: RADIUS},
    disabled: {opacity: 0.3},
});

export function IconButton({icon, label, onPress, disabled, onPrimary}: Props): ReactElement {
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            pressedColor={onPrimary ? colors.primaryPressed : colors.info}
            style={[styles.button, disabled && styles.disabled]}>
            <Icon name={icon} size={28} color={onPrimary ? colors.onPrimary : colors.primary} />
        </Touchable>
    );
}
