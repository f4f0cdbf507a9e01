import {translated} from './translated';

export const expenseText = translated({
    pt: {
        total: 'Compras na loja no mês',
        purchase: (number: string, date: string) => `${date}, compra ${number}`,
        purchaseTotal: 'Total da compra',
        empty: 'Nenhuma compra neste mês',
        emptyAdvice: 'O que você compra na loja da cooperativa aparece aqui.',
    },
    en: {
        total: 'Store purchases this month',
        purchase: (number, date) => `${date}, purchase ${number}`,
        purchaseTotal: 'Purchase total',
        empty: 'No purchases in this month',
        emptyAdvice: 'What you buy at the cooperative store appears here.',
    },
});
