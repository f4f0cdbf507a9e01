import type {ReactElement} from 'react';
import type {Invoice} from '../../../../domain/entities';
import {formatMoney} from '../../../../domain/format';
import {formatLine} from '../../../../domain/issuance';
import {formatTaxId} from '../../../../domain/taxId';
import {Row} from '../../components/Row';
import {SectionHeader} from '../../components/SectionHeader';
import {registrationText as text} from '../../locales/registrations';

/** Whom an invoice is for, and its lines. */
export function Contents({customer, lines = []}: Pick<Invoice, 'customer' | 'lines'>): ReactElement {
    return (
        <>
            <SectionHeader title={text.customers.one} />
            <Row
                title={customer?.name ?? text.customers.gone}
                detail={customer && `${formatTaxId(customer.taxId)}\n${customer.city}`}
            />
            <SectionHeader title={text.products.title} />
            {lines.map((line, index) => (
                <Row key={index} title={line.name} value={formatMoney(line.total)} detail={formatLine(line)} />
            ))}
        </>
    );
}
