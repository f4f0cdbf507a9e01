import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView, KeyboardProvider} from 'react-native-keyboard-controller';

const styles = StyleSheet.create({
    fill: {flex: 1},
});

export function AboveKeyboard({children}: PropsWithChildren): ReactNode {
    return (
        <KeyboardProvider preload={false}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {children}
            </KeyboardAvoidingView>
        </KeyboardProvider>
    );
}
