import {eventually, see, shows, tap, visible} from './support/screen';
import {cooperative, phone, server, signIn} from './support/world';

/** Imports examples/cooperative through the command, and reads it as this producer, offline. */
async function readAs(taxId) {
    await server.query('delete from producers');
    await server.run('server/test/support/imports.ts', 'importExample', cooperative);
    await signIn(await server.signUp(cooperative, taxId));
    phone.setAirplaneMode(true);
}

async function open(feature) {
    await tap('Back');
    await tap(feature);
}

test('a plain month, an open one with purchases, and the year', async () => {
    await readAs('004.587.123-02');
    await see('Yesterday', 'Thu, 31/12', '215 L');

    await tap('Payment');
    await see(
        'November 2026',
        /^Updated/,
        'Net value',
        'R$ 7.350,00',
        'Paid on 15/12/2026',
        'Month closed',
        'Download PDF',
    );
    await see('3.000 L', 'Price per liter', 'R$ 2,50', 'Gross value', 'R$ 7.500,00');
    await tap('Next month');
    await see('Estimate', 'R$ 335,95', /not closed/, 'Provisional');
    await see('R$ 2,50', 'Price of November 2026');
    await see('Store purchases', '-R$ 201,55');

    await open('Production');
    await see('Afternoon, 16:50', '95 L', /^8,0 °C: warm/);
    await tap('Previous month');
    await see('Month total', '3.000 L');

    await open('Expenses');
    await see('No purchases in this month');
    await tap('Previous month');
    await see('Store purchases this month', 'R$ 201,55', '18/12/2026, purchase 9120');
    await see('Ração 22%', 'R$ 179,80', '2 sc × R$ 89,90', 'Sal mineral', 'R$ 21,75', '5 kg × R$ 4,35');

    await open('Income statement');
    await see('Total received in 2026', 'R$ 7.350,00', 'Gross value', 'R$ 7.500,00', 'Deductions', 'R$ 150,00');
    await see('November', 'Nothing received', 'December', 'R$ 7.350,00', /paid on 15\/12\/2026/, 'Invoice 004512');
    expect(visible().getAllByText('Nothing received')).toHaveLength(11);

    phone.setAirplaneMode(false);
    for (const [button, name] of [
        ['Download PDF', 'informe-de-rendimentos-2026.pdf'],
        ['Invoice 004512', 'nota-004512.pdf'],
    ]) {
        await tap(button);
        await eventually(() => expect(phone.shareSheet.shared.at(-1)?.name).toBe(name));
    }
    await tap('Next year');
    await see(/No payment received in this year/);
});

test('a bonus, liters that differ, exactly 7 °C, and a cancelled invoice', async () => {
    await readAs('111.444.777-35');

    await tap('Payment');
    await see('The deliveries add up to 990,5 L, and the statement has 1.001 L. The statement is authoritative.');
    await see('R$ 2,135', 'Gross value', 'R$ 2.137,14', 'Bonuses', 'Bonificação por qualidade', '+R$ 140,14');
    await see('Discounts', 'Frete; linha 3', '-R$ 60,00', 'Net value', 'R$ 2.217,28');

    await open('Production');
    await see('No deliveries recorded yet');
    await tap('Previous month');
    await see('990,5 L', 'Daily average', '495,25 L', 'Over the 2 days with a pickup');
    expect(visible().getByRole('img')).toHaveAccessibleName(
        /^Liters per day: day \d+, 500,5 liters; day \d+, 490 liters$/,
    );
    for (const day of [/500,5 L/, /490 L/]) {
        await tap(day);
    }
    await see('7,0 °C');
    expect(shows(/warm/i)).toBe(false);

    await open('Invoices');
    await see('Invoice 004530', 'R$ 2.277,28', '02/12/2026 · Milk', 'Authorised');
    await see('Invoice 004513', 'R$ 2.137,14', '30/11/2026 · Milk', 'Cancelled');
});

test('a CNPJ with letters, two tanks in one shift, and a negative net', async () => {
    await readAs('12.ABC.345/01DE-35');

    await tap('Payment');
    await see('Net value', '-R$ 125,00', 'Month closed', /The discounts exceed/);
    await see('R$ 2,4375', 'Gross value', 'R$ 4.875,00');

    await open('Production');
    await tap('Previous month');
    await tap('2.000 L');
    expect(visible().getAllByText(/^Morning.*tank/)).toHaveLength(2);

    await open('Income statement');
    await see('November', '-R$ 125,00', /with no payment date: counted in its own month/);
});
