import {useWindowDimensions} from 'react-native';

const ROOMY_WIDTH = 300;

/** True when the system's font scale leaves no room for columns or for icons beside text. */
export function useLargeText(): boolean {
    const {width, fontScale} = useWindowDimensions();
    return width / fontScale < ROOMY_WIDTH;
}
