import {useEffect, useRef, type ReactElement} from 'react';
import {AccessibilityInfo, Linking, Platform, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {NoticeBar} from '../../components/NoticeBar';
import {assistantText as text} from '../../locales/assistant';
import {commonText} from '../../locales/common';
import {spoken} from '../../locales/spoken';
import {questionAsked, selectUnanswered, type Problem} from '../../store/assistant/slice';
import {useAppSelector} from '../../store/hooks';
import {space} from '../../styles/theme';

const styles = StyleSheet.create({
    status: {paddingTop: space.m},
});

/** Tells a screen reader of a problem, and of an answer that arrives while the chat is open. */
function useAnnouncements(problem: Problem | null): void {
    const last = useAppSelector(({assistant: {messages}}) => messages[messages.length - 1]);
    const atOpening = useRef(last);
    useEffect(() => {
        if (last !== atOpening.current && last?.role === 'assistant') {
            AccessibilityInfo.announceForAccessibility(spoken(last.text, last.language));
        }
    }, [last]);
    useEffect(() => {
        if (problem) {
            AccessibilityInfo.announceForAccessibility(text.problem[problem]);
        }
    }, [problem]);
}

/** Under the last bubble: the wait for an answer, or what went wrong and what to do about it. */
export function Status({problem}: {problem: Problem | null}): ReactElement {
    const dispatch = useDispatch();
    const asking = useAppSelector(state => state.assistant.asking);
    const unanswered = useAppSelector(selectUnanswered);
    useAnnouncements(problem);
    const canRetry = unanswered !== undefined && !asking;
    const canAllow = problem === 'permissionDenied' && Platform.OS !== 'web';
    return (
        <View style={styles.status}>
            {problem && (
                <NoticeBar
                    tone="warning"
                    icon={problem === 'offline' ? 'wifi-off' : undefined}
                    message={text.problem[problem]}
                />
            )}
            {asking && !problem && <NoticeBar tone="info" icon="clock" message={text.asking} />}
            {(canRetry || canAllow) && (
                <Block>
                    {canAllow && (
                        <Button
                            kind="secondary"
                            icon="settings"
                            label={text.openSettings}
                            onPress={() => Linking.openSettings()}
                        />
                    )}
                    {canRetry && (
                        <Button
                            kind="secondary"
                            icon="refresh-cw"
                            label={commonText.tryAgain}
                            onPress={() => dispatch(questionAsked(unanswered))}
                        />
                    )}
                </Block>
            )}
        </View>
    );
}
