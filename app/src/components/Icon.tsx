import {Feather, type FeatherIconName} from '@react-native-vector-icons/feather/static';
import type {ReactElement} from 'react';
import {colors} from '../styles/theme';

export type IconName = FeatherIconName;

interface Props {
    name: IconName;
    color?: string;
    size?: number;
}

/** Always beside words, or inside a labelled control, so screen readers skip it. */
export function Icon({name, color = colors.primary, size = 24}: Props): ReactElement {
    return <Feather name={name} color={color} size={size} aria-hidden />;
}
