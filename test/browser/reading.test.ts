import {describe, test} from 'vitest';
import {farmSince, NOVEMBER, YESTERDAY} from '../../app/test/support/farm';
import {faults} from '../../app/test/support/link';
import {DAY_MS} from '../../domain/calendar';
import {DISPLAYS, member, openApp, server} from './support/world';

const LINES = [
    ...NOVEMBER.discounts,
    {label: 'Bonificação por qualidade e volume', amount: 1234.5, kind: 'bonus'},
    {label: 'Compras na loja agropecuária', amount: 11234.5, kind: 'store'},
];

/** Long names and large figures, in every state that a month can be in. */
const LARGE_FARM = {
    name: 'Agropecuária Nossa Senhora da Conceição do Rio Verde Ltda',
    deliveries: [
        ...farmSince('2026-12').deliveries.slice(40, 58),
        ...YESTERDAY,
        {date: '2026-12-30', shift: 'morning', liters: 12345.5, tempC: 9.5, time: '05:40', tank: '2'},
        {date: '2026-12-30', shift: 'afternoon', liters: 980},
        {date: '2027-01-01', shift: 'morning', liters: 12345.5, tempC: 4},
    ],
    statements: [
        {month: '2026-10', liters: 10, pricePerLiter: 2.4375, closed: true, discounts: LINES},
        {...NOVEMBER, liters: 480000, discounts: LINES},
    ],
    invoices: [
        {number: '004512', issuedAt: '2026-11-30', value: 1200000},
        {number: '004513', issuedAt: '2026-11-30', value: 7500, status: 'cancelled'},
        {number: '88', issuedAt: '2026-11-12', value: 201.55, kind: 'store'},
    ],
    purchases: [
        {
            number: '10293',
            date: '2027-01-01',
            items: [
                {name: 'Ração para vacas em lactação 22%', qty: 120, unit: 'sc', unitPrice: 89.9},
                {name: 'Sal mineral', qty: 2.5, unit: 'kg', unitPrice: 8.7},
            ],
        },
    ],
};

const FEATURES = {
    production: 'Produção',
    payment: 'Pagamento',
    invoices: 'Notas fiscais',
    income: 'Imposto de renda',
    expenses: 'Despesas',
};

async function inspectEachFeature(app, state) {
    await app.inspect(`home-${state}`);
    for (const [name, label] of Object.entries(FEATURES)) {
        await app.tap(label);
        await app.top.getByRole('heading', {name: label, exact: true}).waitFor();
        await app.inspect(`${name}-${state}`);
        await app.tap('Voltar');
    }
}

describe.each(DISPLAYS)('legible at $width x $height, font scale $fontScale', display => {
    test('the figures', async () => {
        const app = await openApp(display);
        await app.signIn(await member(LARGE_FARM));
        await inspectEachFeature(app, 'full');

        await app.tap('Produção');
        await app.tap(/escolher outro mês/);
        await app.tap('Ano anterior');
        await app.inspect('month-picker');
        await app.tap('Dezembro de 2026');
        await app.tap(/30\/12/);
        await app.see('Sem temperatura');
        await app.inspect('production-days');
        await app.tap('Voltar');

        await app.tap('Pagamento');
        await app.tap('Mês anterior');
        await app.see(/descontos passaram/);
        await app.inspect('payment-negative');
        await app.tap('Voltar');
        await app.tap(/^Estimativa/);
        await app.see('Provisório');
        await app.inspect('payment-provisional');
    });

    test('with no records, and with no price', async () => {
        const app = await openApp(display);
        await app.signIn(await member({deliveries: [{date: '2026-11-03', shift: 'morning', liters: 50}]}));
        await inspectEachFeature(app, 'empty');
        await app.tap('Pagamento');
        await app.tap('Mês anterior');
        await app.tap('Mês anterior');
        await app.see('Provisório');
        await app.inspect('payment-no-price');
    });

    test('before anything has loaded', async () => {
        const app = await openApp(display);
        app.link.fail(faults.hung, {path: '/sync'});
        await app.enter((await member()).taxId);
        await app.see('Buscando na cooperativa…');
        await app.inspect('home-loading');
        await app.setAirplaneMode(true);
        await app.see(/Sem conexão/);
        await inspectEachFeature(app, 'not-loaded');
    });

    test('with a bad link', async () => {
        const app = await openApp(display);
        await app.signIn(await member(LARGE_FARM));
        await app.tap('Pagamento');
        await Promise.all([app.page.waitForEvent('download'), app.tap('Baixar PDF')]);
        app.link.fail(faults.stalledBody, {path: '/files'});
        await app.tap('Baixar PDF');
        await app.see(/Baixando/);
        await app.inspect('download-progress');
        await app.tap('Cancelar');

        for (const [name, fault, words] of [
            ['server-trouble', faults.page(503), /servidor está com problema/],
            ['weak-signal', faults.captivePortal, /Sinal fraco/],
        ]) {
            app.link.mend();
            app.link.fail(fault);
            await app.tap(/Atualizar/);
            await app.see(words);
            await app.inspect(name);
        }

        await app.setAirplaneMode(true);
        await app.see(/Você vê o que está salvo/);
        await app.tap('Baixar PDF');
        await app.see('Abrir a cópia salva');
        await app.inspect('download-offline');

        await app.tap('Voltar');
        await app.tap('Bloquear o aplicativo');
        await app.page.clock.setFixedTime(Date.now() + DAY_MS);
        server.advance(DAY_MS);
        await app.unlock();
        await app.see(/de 01\/01\/2027/);
        await app.inspect('home-old');
    });
});
