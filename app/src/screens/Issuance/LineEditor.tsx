import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {amountOf} from '../../../../domain/amounts';
import {formatMoney} from '../../../../domain/format';
import {checkFields, LINE_RULES} from '../../../../domain/issuance';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {Row} from '../../components/Row';
import type {TypedLine} from '../../factories/unsent';
import {issuanceText as text} from '../../locales/issuance';
import {fieldProblemText, registrationText} from '../../locales/registrations';
import {colors, space} from '../../styles/theme';
import {confirmFirst} from '../../utils/confirm';
import {GONE_PRODUCT} from './preview';

interface Props {
    line: TypedLine;
    product: typeof GONE_PRODUCT;
    /** Shows what is wrong. Until then a half-typed number is not scolded. */
    checked: boolean;
    /** Null removes the line. */
    onChange: (line: TypedLine | null) => void;
    onEditProduct: () => void;
}

const styles = StyleSheet.create({
    line: {borderBottomWidth: space.s, borderColor: colors.section},
});

export function LineEditor({line, product, checked, onChange, onEditProduct}: Props): ReactElement {
    const {value, problems} = checkFields(LINE_RULES, line);
    const labels = {qty: text.quantity(product.unit), price: registrationText.label.price};
    const removal = {title: text.removeLineTitle, message: product.name, action: text.removeLine};
    const remove = (): void => onChange(null);
    return (
        <View style={styles.line}>
            <Row
                strong
                title={product.name}
                value={value ? formatMoney(amountOf(value.qty, value.price)) : undefined}
                actionIcon="edit-2"
                onPress={product === GONE_PRODUCT ? undefined : onEditProduct}
            />
            <Block>
                {(['qty', 'price'] as const).map(name => (
                    <Field
                        key={name}
                        label={labels[name]}
                        inputMode="decimal"
                        value={line[name]}
                        onChangeText={typed => onChange({...line, [name]: typed})}
                        error={checked && problems[name] ? fieldProblemText[problems[name]] : null}
                    />
                ))}
                <Button
                    kind="link"
                    label={text.removeLine}
                    onPress={() => (line.qty ? confirmFirst(removal, remove) : remove())}
                />
            </Block>
        </View>
    );
}
