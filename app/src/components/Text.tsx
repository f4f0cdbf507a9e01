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

/** Inside a sentence, a line never ends between a number and its unit. */
function withUnitsBound(text: string): string {
    return text.replace(/ R\$ | [\d.,]+ (?=L\b|°C)/g, gap => `${gap.trimEnd()}\u00a0`);
}

export function Text({
    variant = 'body',
    color = colors.text,
    centered,
    style,
    children,
    ...props
}: Props): ReactElement {
    return (
        <NativeText
            maxFontSizeMultiplier={variant === 'heading' ? HEADING_SCALE : MAX_FONT_SCALE}
            {...props}
            style={[styles.body, styles[variant], centered && styles.centered, {color}, style]}>
            {typeof children === 'string' ? withUnitsBound(children) : children}
        </NativeText>
    );
}
