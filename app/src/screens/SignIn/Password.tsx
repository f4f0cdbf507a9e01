import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Keyboard, type TextInput} from 'react-native';
import {useDispatch} from 'react-redux';
import {newPasswordProblem} from '../../../../domain/password';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {NoticeBar} from '../../components/NoticeBar';
import {PasswordField} from '../../components/PasswordField';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {passwordText as text} from '../../locales/password';
import {signInText} from '../../locales/signIn';
import {useAppSelector} from '../../store/hooks';
import {locked, outcomeDismissed, passwordChangeSubmitted} from '../../store/session/slice';
import {goBack, type ScreenProps} from '../../utils/navigation';
import {ProblemBar} from './ProblemBar';

interface Props extends ScreenProps {
    /** Opened from Home. Otherwise it follows a temporary password, which is not asked for again. */
    voluntary?: boolean;
}

export default function SignInPassword({componentId, voluntary = false}: Props): ReactElement {
    const dispatch = useDispatch();
    const {identity, busy, passwordChanged} = useAppSelector(state => state.session);
    const [current, setCurrent] = useState('');
    const [chosen, setChosen] = useState('');
    const [repeated, setRepeated] = useState('');
    const [submitted, setSubmitted] = useState(false);
    const chosenInput = useRef<TextInput>(null);
    const repeatedInput = useRef<TextInput>(null);

    useEffect(() => void dispatch(outcomeDismissed()), [dispatch]);

    const weakness = newPasswordProblem(chosen, current, identity?.taxId ?? '');
    const errors = {
        current: voluntary && !current ? signInText.missingPassword : null,
        chosen: weakness && text.problem[weakness],
        repeated: repeated === chosen ? null : text.problem.mismatch,
    };
    const shown: Partial<typeof errors> = submitted ? errors : {};
    const leave = (): void => (voluntary ? goBack(componentId) : void dispatch(locked()));

    function submit(): void {
        setSubmitted(true);
        if (!Object.values(errors).some(Boolean)) {
            Keyboard.dismiss();
            dispatch(passwordChangeSubmitted({current: voluntary ? current : undefined, chosen}));
        }
    }

    if (voluntary && submitted && passwordChanged) {
        return (
            <Screen title={text.changeTitle} onBack={leave} footer={<Button label={text.done} onPress={leave} />}>
                <NoticeBar urgent tone="success" message={text.changed} />
            </Screen>
        );
    }
    return (
        <Screen
            title={voluntary ? text.changeTitle : text.chooseTitle}
            onBack={leave}
            footer={<Button label={text.save} busy={busy !== null} onPress={submit} />}>
            <Block>
                <Text>{text.rule}</Text>
                {voluntary && (
                    <PasswordField
                        label={text.current}
                        value={current}
                        onChangeText={setCurrent}
                        error={shown.current}
                        returnKeyType="next"
                        onSubmitEditing={() => chosenInput.current?.focus()}
                    />
                )}
                <PasswordField
                    isNew
                    ref={chosenInput}
                    label={text.chosen}
                    value={chosen}
                    onChangeText={setChosen}
                    error={shown.chosen}
                    returnKeyType="next"
                    onSubmitEditing={() => repeatedInput.current?.focus()}
                />
                <PasswordField
                    isNew
                    ref={repeatedInput}
                    label={text.repeated}
                    value={repeated}
                    onChangeText={setRepeated}
                    error={shown.repeated}
                    onSubmitEditing={submit}
                />
                <ProblemBar />
            </Block>
        </Screen>
    );
}

SignInPassword.route = 'SignIn/Password';
