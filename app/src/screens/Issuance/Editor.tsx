import {nanoid} from '@reduxjs/toolkit';
import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {asTyped} from '../../../../domain/decimal';
import type {Customer, Product} from '../../../../domain/entities';
import {formatMoney} from '../../../../domain/format';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {NoticeBar} from '../../components/NoticeBar';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import type {Draft} from '../../factories/unsent';
import {issuanceText as text} from '../../locales/issuance';
import {registrationText} from '../../locales/registrations';
import {useAppSelector} from '../../store/hooks';
import {draftDiscarded, draftEdited, type RecordRef} from '../../store/issuance/slice';
import {selectCatalog} from '../../store/records/selectors';
import {colors} from '../../styles/theme';
import {confirmFirst} from '../../utils/confirm';
import {goBack, goTo, type ScreenProps} from '../../utils/navigation';
import {LineEditor} from './LineEditor';
import {previewOf, productIn} from './preview';
import {TaskNotices} from './TaskNotices';
import {useTask} from './useTask';

interface Props extends ScreenProps {
    draft: Draft;
    onReview: () => void;
}

export function Editor({componentId, draft, onReview}: Props): ReactElement {
    const dispatch = useDispatch();
    const catalog = useAppSelector(selectCatalog);
    const begun = useAppSelector(state => draft.id in state.issuance.drafts);
    const unsaved = useAppSelector(state => state.issuance.unsaved);
    const task = useTask(draft.id);
    // Counted, and used as a key, so that each tap brings the first error into view again.
    const [checks, setChecks] = useState(0);
    const {customer, value, problem} = previewOf(draft, catalog);
    const edit = (change: Partial<Draft>): void => void dispatch(draftEdited({...draft, ...change}));
    const openForm = (ref: RecordRef): void => goTo(componentId, 'Issuance/Registrations/Form', ref);
    const pick = (kind: RecordRef['kind']): void => goTo(componentId, 'Issuance/Registrations/List', {kind, onPick});

    function onPick(record: Customer | Product): void {
        setChecks(0);
        if ('price' in record) {
            const line = {key: nanoid(), productId: record.id, qty: '', price: asTyped(record.price, 2)};
            edit({lines: [...draft.lines, line]});
        } else {
            edit({customerId: record.id});
        }
    }

    function review(): void {
        setChecks(checks + 1);
        Keyboard.dismiss();
        if (!problem) {
            onReview();
        }
    }

    function discard(): void {
        dispatch(draftDiscarded(draft.id));
        goBack(componentId);
    }

    return (
        <Screen title={text.newInvoice} backFrom={componentId} footer={<Button label={text.review} onPress={review} />}>
            <TaskNotices task={task} />
            <SectionHeader title={registrationText.customers.one} />
            <Row strong title={customer?.name ?? registrationText.customers.pick} onPress={() => pick('customers')} />
            {customer && (
                <Row
                    title={text.editCustomer}
                    actionIcon="edit-2"
                    onPress={() => openForm({kind: 'customers', id: customer.id})}
                />
            )}
            <SectionHeader title={registrationText.products.title} />
            {draft.lines.map(line => (
                <LineEditor
                    key={`${line.key}/${checks}`}
                    line={line}
                    product={productIn(catalog, line.productId)}
                    checked={checks > 0}
                    onChange={next => edit({lines: draft.lines.flatMap(each => (each === line ? (next ?? []) : each))})}
                    onEditProduct={() => openForm({kind: 'products', id: line.productId})}
                />
            ))}
            <Block>
                <Button kind="secondary" icon="plus" label={text.addLine} onPress={() => pick('products')} />
            </Block>
            {checks > 0 && problem && (
                <NoticeBar key={checks} urgent tone="danger" message={text.incomplete[problem]} />
            )}
            <Row strong title={text.total} value={formatMoney(value)} />
            {begun && (
                <Block>
                    {!unsaved && <Text color={colors.muted}>{text.saved}</Text>}
                    <Button
                        kind="danger"
                        icon="trash-2"
                        label={text.discard.action}
                        onPress={() => confirmFirst(text.discard, discard)}
                    />
                </Block>
            )}
        </Screen>
    );
}
