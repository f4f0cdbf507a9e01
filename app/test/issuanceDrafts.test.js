import {openIssuance, pendingInvoices, reviewAndSend, writeDraft} from './support/issuance';
import {faults} from './support/link';
import {eventually, field, see, shows, tap, type, visible} from './support/screen';
import {link, phone, restart} from './support/world';

const SEND = '/invoice-drafts/send';
const FROZEN = /^No answer came, and the invoice may have been sent/;

let producer;
beforeEach(async () => {
    producer = await openIssuance();
});

const rowsHolding = text => [...phone.disk.rows].filter(([, value]) => value.includes(text)).map(([key]) => key);
const written = qty => eventually(() => expect(rowsHolding(`"qty":"${qty}"`)).toHaveLength(2));

async function reopenDraft() {
    await restart();
    await tap('Issue invoice');
    await see('Drafts on this phone');
    await tap(/^Mercado/);
}

test('a draft is written offline, outlives a restart, and is sent only by a tap', async () => {
    phone.setAirplaneMode(true);
    await writeDraft();
    await reviewAndSend();
    await see('You are offline. This needs a connection. What you typed is not lost.');

    phone.setAirplaneMode(false);
    await reopenDraft();
    await eventually(() => expect(field('Quantity (kg)')).toHaveDisplayValue('2,5'));
    expect(link.count('/invoice-drafts')).toBe(0);
    await reviewAndSend();
    await see('Pending');
    expect(await pendingInvoices()).toMatchObject([{value: 107.25}]);
});

test.each([
    ['cut short', key => phone.disk.rows.set(key, phone.disk.rows.get(key).slice(0, 40))],
    ['of another shape', key => phone.disk.rows.set(key, '{"format":1,"value":{"drafts":{"a":7},"forms":{}}}')],
    ['unreadable', key => phone.disk.unreadable.add(key)],
])('a half-typed draft outlives a stored row that is %s', async (_name, damage) => {
    await writeDraft('12,');
    await written('12,');
    damage(rowsHolding('"qty":"12,"')[0]);
    await reopenDraft();
    await eventually(() => expect(field('Quantity (kg)')).toHaveDisplayValue('12,'));
});

test('on a full phone a draft takes the place of saved months', async () => {
    phone.disk.capacity = phone.disk.used();
    await writeDraft();
    await written('2,5');
    await reopenDraft();
    await eventually(() => expect(field('Quantity (kg)')).toHaveDisplayValue('2,5'));
});

test('a phone that can store nothing says so, and sends only once it can remember having sent', async () => {
    await writeDraft();
    phone.disk.capacity = 0;
    await type('Quantity (kg)', '10');
    await see(/^The phone is full and did not keep what you typed/);
    await reviewAndSend();
    await see(/^The invoice was not sent: the phone is full/);
    expect(link.count(SEND)).toBe(0);

    phone.disk.capacity = Infinity;
    await tap('Send');
    await see('R$ 429,00', '01/01/2027', 'Pending');
});

test('switching to another taxpayer number warns of the draft', async () => {
    await writeDraft();
    await written('2,5');
    phone.launch();
    await eventually(() => expect(phone.state().issuance.drafts).not.toEqual({}));
    await tap('Sign in with another taxpayer number');
    expect(phone.alert.message).toMatch(/1 invoice draft/);
});

test('a draft whose reply was lost is frozen, also after a restart, and turns out to be one invoice', async () => {
    await writeDraft();
    link.fail(faults.lostReply, {path: '/invoice-drafts'});
    await reviewAndSend();
    await see(FROZEN);

    link.fail(faults.hung, {path: '/sync'});
    await reopenDraft();
    await see(FROZEN);
    expect(visible().getAllByRole('button')).toEqual([visible().getByRole('button', {name: 'Back'})]);

    link.mend();
    await see('R$ 107,25', '01/01/2027', 'Pending');
    await tap('Back');
    await see('Recent invoices', 'Mercado');
    expect(shows('Drafts on this phone')).toBe(false);
    expect([link.count(SEND), (await pendingInvoices()).length]).toEqual([1, 1]);
});

test.each([
    ['a cut', faults.refused],
    ['a captive portal', faults.captivePortal],
    ["a proxy's error", faults.page(502)],
])('a send stopped by %s is released, and cannot arrive late beside the next one', async (_name, fault) => {
    await writeDraft();
    link.fail(fault, {path: SEND, times: 1});
    await reviewAndSend();
    await see('The invoice did not reach the cooperative. You can send it again.');
    expect(await pendingInvoices()).toEqual([]);

    await tap('Send');
    await see('Pending');
    const late = link.requests.find(request => request.path === SEND);
    expect((await producer.post(SEND, late.body)).status).toBe(409);
    expect(await pendingInvoices()).toHaveLength(1);
});

test('an app killed while it waits for the reply finds its invoice, and keeps no draft', async () => {
    await writeDraft();
    const {held} = link.hold(SEND);
    await reviewAndSend();
    await held;

    await restart();
    await tap('Issue invoice');
    await see('Products', 'Recent invoices', 'Mercado', 'R$ 107,25');
    expect([link.count(SEND), (await pendingInvoices()).length]).toEqual([1, 1]);
});
