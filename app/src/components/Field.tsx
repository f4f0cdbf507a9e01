import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, CONTROL_HEIGHT, fonts, fontSizes, MAX_FONT_SCALE, RADIUS, space} from '../styles/theme';
import {useReveal} from './Page';
import {Text} from './Text';

export interface FieldProps extends TextInputProps {
    label: string;
    error?: string | null;
    /** A button inside the box. */
    accessory?: ReactNode;
    ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
    field: {gap: space.xs},
    box: {flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderColor: colors.muted, borderRadius: RADIUS},
    focused: {borderColor: colors.primary, backgroundColor: colors.info},
    wrong: {borderColor: colors.danger},
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: CONTROL_HEIGHT - 4,
        paddingHorizontal: space.m,
        paddingVertical: space.s,
        fontFamily: fonts.regular,
        fontSize: fontSizes.body + 2,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});

export function Field({label, error, accessory, onFocus, onBlur, style, ...input}: FieldProps): ReactElement {
    const [focused, setFocused] = useState(false);
    const ref = useReveal(error);
    useReveal(focused, ref);
    return (
        <View ref={ref} collapsable={false} style={styles.field}>
            <Text variant="strong" aria-hidden>
                {label}
            </Text>
            <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.muted}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    {...input}
                    style={[styles.input, style]}
                    onFocus={event => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={event => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                />
                {accessory}
            </View>
            {!!error && (
                <Text role="alert" aria-live="assertive" variant="strong" color={colors.danger}>
                    {error}
                </Text>
            )}
        </View>
    );
}
