import type {ReactElement} from 'react';
import type {TextInputProps} from 'react-native';
import type {FieldProblem} from '../../../../../domain/issuance';
import {Field} from '../../../components/Field';
import {TaxIdField} from '../../../components/TaxIdField';
import type {TypedFields} from '../../../factories/unsent';
import {fieldProblemText, registrationText} from '../../../locales/registrations';

type FieldName = keyof typeof registrationText.label | 'taxId';

interface Props {
    values: TypedFields;
    problems: Partial<Record<FieldName, FieldProblem>>;
    editable: boolean;
    onChange: (typed: TypedFields) => void;
}

const KEYBOARDS: Partial<Record<FieldName, TextInputProps>> = {
    code: {autoCapitalize: 'characters'},
    stateRegistration: {autoCapitalize: 'characters'},
    unit: {autoCapitalize: 'none'},
    price: {inputMode: 'decimal'},
    ncm: {inputMode: 'numeric'},
};

/** A field for each of `values`, in their order. */
export function Fields({values, problems, editable, onChange}: Props): ReactElement[] {
    return (Object.entries(values) as [FieldName, string][]).map(([name, value]) => {
        const problem = problems[name];
        const field = {
            value,
            editable,
            error: problem && fieldProblemText[problem],
            onChangeText: (typed: string) => onChange({[name]: typed}),
        };
        return name === 'taxId' ? (
            <TaxIdField key={name} {...field} />
        ) : (
            <Field
                key={name}
                label={registrationText.label[name]}
                autoCapitalize="words"
                autoCorrect={false}
                {...KEYBOARDS[name]}
                {...field}
            />
        );
    });
}
