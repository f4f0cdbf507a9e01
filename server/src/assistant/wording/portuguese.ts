import type {Invoice, IsoDate} from '../../../../domain/entities';
import {formatDate, formatMoney} from '../../../../domain/format';
import type {Declined, Request, Statistic, Subject} from '../request';
import {grammarOf, plural} from './grammar';

type Side = NonNullable<Request['threshold']>['side'];
type StatementFigures = Record<'liters' | 'price' | 'gross' | 'bonuses' | 'discounts' | 'net', string>;

const EXAMPLES =
    '“Quantos litros entreguei ontem?”, “Quanto vou receber este mês?” ou “Quanto gastei na loja no mês passado?”';

const TOPICS: Record<Subject, string> = {
    liters: 'produção',
    pickups: 'coletas',
    missedDays: 'dias sem coleta',
    temperature: 'temperatura',
    warmDays: 'dias de tanque quente',
    price: 'preço do litro',
    gross: 'valor bruto',
    net: 'valor líquido',
    discounts: 'descontos',
    bonuses: 'bonificações',
    paymentDate: 'data de pagamento',
    statement: 'demonstrativo',
    overview: 'produção e pagamento',
    purchases: 'compras',
    invoices: 'notas fiscais',
    income: 'rendimentos',
};

const STILL_OPEN = 'O mês ainda não fechou';
const STATUS = {pending: 'pendente', authorised: 'autorizada', rejected: 'rejeitada', cancelled: 'cancelada'};
const KIND = {milk: ' do leite', store: ' da loja', other: ''};
const SIDE = {above: 'acima', below: 'abaixo'};

const size = (statistic: Statistic): string => (statistic === 'lowest' ? 'menor' : 'maior');

