import {DAY_MS, daysOf, MINUTE_MS, monthsBetween} from '../../domain/calendar';
import {farmSince, SMALL_FARM} from './support/farm';
import {faults} from './support/link';
import {eventually, see, shows, tap} from './support/screen';
import {
    allSaved,
    cooperative,
    deliverToday,
    enterNumberAndPassword,
    link,
    load,
    member,
    pass,
    phone,
    restart,
    server,
    signIn,
} from './support/world';

const WEAK = 'Weak signal. Still trying.';
const TROUBLE = 'The server is having trouble. We will try again.';
const OFFLINE = 'No connection. You see what is saved.';

const seeToday = liters => see('Today', 'Fri, 01/01', liters);

function comeBack() {
    phone.background();
    phone.foreground();
}

async function openMonth(name, yearsBack) {
    await tap(/choose another month/);
    for (let years = 0; years < yearsBack; years++) {
        await tap('Previous year');
    }
    await tap(name);
}

test('after one sync, airplane mode and a restart, every month opens though none was visited', async () => {
    await signIn(await member(farmSince('2025-02')));
    phone.setAirplaneMode(true);
    await restart();

    const thousands = value => value.toLocaleString('de');
    const months = monthsBetween('2025-02', '2026-12').map((month, index) => ({
        number: 1000 + index,
        liters: daysOf(month).length * 2 * (100 + index),
    }));
    for (const [feature, expected] of [
        ['Production', ({liters}) => ['Month total', `${thousands(liters)} L`]],
        ['Payment', ({liters}) => ['Net value', `R$ ${thousands(liters * 2)},00`]],
        ['Invoices', ({number, liters}) => [`Invoice ${number}`, `R$ ${thousands(liters * 2)},00`]],
    ]) {
        await tap(feature);
        for (const [index, month] of months.toReversed().entries()) {
            if (index > 0) {
                await tap('Previous month');
            }
            await see(...expected(month));
        }
        await tap('Back');
    }
});

describe('with figures saved', () => {
    let producer;

    beforeEach(async () => {
        producer = await member(SMALL_FARM);
        await signIn(producer, {background: 3000, slow: 1000});
        await pass(5 * MINUTE_MS);
        await deliverToday(producer, 77);
    });

    test.each([
        ['a hung socket', faults.hung, WEAK],
        ['a body that stalls', faults.stalledBody, WEAK],
        ['a cut body', faults.cutBody, WEAK],
        ["a captive portal's page with status 200", faults.captivePortal, WEAK],
        ['a burst of 5xx', faults.page(503), TROUBLE],
    ])('%s leaves them and their time alone, is named, and is retried', async (_, fault, banner) => {
        link.fail(fault);
        comeBack();
        await see(banner, /^Updated at 12:0[0-4]$/);
        await see('No pickup recorded', 'Yesterday', 'Thu, 31/12', '215 L');

        link.mend();
        await seeToday('77 L');
        await see('Conta do Leite', /^Updated at 12:0[5-9]$/);
    });

    test('a 429 is not retried sooner than it asks', async () => {
        link.fail(faults.tooManyRequests(2), {times: 1});
        const [before, started] = [link.count('/sync'), performance.now()];
        comeBack();
        await see(TROUBLE);
        await seeToday('77 L');
        expect(performance.now() - started).toBeGreaterThan(2000);
        expect(link.count('/sync') - before).toBe(2);
    });

    test('a flapping connection ends in the right figures and no banner', async () => {
        for (let flap = 0; flap < 8; flap++) {
            phone.setAirplaneMode(true);
            await see(OFFLINE);
            const reply = link.hold('/sync');
            phone.setAirplaneMode(false);
            await reply.held;
        }
        link.cutAll();
        await seeToday('77 L');
        await see('Conta do Leite', /^Updated at/);
    });

    test('a system that wrongly reports no connection does not stop a refresh', async () => {
        phone.radio.set(false);
        await see(OFFLINE);
        await tap(/Refresh/);
        await seeToday('77 L');
        expect(shows(OFFLINE)).toBe(false);
    });

    test('an older reply that arrives last does not replace a newer one', async () => {
        const older = link.hold('/sync');
        comeBack();
        await older.held;
        await deliverToday(producer, 88);
        await tap(/^Today/);
        await tap(/Refresh/);
        await see('Month total', '88 L');
        older.release();

        const olderMonth = link.hold('/deliveries');
        await tap(/Refresh/);
        await olderMonth.held;
        await deliverToday(producer, 99);
        comeBack();
        await see('Month total', '99 L');
        link.fail(faults.hung, {path: '/sync'});
        olderMonth.release();
        await eventually(() => expect(phone.state().records.refreshing).toBeNull());
        await see('Month total', '99 L');
        await restart();
        await seeToday('99 L');
    });

    test('a database restored from an older dump takes the phone back with it', async () => {
        const dump = await server.dump();
        await deliverToday(producer, 88);
        comeBack();
        await seeToday('88 L');

        await server.restore(dump);
        comeBack();
        await seeToday('77 L');
    });

    test('each screen gives the age of its own figures', async () => {
        link.fail(faults.hung, {path: '/sync'});
        await tap('Payment');
        await tap(/Refresh/);
        await see(/^Updated at 12:0[5-9]$/);
        await tap('Next month');
        await see(/^Updated at 12:0[0-4]$/);
    });
});

