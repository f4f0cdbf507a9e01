import type {ReactElement} from 'react';
import type {Invoice} from '../../../../domain/entities';
import {formatDate, formatMoney} from '../../../../domain/format';
import {DownloadRow} from '../../components/DownloadRow';
import {Indented} from '../../components/Indented';
import {InvoiceStatusTag} from '../../components/InvoiceStatusTag';
import {Row} from '../../components/Row';
import {invoiceText as text} from '../../locales/invoices';
import {invoiceDocument} from '../../utils/documents';
import {goTo, type ScreenProps} from '../../utils/navigation';

/** A tap downloads the document. An invoice sent from the phone that has none yet opens its status. */
export function InvoiceRow({componentId, invoice}: ScreenProps & {invoice: Invoice}): ReactElement {
    const {id, month, number, docPath, xmlPath, customer} = invoice;
    const row = {
        strong: true,
        title: text.number(number),
        value: formatMoney(invoice.value),
        detail: `${formatDate(invoice.issuedAt)} · ${customer ? text.issuedTo(customer.name) : text.kind[invoice.kind]}`,
        children: <InvoiceStatusTag status={invoice.status} />,
    };
    return (
        <>
            {docPath ? (
                <DownloadRow {...row} document={invoiceDocument(number, docPath)} />
            ) : (
                <Row {...row} onPress={() => goTo(componentId, 'Issuance/Status', {month, invoiceId: id})} />
            )}
            {xmlPath !== null && (
                <Indented>
                    <DownloadRow title={text.xml} document={invoiceDocument(number, xmlPath, 'xml')} />
                </Indented>
            )}
        </>
    );
}
