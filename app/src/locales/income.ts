import {translated} from './translated';

export const incomeText = translated({
    pt: {
        total: (year: number) => `Total recebido em ${year}`,
        gross: 'Valor bruto',
        deductions: 'Deduções',
        deductionsBasis: 'Descontos menos bonificações',
        months: 'Pelo mês do pagamento',
        nothing: 'Nada recebido',
        paid: (month: string, date: string) => `Leite de ${month}, pago em ${date}`,
        undated: (month: string) => `Leite de ${month}, sem data de pagamento: conta no próprio mês`,
        empty: 'Nenhum pagamento recebido neste ano. O PDF sai depois do primeiro.',
    },
    en: {
        total: year => `Total received in ${year}`,
        gross: 'Gross value',
        deductions: 'Deductions',
        deductionsBasis: 'Discounts less bonuses',
        months: 'By month of payment',
        nothing: 'Nothing received',
        paid: (month, date) => `Milk of ${month}, paid on ${date}`,
        undated: month => `Milk of ${month}, with no payment date: counted in its own month`,
        empty: 'No payment received in this year. The PDF comes after the first.',
    },
});
