import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, useWindowDimensions, View, type TextInput} from 'react-native';
import {signInText} from '../locales/signIn';
import {editTaxId, type Selection} from '../utils/taxIdEditing';
import {Button} from './Button';
import {Field, type FieldProps} from './Field';

interface Props extends Omit<FieldProps, 'label' | 'ref'> {
    /** Masked. */
    value: string;
    onChangeText: (masked: string) => void;
}

/** In dp: a masked character at the normal font scale, and what the margins and the box take of the screen's width. */
const CHARACTER_WIDTH = 11.5;
const AROUND_TEXT = 60;

const styles = StyleSheet.create({
    switch: {alignSelf: 'flex-end', maxWidth: '100%'},
});

/** A CPF or CNPJ, masked while it is typed. It opens the number pad, and offers letters. */
export function TaxIdField({value, onChangeText, ...field}: Props): ReactElement {
    const input = useRef<TextInput>(null);
    const selection = useRef<Selection>({start: value.length, end: value.length});
    const [caret, setCaret] = useState<Selection>();
    const [letters, setLetters] = useState(/[A-Z]/.test(value));
    const {width} = useWindowDimensions();

    // Placed once, then left to the producer.
    useEffect(() => setCaret(undefined), [caret]);

    function edit(typed: string): void {
        const edited = editTaxId(value, typed, selection.current);
        selection.current = {start: edited.caret, end: edited.caret};
        // At the end the system places the caret itself, and forcing it there drops keys on slow phones.
        setCaret(edited.caret < edited.text.length ? selection.current : undefined);
        onChangeText(edited.text);
    }

    function switchKeyboard(): void {
        setLetters(!letters);
        input.current?.focus();
    }

    // On Android, only this keyboard makes no suggestions, which would fight the mask.
    const letterKeyboard = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';
    return (
        <View>
            <Field
                ref={input}
                label={signInText.taxId}
                value={value}
                onChangeText={edit}
                selection={caret}
                onSelectionChange={({nativeEvent}) => {
                    selection.current = nativeEvent.selection;
                }}
                keyboardType={letters ? letterKeyboard : 'number-pad'}
                autoCapitalize="characters"
                autoCorrect={false}
                maxFontSizeMultiplier={Math.max(
                    1,
                    (width - AROUND_TEXT) / (CHARACTER_WIDTH * Math.max(14, value.length)),
                )}
                {...field}
            />
            <View style={styles.switch}>
                <Button
                    kind="link"
                    label={letters ? signInText.useDigits : signInText.useLetters}
                    onPress={switchKeyboard}
                />
            </View>
        </View>
    );
}
