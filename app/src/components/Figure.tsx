import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {fontSizes, space} from '../styles/theme';
import {Text} from './Text';

interface Props {
    value: string;
    color: string;
    /** How many figures share the width of the screen. */
    columns?: number;
    /** Figures that are read together, and so take one size. */
    among?: string[];
}

/** Of the bold face, in ems, rounded up. */
const WIDEST_CHARACTER = 0.66;
const NARROW_CHARACTERS: Record<string, number> = {'1': 0.45, '-': 0.38, ' ': 0.33, '.': 0.25, ',': 0.25};

function emsOf(figure: string): number {
    return [...figure].reduce((ems, character) => ems + (NARROW_CHARACTERS[character] ?? WIDEST_CHARACTER), 0);
}

/** A large number, as large as the font scale asks and the width allows. It is never broken across lines. */
export function Figure({value, color, columns = 1, among = []}: Props): ReactElement {
    const {width, fontScale} = useWindowDimensions();
    const ems = Math.max(...[value, ...among].map(emsOf));
    const fontSize = Math.floor(Math.min(fontSizes.figure * fontScale, (width / columns - 2 * space.l) / ems));
    return (
        <Text variant="strong" color={color} allowFontScaling={false} style={{fontSize}}>
            {value}
        </Text>
    );
}
