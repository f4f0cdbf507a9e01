import {useState, type ReactElement} from 'react';
import {MAX_PASSWORD_LENGTH} from '../../../domain/password';
import {signInText} from '../locales/signIn';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';

interface Props extends FieldProps {
    /** Tells a password manager to offer a new password rather than the saved one. */
    isNew?: boolean;
}

export function PasswordField({isNew, ...field}: Props): ReactElement {
    const [shown, setShown] = useState(false);
    const toggleLabel = (shown ? signInText.hide : signInText.show)(field.label);
    return (
        <Field
            secureTextEntry={!shown}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            maxLength={MAX_PASSWORD_LENGTH}
            returnKeyType="go"
            accessory={
                <IconButton icon={shown ? 'eye-off' : 'eye'} label={toggleLabel} onPress={() => setShown(!shown)} />
            }
            {...field}
        />
    );
}