describe('two years of records', () => {
    test('a kill between pages keeps the pages that came, and Home is whole after the first', async () => {
        // The deliveries alone would fit in one page.
        const items = Array(30).fill({name: 'Ração para vacas em lactação', qty: 2, unit: 'sc', unitPrice: 89.9});
        const purchases = monthsBetween('2025-02', '2026-12').map(month => ({
            number: month,
            date: `${month}-10`,
            items,
        }));
        const {taxId} = await member({...farmSince('2025-02'), purchases});
        const second = link.hold('/sync', {after: 1});
        phone.launch();
        await enterNumberAndPassword(taxId);
        await second.held;

        phone.setAirplaneMode(true);
        await restart();
        await see('Thu, 31/12', '244 L', 'Estimate for January', 'R$ 0,00');
        await tap('Production');
        await tap('Previous month');
        await see('Not loaded yet');
        expect(shows('No deliveries recorded yet')).toBe(false);

        const before = link.requests.length;
        phone.setAirplaneMode(false);
        await see('Month total', '7.260 L');
        await allSaved();
        const resumed = link.requests.slice(before).find(request => request.path === '/sync');
        expect(Object.keys(resumed.body.have).sort()).toEqual(['2026-12', '2027-01', 'me']);
    });

    test('a row corrected, and then removed, 15 months back reaches the phone', async () => {
        const {taxId} = await member(farmSince('2025-10'));
        await signIn({taxId});
        await tap('Production');
        await openMonth('October 2025', 1);
        await see('Month total', '6.200 L');

        await load(taxId, {deliveries: [{date: '2025-10-09', shift: 'morning', liters: 150}]});
        comeBack();
        await see('Month total', '6.250 L');
        await server.query("delete from deliveries where date = '2025-10-09' and liters = 150");
        comeBack();
        await see('Month total', '6.100 L');
        expect((await cooperative.delete('/months/2025-10/deliveries')).status).toBe(200);
        comeBack();
        await see('No deliveries recorded yet');
    });

    test('an older month is fetched when it is opened, and then kept', async () => {
        await signIn(await member({deliveries: [{date: '2023-05-02', shift: 'morning', liters: 61}]}));
        for (const airplaneMode of [false, true]) {
            phone.setAirplaneMode(airplaneMode);
            await restart();
            await tap('Production');
            await openMonth('May 2023', 3);
            await see('Month total', '61 L');
        }
    });
});

describe('the date', () => {
    test.each([1, -1, 365, -365])("is the cooperative's, on a phone that is wrong by %i days", async days => {
        phone.moveClock(days * DAY_MS);
        await signIn(await member(SMALL_FARM));
        phone.setAirplaneMode(true);
        await restart();
        await see(
            /^Updated at 12:0\d$/,
            'Today',
            'Fri, 01/01',
            'No pickup recorded',
            'Yesterday',
            'Thu, 31/12',
            '215 L',
        );

        await pass(DAY_MS);
        await restart();
        await see(/on 01\/01\/2027$/, 'Today', 'Sat, 02/01', 'Not updated yet');
    });

    test('turns at midnight, with the month and the year, while offline', async () => {
        await pass(-(12 * 60 + 3) * MINUTE_MS);
        await signIn(await member(SMALL_FARM));
        phone.setAirplaneMode(true);
        await see(/^Updated at 23:5\d$/, 'Today', 'Thu, 31/12', '215 L');
        await see('Estimate for December', 'R$ 537,50');

        await pass(5 * MINUTE_MS);
        comeBack();
        await see(/^Updated at 23:5\d on 31\/12\/2026$/, 'Today', 'Fri, 01/01', 'Not updated yet');
        await see('Thu, 31/12', '215 L', /^Up to 23:5\d$/, 'Estimate for January', 'Not updated yet');
        await tap(/^Today/);
        await see('January 2027', 'Not loaded yet');

        phone.setAirplaneMode(false);
        await see('No deliveries recorded yet');
    });
});

test('a new month is fetched at midnight, with the app left open', async () => {
    await pass(-(12 * 60 + 3) * MINUTE_MS);
    await signIn(await member(SMALL_FARM), {tick: 50});
    await pass(5 * MINUTE_MS);
    await see(/^Updated at 00:0\d$/, 'Today', 'Fri, 01/01', 'No pickup recorded');
});

test("Home does not pass off half of yesterday as the whole day, or an old estimate as today's", async () => {
    const producer = await member(SMALL_FARM);
    await deliverToday(producer, 100);
    await signIn(producer);
    await see('100 L', 'Yesterday', 'Thu, 31/12', '215 L', 'Estimate for January', 'R$ 250,00', /so far$/);

    phone.setAirplaneMode(true);
    await pass(DAY_MS);
    await restart();
    await see('Yesterday', 'Fri, 01/01', '100 L', /^Up to 12:0\d$/);
    await see('R$ 250,00', 'Net, for the milk delivered up to 01/01/2027');
});

test('a refresh that the server refuses is told as its trouble, not as a wait', async () => {
    const body = Buffer.from(JSON.stringify({code: 'invalid_request', message: 'Pedido inválido.'}));
    link.fail(({reply}) => reply({status: 400, headers: {}, body}), {path: '/sync'});
    phone.launch();
    await enterNumberAndPassword((await member(SMALL_FARM)).taxId);
    await see(TROUBLE, 'Not loaded yet');

    link.mend();
    await tap('Try again');
    await see('215 L');
    expect(shows(TROUBLE)).toBe(false);
});
