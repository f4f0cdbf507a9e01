import {Fragment, type PropsWithChildren, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {commonText} from '../locales/common';
import {colors, CONTROL_HEIGHT, space} from '../styles/theme';
import {goBack} from '../utils/navigation';
import {AboveKeyboard} from './AboveKeyboard';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface FrameProps {
    title: string;
    /** The id of a pushed screen, which then has a back button. */
    backFrom?: string;
    /** Replaces what the back button does. */
    onBack?: () => void;
    /** Stays at the bottom, above the keyboard. Every screen with a field has one. `false` hides it for now. */
    footer?: ReactNode;
}

const styles = StyleSheet.create({
    top: {backgroundColor: colors.primary},
    header: {flexDirection: 'row', alignItems: 'center', minHeight: CONTROL_HEIGHT, padding: space.xs},
    alone: {paddingHorizontal: space.m},
    body: {flex: 1, backgroundColor: colors.page},
    footer: {
        paddingHorizontal: space.l,
        paddingVertical: space.s,
        gap: space.s,
        borderTopWidth: 1,
        borderColor: colors.divider,
    },
});

/** A screen's header, safe area and footer. */
export function Frame({title, backFrom, onBack, footer, children}: PropsWithChildren<FrameProps>): ReactElement {
    const back = onBack ?? (backFrom === undefined ? undefined : () => goBack(backFrom));
    const Container = footer === undefined ? Fragment : AboveKeyboard;
    return (
        <Container>
            <SafeAreaView edges={['top', 'left', 'right']} style={styles.top}>
                <View style={styles.header}>
                    {back && <IconButton onPrimary icon="arrow-left" label={commonText.back} onPress={back} />}
                    <Text role="heading" variant="heading" color={colors.onPrimary} style={!back && styles.alone}>
                        {title}
                    </Text>
                </View>
            </SafeAreaView>
            <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.body}>
                {children}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </SafeAreaView>
        </Container>
    );
}
