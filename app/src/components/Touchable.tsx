import type {ReactElement} from 'react';
import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {colors, MIN_TARGET} from '../styles/theme';

interface Props extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    pressedColor?: string;
}

const styles = StyleSheet.create({
    target: {minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center'},
});

/** Anything that can be tapped: large enough for a thumb, and darker while pressed. */
export function Touchable({style, pressedColor = colors.section, ...props}: Props): ReactElement {
    return (
        <Pressable
            role="button"
            {...props}
            style={({pressed}) => [styles.target, style, pressed && {backgroundColor: pressedColor}]}
        />
    );
}
