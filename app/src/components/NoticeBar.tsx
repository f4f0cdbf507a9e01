import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {space, tones, type Tone} from '../styles/theme';
import {useLargeText} from '../styles/useLargeText';
import {Icon, type IconName} from './Icon';
import {useReveal} from './Page';
import {Text} from './Text';

interface Props {
    tone: Tone;
    message: string;
    icon?: IconName;
    /** The answer to a tap: it is scrolled into view and announced to screen readers. */
    urgent?: boolean;
}

const styles = StyleSheet.create({
    bar: {gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m},
    inLine: {flexDirection: 'row', alignItems: 'center', gap: space.m},
});

export function NoticeBar({tone, message, icon = tones[tone].icon, urgent = false}: Props): ReactElement {
    const {ground, ink} = tones[tone];
    const largeText = useLargeText();
    const ref = useReveal(urgent && message);
    useEffect(() => {
        if (urgent) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [urgent, message]);
    return (
        <View
            ref={ref}
            accessible
            role={urgent ? 'alert' : undefined}
            style={[styles.bar, !largeText && styles.inLine, {backgroundColor: ground}]}>
            <Icon name={icon} color={ink} />
            <Text color={ink}>{message}</Text>
        </View>
    );
}
