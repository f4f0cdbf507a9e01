import {useRef, useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, View, type TextInput} from 'react-native';
import {useDispatch} from 'react-redux';
import {CNPJ_LENGTH, formatTaxId, isValidTaxId, normalizeTaxId} from '../../../../domain/taxId';
import {version} from '../../../package.json';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {PasswordField} from '../../components/PasswordField';
import {Screen} from '../../components/Screen';
import {TaxIdField} from '../../components/TaxIdField';
import {Text} from '../../components/Text';
import {APP_NAME} from '../../locales/common';
import {signInText as text} from '../../locales/signIn';
import {useAppSelector} from '../../store/hooks';
import {selectTaxId} from '../../store/session/selectors';
import {signInSubmitted} from '../../store/session/slice';
import {colors} from '../../styles/theme';
import {useLargeText} from '../../styles/useLargeText';
import {DeletionNotice} from '../Privacy/DeletionNotice';
import {AnotherNumberLink} from './AnotherNumberLink';
import {ForgotPassword} from './ForgotPassword';
import {ProblemBar} from './ProblemBar';

const styles = StyleSheet.create({
    logo: {alignItems: 'center'},
});

/** The first sign-in asks for the number too. A returning producer is greeted by name instead. */
export default function SignInForm(): ReactElement {
    const dispatch = useDispatch();
    const identity = useAppSelector(state => state.session.identity);
    const busy = useAppSelector(state => state.session.busy !== null);
    const [returning] = useState(identity !== null);
    const [taxId, setTaxId] = useState(formatTaxId(useAppSelector(selectTaxId) ?? ''));
    const [password, setPassword] = useState('');
    const [numberFinished, setNumberFinished] = useState(false);
    const [submitted, setSubmitted] = useState(false);
    const passwordInput = useRef<TextInput>(null);
    const largeText = useLargeText();

    function editNumber(masked: string): void {
        setTaxId(masked);
        setNumberFinished(normalizeTaxId(masked).length === CNPJ_LENGTH);
    }

    function submit(): void {
        setNumberFinished(true);
        setSubmitted(true);
        if (isValidTaxId(taxId) && password) {
            Keyboard.dismiss();
            setSubmitted(false);
            dispatch(signInSubmitted({taxId: normalizeTaxId(taxId), password}));
        }
    }

    return (
        <Screen title={APP_NAME} footer={<Button label={text.enter} busy={busy} onPress={submit} />}>
            <DeletionNotice />
            <Block>
                {!largeText && (
                    <View style={styles.logo}>
                        <Logo size={80} />
                    </View>
                )}
                {returning ? (
                    <Text variant="heading" centered>
                        {identity && text.greeting(identity.name)}
                    </Text>
                ) : (
                    <TaxIdField
                        value={taxId}
                        onChangeText={editNumber}
                        onBlur={() => setNumberFinished(taxId !== '')}
                        error={numberFinished && !isValidTaxId(taxId) ? text.invalidTaxId : null}
                        autoComplete="username"
                        returnKeyType="next"
                        // The iPhone's number pad gets a button from React Native, in English unless named.
                        inputAccessoryViewButtonLabel={text.next}
                        onSubmitEditing={() => passwordInput.current?.focus()}
                    />
                )}
                <PasswordField
                    ref={passwordInput}
                    label={text.password}
                    value={password}
                    onChangeText={setPassword}
                    error={submitted && !password ? text.missingPassword : null}
                    onSubmitEditing={submit}
                />
                <ProblemBar />
                <ForgotPassword />
                {returning && <AnotherNumberLink />}
                <Text color={colors.muted} centered>
                    {text.version(version)}
                </Text>
            </Block>
        </Screen>
    );
}

SignInForm.route = 'SignIn/Form';
