import type {ComponentProps, ReactElement} from 'react';
import type {InvoiceStatus} from '../../../domain/entities';
import {invoiceText} from '../locales/invoices';
import {Tag} from './Tag';

const LOOKS: Record<InvoiceStatus, Omit<ComponentProps<typeof Tag>, 'label'>> = {
    pending: {tone: 'warning', icon: 'clock'},
    authorised: {tone: 'success'},
    rejected: {tone: 'danger'},
    cancelled: {tone: 'danger', icon: 'slash'},
};

export function InvoiceStatusTag({status}: {status: InvoiceStatus}): ReactElement {
    return <Tag {...LOOKS[status]} label={invoiceText.status[status]} />;
}
