import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {colors, fonts, fontSizes, MAX_FONT_SCALE} from '../styles/theme';

interface Props extends TextProps {
    variant?: 'body' | 'strong' | 'heading';
    color?: string;
    centered?: boolean;
}

/** Headings stop growing where body text does, so that one long word still fits a narrow phone. */
const HEADING_SCALE = (MAX_FONT_SCALE * fontSizes.body) / fontSizes.heading;

const styles = StyleSheet.create({
    body: {fontFamily: fonts.regular, fontSize: fontSizes.body, flexShrink: 1},
    strong: {fontFamily: fonts.bold},
    heading: {fontFamily: fonts.bold, fontSize: fontSizes.heading},
    centered: {textAlign: 'center'},
});

export function Text({variant = 'body', color = colors.text, centered, style, ...props}: Props): ReactElement {
    return (
        <NativeText
            maxFontSizeMultiplier={variant === 'heading' ? HEADING_SCALE : MAX_FONT_SCALE}
            {...props}
            style={[styles.body, styles[variant], centered && styles.centered, {color}, style]}
        />
    );
}
