import {useEffect, useRef, type ReactElement} from 'react';
import {ScrollView, View, type LayoutChangeEvent} from 'react-native';
import {useDispatch} from 'react-redux';
import {Block} from '../../components/Block';
import {Frame} from '../../components/Frame';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {assistantText as text} from '../../locales/assistant';
import {homeText} from '../../locales/home';
import {chatLeft, questionAsked} from '../../store/assistant/slice';
import {useAppSelector} from '../../store/hooks';
import type {ScreenProps} from '../../utils/navigation';
import {Bubble} from './Bubble';
import {Composer} from './Composer';
import {Status} from './Status';

export default function AssistantChat({componentId}: ScreenProps): ReactElement {
    const dispatch = useDispatch();
    const messages = useAppSelector(state => state.assistant.messages);
    const problem = useAppSelector(({assistant, link}) => assistant.problem ?? (link.connected ? null : 'offline'));
    useEffect(() => () => void dispatch(chatLeft()), [dispatch]);

    // The page goes to where the newest thing starts, since scrolling to the end would hide a long answer's figure.
    const scroller = useRef<ScrollView>(null);
    const newestAt = useRef(0);
    const showNewest = (): void => scroller.current?.scrollTo({y: newestAt.current, animated: false});
    function noteNewest({nativeEvent}: LayoutChangeEvent): void {
        newestAt.current = nativeEvent.layout.y;
        showNewest();
    }
    const rows = messages.map(message => <Bubble key={message.id} message={message} />);
    if (problem || rows.length > 0) {
        const marker = <View key={`${problem} ${messages[messages.length - 1]?.id}`} onLayout={noteNewest} />;
        rows.splice(problem ? rows.length : -1, 0, marker);
    }

    return (
        <Frame title={homeText.assistant} backFrom={componentId} footer={<Composer />}>
            <ScrollView
                ref={scroller}
                keyboardShouldPersistTaps="handled"
                onLayout={showNewest}
                onContentSizeChange={showNewest}>
                <Block>
                    <Text variant="strong">{text.welcome}</Text>
                </Block>
                {text.examples.map(example => (
                    <Row
                        key={example}
                        title={example}
                        actionIcon="send"
                        onPress={() => dispatch(questionAsked(example))}
                    />
                ))}
                {rows}
                <Status problem={problem} />
            </ScrollView>
        </Frame>
    );
}

AssistantChat.route = 'Assistant/Chat';
