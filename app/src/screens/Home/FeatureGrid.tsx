import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {homeText as text} from '../../locales/home';
import {colors, space} from '../../styles/theme';
import {useLargeText} from '../../styles/useLargeText';
import {goTo, type ScreenName, type ScreenProps} from '../../utils/navigation';

const FEATURES: [label: string, icon: IconName, screen: ScreenName][] = [
    [text.production, 'droplet', 'Production/Month'],
    [text.payment, 'dollar-sign', 'Payment/Month'],
    [text.invoices, 'file-text', 'Invoices/Month'],
    [text.income, 'calendar', 'Income/Year'],
    [text.expenses, 'shopping-cart', 'Expenses/Month'],
    [text.assistant, 'mic', 'Assistant/Chat'],
    [text.issue, 'edit', 'Issuance/Overview'],
    [text.privacy, 'shield', 'Privacy/Summary'],
];

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap'},
    tile: {
        width: '100%',
        minHeight: 68,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-start',
        gap: space.s,
        paddingVertical: space.s,
        paddingLeft: space.l,
        borderBottomWidth: 1,
        borderColor: colors.divider,
    },
    left: {width: '50%', borderRightWidth: 1},
    right: {width: '50%'},
});

export function FeatureGrid({componentId}: ScreenProps): ReactElement {
    const largeText = useLargeText();
    return (
        <View style={styles.grid}>
            {FEATURES.map(([label, icon, screen], index) => (
                <Touchable
                    key={screen}
                    onPress={() => goTo(componentId, screen)}
                    style={[styles.tile, !largeText && (index % 2 ? styles.right : styles.left)]}>
                    <Icon name={icon} size={26} />
                    <Text variant="strong" color={colors.primary}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
