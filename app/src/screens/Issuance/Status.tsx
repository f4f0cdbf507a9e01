import {useEffect, type ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import type {Invoice} from '../../../../domain/entities';
import {formatDate, formatMoney} from '../../../../domain/format';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {DataScreen} from '../../components/DataScreen';
import {DownloadButton} from '../../components/DownloadButton';
import {DownloadRow} from '../../components/DownloadRow';
import {EmptyState} from '../../components/EmptyState';
import {Headline} from '../../components/Headline';
import {InvoiceStatusTag} from '../../components/InvoiceStatusTag';
import {NoticeBar} from '../../components/NoticeBar';
import {correctionOf} from '../../factories/unsent';
import {invoiceText} from '../../locales/invoices';
import {issuanceText as text} from '../../locales/issuance';
import {useAppSelector} from '../../store/hooks';
import {selectInvoice, selectMayIssue} from '../../store/issuance/selectors';
import {correctionStarted, pendingInvoiceViewed, type InvoiceRef} from '../../store/issuance/slice';
import {invoiceDocument} from '../../utils/documents';
import {goTo, type ScreenProps} from '../../utils/navigation';
import {Contents} from './Contents';

function Verdict({componentId, invoice}: ScreenProps & {invoice: Invoice}): ReactElement {
    const dispatch = useDispatch();
    const mayIssue = useAppSelector(selectMayIssue);
    const {id, status, number, rejectReason, docPath, xmlPath} = invoice;

    useEffect(() => {
        if (status === 'pending') {
            dispatch(pendingInvoiceViewed(id));
        }
    }, [dispatch, id, status]);

    function correct(): void {
        const draft = correctionOf(invoice);
        dispatch(correctionStarted(draft));
        goTo(componentId, 'Issuance/Draft', {draftId: draft.id});
    }

    return (
        <>
            <Headline
                label={number ? invoiceText.number(number) : text.total}
                value={formatMoney(invoice.value)}
                note={formatDate(invoice.issuedAt)}>
                <InvoiceStatusTag status={status} />
            </Headline>
            {status === 'pending' && <NoticeBar tone="info" message={text.pending} />}
            {rejectReason !== null && <NoticeBar urgent tone="danger" message={text.reason(rejectReason)} />}
            {status === 'rejected' && mayIssue && (
                <Block>
                    <Button icon="edit-2" label={text.correct} onPress={correct} />
                </Block>
            )}
            {docPath !== null && <DownloadButton document={invoiceDocument(number, docPath)} />}
            {xmlPath !== null && (
                <DownloadRow title={invoiceText.xml} document={invoiceDocument(number, xmlPath, 'xml')} />
            )}
            <Contents customer={invoice.customer} lines={invoice.lines} />
        </>
    );
}

export default function IssuanceStatus({componentId, month, invoiceId}: ScreenProps & InvoiceRef): ReactElement {
    const invoice = useAppSelector(state => selectInvoice(state, {month, invoiceId}));
    return (
        <DataScreen title={text.statusTitle} backFrom={componentId} partKey={month}>
            {invoice ? (
                <Verdict componentId={componentId} invoice={invoice} />
            ) : (
                <EmptyState icon="file-text" title={text.missing} advice={text.missingAdvice} />
            )}
        </DataScreen>
    );
}

IssuanceStatus.route = 'Issuance/Status';
