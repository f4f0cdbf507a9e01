import type {ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {assistantText as text} from '../../locales/assistant';
import {questionGiven, questionTyped} from '../../store/assistant/slice';
import {useAppSelector} from '../../store/hooks';
import {TalkButton} from './TalkButton';

/** The text box, over one button: the microphone until something is typed, and then Send. */
export function Composer(): ReactElement {
    const dispatch = useDispatch();
    const draft = useAppSelector(state => state.assistant.draft);
    const talking = useAppSelector(state => state.assistant.microphone !== 'off');
    const question = draft.trim();

    function send(): void {
        if (question) {
            Keyboard.dismiss();
            dispatch(questionTyped(''));
            dispatch(questionGiven(question));
        }
    }

    return (
        <>
            <Field
                label={text.question}
                value={draft}
                enterKeyHint="send"
                onChangeText={typed => dispatch(questionTyped(typed))}
                onSubmitEditing={send}
            />
            {question && !talking ? <Button icon="send" label={text.send} onPress={send} /> : <TalkButton />}
        </>
    );
}
