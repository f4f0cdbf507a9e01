import type {InvoiceKind, InvoiceStatus} from '../../../domain/entities';
import {formatDate, formatMoney} from '../../../domain/format';
import type {FiledInvoice} from '../queries/invoices';
import {formatAccessKey} from './accessKey';
import {drawFigures, drawLetter, drawNote, drawResult, drawWarning, monthName, type Occasion} from './letter';

const KINDS: Record<InvoiceKind, string> = {milk: 'Leite', store: 'Loja', other: 'Outra'};
const STATUSES: Record<InvoiceStatus, string> = {
    pending: 'Pendente',
    authorised: 'Autorizada',
    rejected: 'Rejeitada',
    cancelled: 'Cancelada',
};

export function drawInvoiceSummary(occasion: Occasion, {invoice, series, accessKey}: FiledInvoice): Promise<Buffer> {
    const cancelled = invoice.status === 'cancelled';
    return drawLetter(occasion, {
        title: 'Resumo de nota fiscal',
        subject: `Nota nº ${invoice.number}${series ? `, série ${series}` : ''}`,
        stamps: cancelled ? ['CANCELADA'] : [],
        body(pdf) {
            if (cancelled) {
                drawWarning(pdf, 'NOTA CANCELADA. Ela não vale como comprovante.');
            }
            drawWarning(pdf, 'Este resumo não é o documento fiscal. Peça o DANFE ou o XML da nota à cooperativa.');
            drawFigures(pdf, 'Dados da nota', [
                ['Data de emissão', formatDate(invoice.issuedAt)],
                ['Mês de referência', monthName(invoice.month)],
                ['Tipo', KINDS[invoice.kind]],
                ['Situação', STATUSES[invoice.status]],
            ]);
            drawResult(pdf, 'Valor da nota', formatMoney(invoice.value));
            if (accessKey) {
                drawNote(pdf, `Chave de acesso: ${formatAccessKey(accessKey)}`);
            }
        },
    });
}
