import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {fontSizes, space} from '../styles/theme';
import {Text} from './Text';

interface Props {
    value: string;
    color: string;
    /** How many figures share the width of the screen. */
    columns?: number;
}

/** Of the bold face, in ems, rounded up. */
const WIDE_CHARACTER = 0.66;
const NARROW_CHARACTER = 0.34;

/** A large number, as large as the font scale asks and the width allows. It is never broken across lines. */
export function Figure({value, color, columns = 1}: Props): ReactElement {
    const {width, fontScale} = useWindowDimensions();
    const wide = value.replace(/[ .,]/g, '').length;
    const ems = wide * WIDE_CHARACTER + (value.length - wide) * NARROW_CHARACTER;
    const fontSize = Math.floor(Math.min(fontSizes.figure * fontScale, (width / columns - 2 * space.l) / ems));
    return (
        <Text variant="strong" color={color} allowFontScaling={false} style={{fontSize}}>
            {value}
        </Text>
    );
}
