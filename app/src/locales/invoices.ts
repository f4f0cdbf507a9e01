import {translated} from './translated';

export const invoiceText = translated({
    pt: {
        number: (number: string) => (number ? `Nota ${number}` : 'Nota sem número'),
        kind: {milk: 'Leite', store: 'Loja', other: 'Outra operação'},
        issuedTo: (customer: string) => `Emitida por você para ${customer}`,
        status: {pending: 'Pendente', authorised: 'Autorizada', rejected: 'Rejeitada', cancelled: 'Cancelada'},
        xml: 'XML para o contador',
        empty: 'Nenhuma nota neste mês',
        emptyAdvice: 'A nota do leite costuma sair depois que o mês fecha. Escolha outro mês acima.',
        hint: 'Toque na nota para abrir',
    },
    en: {
        number: number => (number ? `Invoice ${number}` : 'Invoice with no number'),
        kind: {milk: 'Milk', store: 'Store', other: 'Other'},
        issuedTo: customer => `Issued by you to ${customer}`,
        status: {pending: 'Pending', authorised: 'Authorised', rejected: 'Rejected', cancelled: 'Cancelled'},
        xml: 'XML for the accountant',
        empty: 'No invoices in this month',
        emptyAdvice: 'The milk invoice usually comes after the month closes. Choose another month above.',
        hint: 'Tap an invoice to open it',
    },
});
