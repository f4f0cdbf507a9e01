import {nanoid} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import type {Customer, Product} from '../../../../../domain/entities';
import {formatPrice} from '../../../../../domain/format';
import {CATALOG_KEY} from '../../../../../domain/sync';
import {Button} from '../../../components/Button';
import {DataScreen} from '../../../components/DataScreen';
import {EmptyState} from '../../../components/EmptyState';
import {Row} from '../../../components/Row';
import {registrationText} from '../../../locales/registrations';
import {useAppSelector} from '../../../store/hooks';
import {selectUnfinishedId} from '../../../store/issuance/selectors';
import type {RecordRef} from '../../../store/issuance/slice';
import {selectCatalog} from '../../../store/records/selectors';
import {goBack, goTo, type ScreenProps} from '../../../utils/navigation';

interface Props extends ScreenProps {
    kind: RecordRef['kind'];
    /** With it a tap chooses the record for an invoice. Without it a tap opens the record. */
    onPick?: (record: Customer | Product) => void;
}

export default function RegistrationList({componentId, kind, onPick}: Props): ReactElement {
    const text = registrationText[kind];
    const records = useAppSelector(selectCatalog)?.[kind] ?? [];
    const unfinishedId = useAppSelector(state => selectUnfinishedId(state, kind));
    const openForm = (id: string): void => goTo(componentId, 'Issuance/Registrations/Form', {kind, id});

    function choose(record: Customer | Product): void {
        if (onPick) {
            onPick(record);
            goBack(componentId);
        } else {
            openForm(record.id);
        }
    }

    return (
        <DataScreen
            title={onPick ? text.pick : text.title}
            backFrom={componentId}
            partKey={CATALOG_KEY}
            footer={<Button icon="plus" label={text.add} onPress={() => openForm(unfinishedId ?? nanoid())} />}>
            {records.length === 0 && <EmptyState icon="inbox" title={text.empty} advice={text.emptyAdvice} />}
            {records.map(record => (
                <Row
                    strong
                    key={record.id}
                    title={record.name}
                    detail={'price' in record ? `${formatPrice(record.price)} / ${record.unit}` : record.city}
                    onPress={() => choose(record)}
                />
            ))}
        </DataScreen>
    );
}

RegistrationList.route = 'Issuance/Registrations/List';