/** Most entries follow a period: "Em novembro de 2026, " + "você entregou 3.000 litros". */
export const portuguese = {
    ...grammarOf('pt-BR', count => `mais ${count}`),

    declined: {
        unread: `Não entendi a pergunta. Diga o que quer saber e de quando. Por exemplo: ${EXAMPLES}`,
        otherPeople: 'Não tenho esse registro. Só vejo os dados da sua própria conta.',
        notKept: 'Não tenho esse registro. Sei das suas coletas, dos pagamentos, das notas e das compras na loja.',
        hypothetical:
            'Não tenho esse registro. Não faço previsões nem simulações: só digo o que a cooperativa registrou.',
        smallTalk: `Não entendi o que você quer saber. Respondo sobre o seu leite e o seu pagamento. Por exemplo: ${EXAMPLES}`,
    } satisfies Record<Declined, string>,
    noRecord: (sought: string) => `Não tenho esse registro. Procurei por ${sought}`,
    topic: (subject: Subject, {names, storeOnly, invoice = {}}: Request) =>
        TOPICS[subject] +
        (names ? ' com esse nome' : '') +
        (storeOnly ? ' da loja' : '') +
        (Object.values(invoice).some(Boolean) ? ' como a que você pediu' : ''),

    today: 'hoje',
    yesterday: 'ontem',
    soFar: 'até agora',
    on: (date: IsoDate) => `em ${formatDate(date)}`,
    at: (time: string) => `às ${time}`,
    inMonth: (name: string) => `em ${name}`,
    fromTo: (first: string, last: string) => `de ${first} a ${last}`,
    shift: {morning: 'de manhã', afternoon: 'à tarde'},

    inAll: (total: string) => `ao todo, ${total}`,
    noDifference: 'não há diferença',
    difference: (amount: string, more: boolean, when: string) => `são ${amount} a ${more ? 'mais' : 'menos'} ${when}`,
    addedUp: (topic: string, total: string) => `o total de ${topic} foi ${total}`,
    eachOnAverage: (amount: string) => `em média ${amount} cada`,
    monthlyAverage: (topic: string, average: string, months: number) =>
        `a média mensal de ${topic} foi ${average}, contando ${plural(months, 'mês encerrado', 'meses encerrados')} com registro`,
    extremeMonth: (statistic: Statistic, topic: string, months: string, value: string) =>
        `o mês encerrado com ${size(statistic)} resultado em ${topic} foi ${months}: ${value}`,

    liters: (value: number) => plural(value, 'litro'),
    delivered: (liters: string) => `você entregou ${liters}`,
    statementDiffers: (liters: string) => `O demonstrativo traz ${liters}, e é ele que vale para o pagamento`,
    statedOnly: (liters: string) => `o demonstrativo traz ${liters}`,
    dailyAverage: (average: string, total: string, days: number) =>
        `a média foi de ${average} por dia com coleta: ${total} em ${plural(days, 'dia')}`,
    pickupAverage: (average: string, total: string, pickups: number) =>
        `a média foi de ${average} por coleta: ${total} em ${plural(pickups, 'coleta')}`,
    extremeDay: (statistic: Statistic, dates: string, liters: string) =>
        `a ${size(statistic)} produção de um dia foi de ${liters}, em ${dates}`,
    extremePickup: (statistic: Statistic, dates: string, liters: string) =>
        `a ${size(statistic)} coleta foi de ${liters}, em ${dates}`,
    daysBeyond: (days: number, side: Side, liters: string) => `houve ${plural(days, 'dia')} ${SIDE[side]} de ${liters}`,
    pickups: (pickups: number, days: number, liters: string) =>
        `houve ${plural(pickups, 'coleta')}${days > 1 ? ` em ${days} dias` : ''}, com ${liters} ao todo`,
    missedDays: (days: number) =>
        days > 0 ? `houve ${plural(days, 'dia')} sem coleta registrada` : 'nenhum dia ficou sem coleta',

    overTheLimit: 'acima do limite',
    tankWasAt: (readings: string) => `o tanque estava a ${readings}`,
    extremeTemperature: (statistic: Statistic, degrees: string, dates: string) =>
        `a ${size(statistic)} temperatura foi ${degrees}, em ${dates}`,
    temperatureRange: (average: string, lowest: string, highest: string) =>
        `a temperatura média foi ${average}, com mínima de ${lowest} e máxima de ${highest}`,
    tankBeyond: (pickups: number, days: number, side: Side, limit: string) =>
        pickups > 0
            ? `o tanque ficou ${SIDE[side]} de ${limit} em ${plural(days, 'dia')} (${plural(pickups, 'coleta')})`
            : `o tanque não ficou ${SIDE[side]} de ${limit} em nenhuma coleta medida`,

    storeLine: 'Compras na loja',
    forMonth: (month: string, text: string) => `para o leite de ${month}, ${text}`,
    leftOpen: (months: string) => `Fica fora da soma o que ainda não fechou: ${months}`,
    price: (price: string) => `o preço foi de ${price} por litro`,
    lastPrice: (price: string, month: string) =>
        `o preço ainda não fechou. A estimativa usa o de ${month}: ${price} por litro`,
    gross: (amount: string) => `o valor bruto foi de ${amount}`,
    estimatedGross: (amount: string) => `a estimativa do valor bruto é de ${amount}. ${STILL_OPEN}`,
    net: (amount: string) => `o valor líquido foi de ${amount}`,
    estimatedNet: (amount: string) => `a estimativa do valor líquido é de ${amount}. ${STILL_OPEN}`,
    wasPaid: (date: IsoDate) => `o pagamento foi em ${formatDate(date)}`,
    willBePaid: (date: IsoDate) => `o pagamento está marcado para ${formatDate(date)}`,
    noDiscounts: 'não há nenhum desconto',
    discounts: (total: string, some: boolean) =>
        some ? `foram descontados ${total} por este motivo` : `os descontos somam ${total}`,
    bonuses: (total: string, some: boolean) =>
        some ? `você ganhou ${total} por este motivo` : `as bonificações somam ${total}`,
    stillOpen: STILL_OPEN,
    statement: (closed: boolean, {liters, price, gross, bonuses, discounts, net}: StatementFigures) =>
        `${closed ? 'o demonstrativo fechou com' : 'o mês ainda não fechou, e a estimativa é de'} ${net} líquidos: ` +
        `${liters} a ${price}, bruto de ${gross}${bonuses && `, bonificações de ${bonuses}`} e descontos de ${discounts}`,
    income: (net: string, gross: string, deductions: string) =>
        `você recebeu ${net} líquidos, pelo informe de rendimentos: bruto de ${gross} e deduções de ${deductions}`,

    spent: (total: string, purchases: number, named: boolean) =>
        `você gastou ${total} ${named ? 'com isso' : 'na loja'}, em ${plural(purchases, 'compra')}`,
    item: (name: string, quantity: string, prices: string, total: string) =>
        `${name}, ${total} (${quantity} a ${prices})`,
    extremeItem: (statistic: Statistic) => `o item de ${size(statistic)} gasto foi`,
    extremePurchase: (statistic: Statistic, total: string, dates: string) =>
        `a ${size(statistic)} compra foi de ${total}, em ${dates}`,

    invoice: ({number, kind, value, direction, issuedAt, status}: Invoice) =>
        `nota${KIND[kind]}${number && ` nº ${number}`}, de ${formatMoney(value)}, emitida ` +
        `${direction === 'issued' ? 'por você ' : ''}em ${formatDate(issuedAt)}, ${STATUS[status]}`,
    oneInvoice: (invoice: string) => `há 1 ${invoice}`,
    invoices: (count: number) => `há ${count} notas`,
    authorised: (count: number, total: string) => `sendo ${plural(count, 'autorizada')}, no total de ${total}`,
    extremeInvoice: (statistic: Statistic) => `a autorizada de ${size(statistic)} valor foi`,
};

export type Wording = typeof portuguese;
