import {nanoid} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {formatDate, formatMoney} from '../../../../domain/format';
import {ACCOUNT_KEY, CATALOG_KEY} from '../../../../domain/sync';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {DataScreen} from '../../components/DataScreen';
import {InvoiceStatusTag} from '../../components/InvoiceStatusTag';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {Tag} from '../../components/Tag';
import {homeText} from '../../locales/home';
import {issuanceText as text} from '../../locales/issuance';
import {registrationText} from '../../locales/registrations';
import {useAppSelector} from '../../store/hooks';
import {selectRecentlyIssued} from '../../store/issuance/selectors';
import {selectAccount, selectCatalog} from '../../store/records/selectors';
import {goTo, type ScreenProps} from '../../utils/navigation';
import {ModuleOff} from './ModuleOff';
import {previewOf} from './preview';

const REGISTRATIONS = [
    {kind: 'customers', icon: 'users'},
    {kind: 'products', icon: 'package'},
] as const;

function ModuleOn({componentId}: ScreenProps): ReactElement {
    const catalog = useAppSelector(selectCatalog);
    const drafts = Object.values(useAppSelector(state => state.issuance.drafts)).reverse();
    const issued = useAppSelector(selectRecentlyIssued, shallowEqual);
    const openDraft = (draftId: string): void => goTo(componentId, 'Issuance/Draft', {draftId});
    return (
        <>
            <Block>
                <Button icon="plus" label={text.newInvoice} onPress={() => openDraft(nanoid())} />
            </Block>
            {REGISTRATIONS.map(({kind, icon}) => (
                <Row
                    key={kind}
                    icon={icon}
                    title={registrationText[kind].title}
                    onPress={() => goTo(componentId, 'Issuance/Registrations/List', {kind})}
                />
            ))}
            {drafts.length > 0 && <SectionHeader title={text.drafts} />}
            {drafts.map(draft => {
                const {customer, value} = previewOf(draft, catalog);
                return (
                    <Row
                        key={draft.id}
                        title={customer?.name ?? text.noCustomer}
                        value={formatMoney(value)}
                        onPress={() => openDraft(draft.id)}>
                        {draft.sendId ? (
                            <Tag tone="warning" label={text.unconfirmed} />
                        ) : (
                            <Tag tone="info" icon="edit-2" label={text.notSent} />
                        )}
                    </Row>
                );
            })}
            {issued.length > 0 && <SectionHeader title={text.recent} />}
            {issued.map(({id, month, customer, value, issuedAt, status}) => (
                <Row
                    key={id}
                    title={customer?.name ?? text.noCustomer}
                    value={formatMoney(value)}
                    detail={formatDate(issuedAt)}
                    onPress={() => goTo(componentId, 'Issuance/Status', {month, invoiceId: id})}>
                    <InvoiceStatusTag status={status} />
                </Row>
            ))}
        </>
    );
}

export default function IssuanceOverview({componentId}: ScreenProps): ReactElement {
    const account = useAppSelector(selectAccount);
    return (
        <DataScreen
            title={homeText.issue}
            backFrom={componentId}
            partKey={account?.fiscalModule ? CATALOG_KEY : ACCOUNT_KEY}>
            {account?.fiscalModule === false ? (
                <ModuleOff cooperative={account.cooperative} />
            ) : (
                <ModuleOn componentId={componentId} />
            )}
        </DataScreen>
    );
}

IssuanceOverview.route = 'Issuance/Overview';
