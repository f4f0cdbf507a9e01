import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {Cooperative} from '../../../../domain/entities';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {CooperativeContact} from '../../components/CooperativeContact';
import {EmptyState} from '../../components/EmptyState';
import {useReveal} from '../../components/Page';
import {issuanceText as text} from '../../locales/issuance';

export function ModuleOff({cooperative}: {cooperative: Cooperative}): ReactElement {
    const [contactShown, setContactShown] = useState(false);
    const ref = useReveal(contactShown);
    return (
        <>
            <EmptyState icon="file-plus" title={text.moduleOff} advice={text.moduleOffAdvice} />
            <View ref={ref} collapsable={false}>
                <Block>
                    {contactShown ? (
                        <CooperativeContact contact={cooperative} />
                    ) : (
                        <Button icon="phone" label={text.contact} onPress={() => setContactShown(true)} />
                    )}
                </Block>
            </View>
        </>
    );
}
