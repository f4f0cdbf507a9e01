import {daysOf} from '../../../domain/calendar';
import {load} from '../support/imports';
import {startTestServer} from '../support/server';

const TAX_ID = '00458712302';
export const NEIGHBOUR = '11144477735';
export const NOW = '2027-01-13T15:00:00Z';

/** Morning and afternoon liters of every day of a month, unless the day is listed below. */
const USUAL = {'2025-12': [40, 30], '2026-10': [50, 40], '2026-11': [60, 40], '2026-12': [70, 50], '2027-01': [80, 60]};
const UNUSUAL = {
    '2026-12-08': [],
    '2026-12-10': [150, 83],
    '2026-12-15': [71, 56],
    '2026-12-25': [33, 28],
    '2026-12-31': [77, 54],
    '2027-01-08': [88, 61],
    '2027-01-10': [82, 64],
    '2027-01-11': [91, 66],
    '2027-01-12': [120, 95],
    '2027-01-13': [87],
};
const AFTERNOON_DEGREES = {'2026-12-03': 7, '2026-12-05': 7.5, '2026-12-20': 9.2, '2027-01-12': 8};

const deliveries = Object.entries(USUAL).flatMap(([month, usual]) =>
    daysOf(month)
        .filter(date => date <= '2027-01-13')
        .flatMap(date =>
            (UNUSUAL[date] ?? usual).map((liters, afternoon) => ({
                date,
                liters,
                shift: afternoon ? 'afternoon' : 'morning',
                time: afternoon ? '16:40' : '06:10',
                tempC: afternoon ? (AFTERNOON_DEGREES[date] ?? 4.1) : 3.8,
            })),
        ),
);

const line = (label, amount, kind = 'discount') => ({label, amount, kind});
const closed = (month, liters, pricePerLiter, paymentDate, discounts) => ({
    month,
    liters,
    pricePerLiter,
    paymentDate,
    discounts,
    closed: true,
});
const statements = [
    closed('2025-12', 2200, 2, '2026-01-15', []),
    closed('2026-10', 2790, 2.4, '2026-11-16', [
        line('Funrural', 100.44),
        line('Frete; linha 3', 55),
        line('Cota capital', 20),
    ]),
    closed('2026-11', 3000, 2.5, '2026-12-15', [
        line('Funrural', 112.5),
        line('Frete; linha 3', 60),
        line('Loja agropecuária', 37.5, 'store'),
        line('Bonificação por qualidade', 140.14, 'bonus'),
    ]),
];

const item = (name, qty, unit, unitPrice) => ({name, qty, unit, unitPrice});
const purchases = [
    {number: '1', date: '2026-11-12', items: [item('Detergente alcalino', 2.5, 'L', 15)]},
    {number: '2', date: '2026-12-04', items: [item('Ração 22%', 3, 'sc', 89.9)]},
    {number: '3', date: '2026-12-18', items: [item('Ração 22%', 2, 'sc', 89.9), item('Sal mineral', 5, 'kg', 4.35)]},
    {number: '4', date: '2027-01-05', items: [item('Ivermectina', 1, 'fr', 48)]},
];

const invoices = [
    {number: '004400', issuedAt: '2026-10-31', value: 6696},
    {number: '004511', issuedAt: '2026-11-30', value: 7400, status: 'cancelled'},
    {number: '004512', issuedAt: '2026-12-02', value: 7500, month: '2026-11'},
];

/** A server on Wednesday, 13 January 2027, with the records above and a neighbour who has one delivery. */
export async function startFarm() {
    const server = await startTestServer();
    server.setTime(NOW);
    const cooperative = await server.addCooperative();
    const own = records => records.map(record => ({taxId: TAX_ID, ...record}));
    await load(cooperative, {
        producers: [
            {taxId: TAX_ID, name: 'Produtor Exemplo'},
            {taxId: NEIGHBOUR, name: 'Produtora Exemplo'},
        ],
        deliveries: [...own(deliveries), {taxId: NEIGHBOUR, date: '2027-01-12', shift: 'morning', liters: 999}],
        statements: own(statements),
        purchases: own(purchases),
        invoices: own(invoices),
    });
    const producer = await server.signUp(cooperative, TAX_ID);
    const ask = async (text, client = producer) => (await client.post('/assistant/ask', {text})).body.answer;
    return {server, cooperative, producer, ask};
}
