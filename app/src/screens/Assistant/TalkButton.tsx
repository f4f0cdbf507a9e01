import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {assistantText as text} from '../../locales/assistant';
import {talkPressed, talkReleased} from '../../store/assistant/slice';
import {useAppSelector} from '../../store/hooks';
import {colors, CONTROL_HEIGHT, RADIUS, space} from '../../styles/theme';

/** How far, in dp, a thumb may drift off the button while its owner speaks. */
const DRIFT = 200;

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        minHeight: CONTROL_HEIGHT + space.s,
        padding: space.s,
        borderRadius: RADIUS,
        backgroundColor: colors.primary,
    },
    listening: {backgroundColor: colors.success},
});

/** Held while speaking. A screen reader cannot hold, so its double tap starts and stops instead. */
export function TalkButton(): ReactElement {
    const dispatch = useDispatch();
    const microphone = useAppSelector(state => state.assistant.microphone);
    const listening = microphone === 'listening';
    return (
        <Touchable
            // The label stays the same, or the screen reader would speak into the open microphone.
            aria-label={text.talk.off}
            accessibilityHint={text.talkHint}
            accessibilityActions={[{name: 'activate'}]}
            onAccessibilityAction={() => dispatch(microphone === 'off' ? talkPressed() : talkReleased())}
            onPressIn={() => dispatch(talkPressed())}
            onPressOut={() => dispatch(talkReleased())}
            // Without this a browser ignores a brief tap, which must still say to hold the button.
            onPress={() => dispatch(talkReleased())}
            pressRetentionOffset={DRIFT}
            pressedColor={listening ? colors.success : colors.primaryPressed}
            style={[styles.button, listening && styles.listening]}>
            <Icon name="mic" size={28} color={colors.onPrimary} />
            <Text variant="strong" color={colors.onPrimary} centered selectable={false}>
                {text.talk[microphone]}
            </Text>
        </Touchable>
    );
}
