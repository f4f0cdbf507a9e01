import {fireEvent} from '@testing-library/react-native';
import {DAY_MS} from '../../domain/calendar';
import {SMALL_FARM} from './support/farm';
import {faults} from './support/link';
import {eventually, field, see, tap, type} from './support/screen';
import {
    enterNumberAndPassword,
    enterPassword,
    link,
    member,
    pass,
    PASSWORD,
    phone,
    register,
    seeHome,
    signIn,
    choosePassword,
    temporaryPassword,
} from './support/world';

describe('the number field', () => {
    beforeEach(() => phone.launch());

    test.each([
        ['a CPF', '52998224725', '529.982.247-25'],
        ['a CNPJ', '11222333000181', '11.222.333/0001-81'],
        ['a CNPJ with letters', '12abc34501de35', '12.ABC.345/01DE-35'],
        ['more than a CNPJ holds', '1122233300018199', '11.222.333/0001-81'],
    ])('masks %s as it is typed', async (_, keys, masked) => {
        await type('Taxpayer number', '');
        for (const key of keys) {
            await type('Taxpayer number', field('Taxpayer number').props.value + key);
        }
        expect(field('Taxpayer number')).toHaveDisplayValue(masked);
    });

    test.each([
        ['a pasted label and spaces', '', 0, ' CPF: 529 982 247 25\n', '529.982.247-25'],
        ['a whole number pasted after another', '111.4', 5, '111.452998224725', '529.982.247-25'],
        ['a digit put in the middle', '529.922.472-5', 5, '529.9822.472-5', '529.982.247-25'],
        ['backspace over a dot', '529.982', 4, '529982', '529.82'],
    ])('survives %s', async (_, before, caret, edited, after) => {
        await type('Taxpayer number', before);
        fireEvent(field('Taxpayer number'), 'selectionChange', {nativeEvent: {selection: {start: caret, end: caret}}});
        await type('Taxpayer number', edited);
        expect(field('Taxpayer number')).toHaveDisplayValue(after);
    });

    test('opens the number pad, and offers letters', async () => {
        await eventually(() => expect(field('Taxpayer number')).toHaveProp('keyboardType', 'number-pad'));
        await tap('CNPJ with letters?');
        expect(field('Taxpayer number')).toHaveProp('keyboardType', 'ascii-capable');
    });
});

test('the password can be shown, suits a password manager, and submits from the keyboard', async () => {
    const {taxId} = await member();
    phone.launch();
    await type('Taxpayer number', taxId);
    await type('Password', PASSWORD);
    expect(field('Password').props).toMatchObject({
        secureTextEntry: true,
        autoCapitalize: 'none',
        autoComplete: 'current-password',
    });
    await tap('Show: Password');
    expect(field('Password').props).toMatchObject({secureTextEntry: false, autoCapitalize: 'none'});

    fireEvent(field('Password'), 'submitEditing');
    await seeHome();
    expect(phone.radio.pingedGoogle).toBe(false);
});

describe('each failure has its own message, and loses nothing typed', () => {
    test.each([
        ['airplane mode', () => phone.setAirplaneMode(true), /The first sign-in needs the internet/],
        ['a server that never answers', () => link.fail(faults.hung), /The first sign-in needs the internet/],
        ['a captive portal', () => link.fail(faults.captivePortal), /The first sign-in needs the internet/],
        ["a proxy's 404 page", () => link.fail(faults.page(404)), /The first sign-in needs the internet/],
        ['a 500', () => link.fail(faults.page(500)), /The server is having trouble. It is not your password/],
    ])('%s', async (_, spoil, message) => {
        phone.launch({action: 1500});
        spoil();
        await enterNumberAndPassword('52998224725');
        await see(message);
        expect(field('Taxpayer number')).toHaveDisplayValue('529.982.247-25');
        expect(field('Password')).toHaveDisplayValue(PASSWORD);
    });

    test('wrong passwords count down to a lock, which counts down to its end', async () => {
        const {taxId} = await member();
        phone.launch();
        for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
            await enterNumberAndPassword(taxId, 'not this one');
            await see(`Wrong password. ${left} left before the lock.`);
        }
        await enterPassword('not this one');
        await see(/15 minutes. Try again in (15 min 00|14 min \d\d) s/);
        await pass(10 * 60_000);
        await see(/Try again in 4 min \d\d s/);
        await pass(5 * 60_000);
        await see('The lock is over. You can try again.');
        await enterPassword();
        await seeHome();
    });

    test('a wrong password whose reply was lost counts once when it is sent again', async () => {
        const {taxId} = await member();
        phone.launch();
        link.fail(faults.lostReply, {times: 1});
        await enterNumberAndPassword(taxId, 'not this one');
        await see(/needs the internet/);
        await tap('Enter');
        await see(/4 tries left/);
    });

    test('no password yet, a forgotten one, and an expired temporary one', async () => {
        const taxId = await register();
        phone.launch();
        await enterNumberAndPassword(taxId);
        await see('You have no password yet. Ask your cooperative for a temporary one.');
        await tap('I forgot or have no password');
        await see(/Ask your cooperative for a temporary password/);

        const password = await temporaryPassword(taxId);
        await pass(60 * DAY_MS);
        await enterPassword(password);
        await see('The temporary password has expired. Ask your cooperative for another.');
    });
});

describe('choosing a password', () => {
    async function reachChoice() {
        const taxId = await register(SMALL_FARM);
        phone.launch();
        await enterNumberAndPassword(taxId, await temporaryPassword(taxId));
        await see('Choose your password');
        return taxId;
    }

    test('comes before any figure, and refuses a short one, the number and a slip', async () => {
        const taxId = await reachChoice();
        await choosePassword('short');
        await see('The password needs at least 8 characters.');
        await choosePassword(taxId);
        await see('The password cannot be your taxpayer number.');
        await choosePassword('my own phrase', 'my own phrasr');
        await see('The two passwords differ.');
        expect(link.requests.map(request => request.path)).toEqual(['/auth/login']);

        await choosePassword('my own phrase');
        await see('Yesterday', 'Thu, 31/12', '215 L');
        phone.setAirplaneMode(true);
        phone.launch();
        await enterPassword('my own phrase');
        await see('215 L');
    });

    test('can be tapped again after a lost reply', async () => {
        await reachChoice();
        link.fail(faults.lostReply, {path: '/auth/password', times: 1});
        await choosePassword('my own phrase');
        await see('The signal is weak and no answer came. Try again.');
        await tap('Save password');
        await see('215 L');
    });

    test('a later change needs the current one, ends other sign-ins, and holds offline', async () => {
        const producer = await member();
        await signIn(producer);
        await tap('Change password');
        await type('Current password', 'not this one');
        await choosePassword('a newer phrase');
        await see(/Wrong password. 4 tries/);
        await type('Current password', PASSWORD);
        await tap('Save password');
        await see(/Password changed/);
        expect((await producer.get('/me')).status).toBe(401);

        await tap('Done');
        phone.setAirplaneMode(true);
        await tap('Lock the app');
        await enterPassword();
        await see(/Wrong password/);
        await enterPassword('a newer phrase');
        await seeHome();
    });
});

test('no password is kept on the phone, and the verifier only in the keystore', async () => {
    await signIn(await member());
    const {storage, keystore} = phone.contents();
    const [[, verifier]] = keystore;
    expect(JSON.stringify([storage, keystore, phone.state()])).not.toContain(PASSWORD);
    expect(JSON.stringify(storage)).not.toContain(verifier.password.split(':')[1]);
    expect(verifier.accessible).toMatch(/ThisDeviceOnly$/);
});
