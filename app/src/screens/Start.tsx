import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../components/Logo';
import {Text} from '../components/Text';
import {APP_NAME} from '../locales/common';
import {colors} from '../styles/theme';

const styles = StyleSheet.create({
    page: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary},
});

/** Shown while the phone's storage is read or wiped. What it holds decides the next root. */
export default function Start(): ReactElement {
    return (
        <View style={styles.page}>
            <Logo size={128} />
            <Text variant="heading" color={colors.onPrimary}>
                {APP_NAME}
            </Text>
        </View>
    );
}

Start.route = 'Start';
