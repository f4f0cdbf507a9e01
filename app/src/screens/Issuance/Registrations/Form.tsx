import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Alert, Keyboard} from 'react-native';
import {shallowEqual, useDispatch} from 'react-redux';
import {checkFields, CUSTOMER_RULES, PRODUCT_RULES} from '../../../../../domain/issuance';
import {Block} from '../../../components/Block';
import {Button} from '../../../components/Button';
import {NoticeBar} from '../../../components/NoticeBar';
import {Screen} from '../../../components/Screen';
import {typedFieldsOf} from '../../../factories/unsent';
import {commonText} from '../../../locales/common';
import {registrationText as text} from '../../../locales/registrations';
import {useAppSelector} from '../../../store/hooks';
import {formDropped, formEdited, keyOf, recordSubmitted, type RecordRef} from '../../../store/issuance/slice';
import {selectCatalog} from '../../../store/records/selectors';
import {confirmFirst} from '../../../utils/confirm';
import {goBack, unlessLockedSince, type ScreenProps} from '../../../utils/navigation';
import {useHardwareBack} from '../../../utils/useHardwareBack';
import {TaskNotices} from '../TaskNotices';
import {useTask} from '../useTask';
import {Fields} from './Fields';

/** Creates, edits or deletes a customer or a product. What is typed is kept on the phone until the server has it. */
export default function RegistrationForm({componentId, kind, id}: ScreenProps & RecordRef): ReactElement {
    const dispatch = useDispatch();
    const key = keyOf({kind, id});
    const record = useAppSelector(state => selectCatalog(state)?.[kind].find(each => each.id === id));
    const edits = useAppSelector(state => state.issuance.forms[key]);
    const task = useTask(key);
    const working = task === 'working';

    const saved = typedFieldsOf(kind, record);
    const values = {...saved, ...edits};
    const changed = !shallowEqual(values, saved);
    const {value: fields, problems} =
        kind === 'customers' ? checkFields(CUSTOMER_RULES, values) : checkFields(PRODUCT_RULES, values);
    const [resumed] = useState(changed);
    // Counted, and used as a key, so that each tap brings the first error into view again.
    const [checks, setChecks] = useState(0);
    const wasWorking = useRef(false);

    useHardwareBack(leave);
    useEffect(() => {
        if (wasWorking.current && !task) {
            goBack(componentId);
        }
        wasWorking.current = working;
    }, [componentId, task, working]);

    function submit(): void {
        setChecks(checks + 1);
        Keyboard.dismiss();
        if (fields) {
            dispatch(recordSubmitted({kind, id, fields}));
        }
    }

    function remove(name: string): void {
        confirmFirst({title: text.removeTitle(name), message: text.removeWarning, action: text.remove}, () =>
            dispatch(recordSubmitted({kind, id, fields: null})),
        );
    }

    function discard(): void {
        dispatch(formDropped(key));
        goBack(componentId);
    }

    function leave(): void {
        if (!changed) {
            return discard();
        }
        Alert.alert(text.leaveTitle, text.leaveWarning, [
            {text: commonText.cancel, style: 'cancel'},
            {text: text.discard, style: 'destructive', onPress: unlessLockedSince(discard)},
            {text: text.keep, onPress: () => goBack(componentId)},
        ]);
    }

    return (
        <Screen
            title={record ? text[kind].one : text[kind].add}
            onBack={leave}
            footer={<Button label={text.save} busy={working} onPress={submit} />}>
            <TaskNotices task={task} />
            {resumed && changed && !task && <NoticeBar tone="info" message={text.resumed} />}
            <Block>
                <Fields
                    values={values}
                    key={checks}
                    problems={checks > 0 ? problems : {}}
                    editable={!working}
                    onChange={typed => dispatch(formEdited({key, typed}))}
                />
            </Block>
            {record && (
                <Block>
                    <Button
                        kind="danger"
                        icon="trash-2"
                        label={text[kind].remove}
                        onPress={() => remove(record.name)}
                    />
                </Block>
            )}
        </Screen>
    );
}

RegistrationForm.route = 'Issuance/Registrations/Form';
