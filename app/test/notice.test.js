import {DAY_MS} from '../../domain/calendar';
import {SMALL_FARM} from './support/farm';
import {EMPTY_PHONE} from './support/phone';
import {eventually, field, see, shows, tap} from './support/screen';
import {
    cooperative,
    deliverToday,
    enterNumberAndPassword,
    enterPassword,
    member,
    pass,
    phone,
    register,
    restart,
    server,
    signIn,
} from './support/world';

const setActive = active => server.setActive(cooperative, active);

async function seeNotice() {
    await see('Your cooperative does not use the app', /contact your cooperative/);
    await see('Cooperativa Exemplo', 'Ligue (35) 3000-0000, de segunda a sexta.');
}

describe('at the first sign-in', () => {
    async function reachNotice() {
        const producer = await member(SMALL_FARM);
        await setActive(false);
        phone.launch();
        await enterNumberAndPassword(producer.taxId);
        await seeNotice();
    }

    test("the notice has a number to call, and not the producer's name", async () => {
        await reachNotice();
        await tap('Call (35) 3000-0000');
        expect(phone.dialled).toEqual(['tel:+553530000000']);
        expect(JSON.stringify([phone.contents(), phone.state()])).not.toContain('Maria');
    });

    test('a wrong password does not reach it', async () => {
        const {taxId} = await member();
        await setActive(false);
        phone.launch();
        await enterNumberAndPassword(taxId, 'a guess');
        await see(/Wrong password/);
    });

    test('a producer who never had a password reaches it with any, and is later told to ask for one', async () => {
        const taxId = await register();
        await setActive(false);
        phone.launch();
        await enterNumberAndPassword(taxId, 'anything');
        await seeNotice();

        await setActive(true);
        await tap('Check again');
        await see(/You have no password yet/);
    });

    test('"check again" says when nothing changed, and signs in when the cooperative is back', async () => {
        await reachNotice();
        await tap('Check again');
        await see('The cooperative still does not use the app.');
        phone.setAirplaneMode(true);
        await tap('Check again');
        await see(/^No connection/);

        phone.setAirplaneMode(false);
        await setActive(true);
        await tap('Check again');
        await see('215 L');
    });

    test('it is remembered offline, and after a restart checking asks only for the password', async () => {
        await reachNotice();
        phone.setAirplaneMode(true);
        phone.launch();
        await seeNotice();

        phone.setAirplaneMode(false);
        await setActive(true);
        await tap('Check again');
        await see('Type your password to continue.');
        await enterPassword();
        await see('215 L');
    });

    test('"another taxpayer number" forgets it', async () => {
        await reachNotice();
        await tap('Sign in with another taxpayer number');
        await eventually(() => expect(field('Taxpayer number')).toHaveDisplayValue(''));
        expect(phone.contents()).toEqual(EMPTY_PHONE);
    });
});

describe('for a producer who used the app', () => {
    let producer;

    beforeEach(async () => {
        producer = await member(SMALL_FARM);
        await signIn(producer);
        await setActive(false);
    });

    test('it comes at the returning sign-in', async () => {
        phone.launch();
        await enterPassword();
        await seeNotice();
        expect(phone.contents().keystore).toHaveLength(1);
    });

    test.each([
        ['a refresh', /Refresh/],
        ['a download', 'Download PDF'],
    ])('it comes in mid-use, at %s', async (_, button) => {
        await tap('Payment');
        await tap(button);
        await seeNotice();
    });

    test('offline it is remembered, behind the password, and what was saved stays readable and dated', async () => {
        await tap(/Refresh/);
        await seeNotice();
        phone.setAirplaneMode(true);
        await pass(3 * DAY_MS);

        phone.launch();
        await enterPassword('a guess');
        await see(/Wrong password/);
        expect(shows('See what was saved')).toBe(false);
        await enterPassword();
        await seeNotice();
        await tap(/See what was saved/);
        await tap('Payment');
        await see(/no longer uses the app/);
        await see(/^Updated at 12:0\d on 01\/01\/2027$/, 'Net value', 'R$ 7.350,00');
    });

    test.each([
        ['"check again"', () => tap('Check again')],
        ['the next sign-in', () => restart()],
        ['a return to the foreground', () => [phone.background(), phone.foreground()]],
    ])('when the cooperative comes back, everything resumes at %s', async (_, resume) => {
        phone.background();
        phone.foreground();
        await seeNotice();
        await setActive(true);
        await deliverToday(producer, 77);

        await resume();
        await see('Today', 'Fri, 01/01', '77 L');
        expect(shows(/no longer uses/)).toBe(false);
    });
});
