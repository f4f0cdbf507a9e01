import {SMALL_FARM} from './support/farm';
import {openIssuance, writeDraft} from './support/issuance';
import {faults} from './support/link';
import {EMPTY_PHONE} from './support/phone';
import {eventually, field, see, shows, tap} from './support/screen';
import {
    cooperative,
    enterNumberAndPassword,
    enterPassword,
    link,
    load,
    member,
    phone,
    register,
    restart,
    server,
    signIn,
} from './support/world';

const requests = async () => (await cooperative.get('/deletions')).body;

async function requestDeletion() {
    await tap('Request account deletion');
    phone.answerAlert('Request deletion');
}

async function expectRequestedAndWiped({taxId}) {
    await see(/^Deletion requested. Your data was erased from this phone/);
    expect(field('Taxpayer number')).toHaveDisplayValue('');
    expect(phone.contents()).toEqual(EMPTY_PHONE);
    expect(JSON.stringify(phone.state())).not.toMatch(new RegExp(`${taxId}|Maria|Mercado`));
    expect(await requests()).toMatchObject([{taxId, status: 'requested'}]);
}

async function openFromNotice(taxId) {
    await server.setActive(cooperative, false);
    phone.launch();
    await enterNumberAndPassword(taxId);
    await tap('Privacy and account deletion');
}

test('acceptance 12: a confirmed request signs out, empties the phone and is requested on the server', async () => {
    const producer = await openIssuance();
    await writeDraft();
    await load(producer.taxId, SMALL_FARM);
    await restart();
    await see('215 L');
    await tap('Payment');
    await tap('Download PDF');
    await eventually(() => expect(phone.shareSheet.shared).toHaveLength(1));
    expect(Object.values(phone.contents()).map(items => items.length)).not.toContain(0);
    await tap('Back');

    await tap('Privacy');
    await see('No data sale, no ads and no advertising trackers.');
    await tap('Request account deletion');
    phone.answerAlert('Cancel');
    expect(await requests()).toEqual([]);

    await requestDeletion();
    await expectRequestedAndWiped(producer);
    expect(await server.query('select from sessions where producer_id = $1', [producer.id])).toEqual([]);
});

test('signing in again shows the request, until the cooperative completes it', async () => {
    const producer = await member();
    const {body: request} = await producer.post('/privacy/deletion');
    await signIn(producer);
    await tap('Privacy');
    await see('Deletion requested on 01/01/2027. The cooperative has yet to complete it.');
    expect(shows('Request account deletion')).toBe(false);

    await tap('Sign out and erase from the phone');
    phone.answerAlert('Sign out and erase from the phone');
    await cooperative.post(`/deletions/${request.id}/complete`);
    await enterNumberAndPassword(producer.taxId);
    await see('Not registered — ask your cooperative');
    expect(phone.contents()).toEqual(EMPTY_PHONE);
});

test('a phone that knows of the request wipes itself when the deletion is completed', async () => {
    const producer = await member(SMALL_FARM);
    const {body: request} = await producer.post('/privacy/deletion');
    await signIn(producer);
    await cooperative.post(`/deletions/${request.id}/complete`);

    phone.launch();
    await enterPassword();
    await see(/^Your account was deleted/);
    expect(phone.contents()).toEqual(EMPTY_PHONE);
});

test('offline the request is blocked with the reason, and nothing is erased or sent later', async () => {
    await signIn(await member(SMALL_FARM));
    phone.setAirplaneMode(true);
    await tap('Privacy');
    await requestDeletion();
    await see('You are offline. Requesting deletion needs a connection. Nothing was erased.');

    const syncs = link.count('/sync');
    phone.setAirplaneMode(false);
    await eventually(() => expect(link.count('/sync')).toBeGreaterThan(syncs));
    await tap('Back');
    await see('215 L');
    expect(await requests()).toEqual([]);
});

test('a request whose reply was lost still ends with an empty phone', async () => {
    const producer = await member();
    await signIn(producer);
    link.fail(faults.lostReply, {path: '/privacy'});
    await tap('Privacy');
    await requestDeletion();
    await expectRequestedAndWiped(producer);
});

test("a captive portal's page is not taken for a request that was made", async () => {
    const producer = await member();
    await signIn(producer);
    link.fail(faults.captivePortal, {path: '/privacy', times: 1});
    await tap('Privacy');
    await requestDeletion();
    await see(/we do not know whether the request arrived/);
    expect(await requests()).toEqual([]);

    await requestDeletion();
    await expectRequestedAndWiped(producer);
});

describe('from the cooperative notice', () => {
    test('the right password can request deletion', async () => {
        const producer = await member();
        await openFromNotice(producer.taxId);
        await requestDeletion();
        await expectRequestedAndWiped(producer);
    });

    test('after a restart the password is asked first', async () => {
        const producer = await member();
        await openFromNotice(producer.taxId);
        phone.launch();
        await tap('Privacy and account deletion');
        await tap('Type the password');
        await enterPassword();
        await tap('Privacy and account deletion');
        await requestDeletion();
        await expectRequestedAndWiped(producer);
    });

    test('a producer who never had a password is sent to the cooperative', async () => {
        await openFromNotice(await register());
        await see(/If you have none, ask the cooperative for the deletion/);
        await see('Call (35) 3000-0000');
        expect(shows('Request account deletion')).toBe(false);
    });
});
