import {useState, type ReactElement} from 'react';
import {Linking} from 'react-native';
import type {CooperativeContact as Contact} from '../../../domain/api';
import {commonText} from '../locales/common';
import {colors} from '../styles/theme';
import {phoneNumbersIn} from '../utils/phoneNumbers';
import {Button} from './Button';
import {NoticeBar} from './NoticeBar';
import {Text} from './Text';

/** The cooperative's name and contact text, with a button for each phone number in it. It goes in a Block. */
export function CooperativeContact({contact: {name, contactText}}: {contact: Contact}): ReactElement {
    const [cannotCall, setCannotCall] = useState(false);
    return (
        <>
            <Text variant="heading" color={colors.primary}>
                {name}
            </Text>
            <Text selectable>{contactText}</Text>
            {phoneNumbersIn(contactText).map(({written, url}) => (
                <Button
                    key={written}
                    icon="phone"
                    label={commonText.call(written)}
                    onPress={() => Linking.openURL(url).catch(() => setCannotCall(true))}
                />
            ))}
            {cannotCall && <NoticeBar urgent tone="warning" message={commonText.cannotCall} />}
        </>
    );
}
