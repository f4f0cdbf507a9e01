import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import type {Message} from '../../factories/chat';
import {assistantText as text} from '../../locales/assistant';
import {spoken} from '../../locales/spoken';
import {readingRequested, silenceRequested} from '../../store/assistant/slice';
import {useAppSelector} from '../../store/hooks';
import {colors, fonts, RADIUS, space} from '../../styles/theme';
import {useLargeText} from '../../styles/useLargeText';

const styles = StyleSheet.create({
    bubble: {marginTop: space.m, padding: space.m, gap: space.s, borderRadius: RADIUS},
    user: {alignSelf: 'flex-end', marginLeft: 2 * space.xl, marginRight: space.l, backgroundColor: colors.primary},
    assistant: {marginLeft: space.l, marginRight: space.xl, backgroundColor: colors.section},
    wide: {marginLeft: space.xs, marginRight: space.xs, paddingHorizontal: space.s},
    words: {fontFamily: fonts.regular},
});

export function Bubble({message}: {message: Message}): ReactElement {
    const {id, role, language} = message;
    const dispatch = useDispatch();
    const beingRead = useAppSelector(state => state.assistant.reading === id);
    const largeText = useLargeText();
    const toggleReading = (): void =>
        void dispatch(
            beingRead ? silenceRequested() : readingRequested({...message, text: spoken(message.text, language)}),
        );
    return (
        <View style={[styles.bubble, styles[role], largeText && styles.wide]}>
            <Text
                variant="heading"
                style={styles.words}
                color={role === 'user' ? colors.onPrimary : colors.text}
                aria-label={`${text.said[role]}: ${message.text}`}>
                {message.text}
            </Text>
            {role === 'assistant' && (
                <Button
                    kind="secondary"
                    icon={beingRead ? 'square' : 'volume-2'}
                    label={beingRead ? text.stopListening : text.listen}
                    onPress={toggleReading}
                />
            )}
        </View>
    );
}
