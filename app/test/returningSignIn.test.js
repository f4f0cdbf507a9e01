import {DAY_MS, MINUTE_MS} from '../../domain/calendar';
import {SMALL_FARM} from './support/farm';
import {faults} from './support/link';
import {EMPTY_PHONE} from './support/phone';
import {eventually, field, see, shows, tap} from './support/screen';
import {
    allSaved,
    choosePassword,
    deliverToday,
    enterNumberAndPassword,
    enterPassword,
    link,
    member,
    pass,
    PASSWORD,
    phone,
    restart,
    seeHome,
    server,
    signIn,
    temporaryPassword,
} from './support/world';

const LOCKED = /Five wrong passwords lock sign-in/;
const GREETING = 'Hello, Maria Teste';

let producer;

beforeEach(async () => {
    producer = await member(SMALL_FARM);
    await signIn(producer);
});

async function guessUntilLocked() {
    for (const outcome of [/4 tries/, /3 tries/, /2 tries/, /1 try/, LOCKED]) {
        await enterPassword('a guess');
        await see(outcome);
    }
}

async function strangerLocksTheServer() {
    for (let guess = 0; guess < 5; guess++) {
        await server.anonymous.post('/auth/login', {taxId: producer.taxId, password: `guess ${guess}`});
    }
}

const expireToken = () => server.query('delete from sessions where producer_id = $1', [producer.id]);

describe('in airplane mode', () => {
    beforeEach(() => {
        phone.setAirplaneMode(true);
        phone.launch();
    });

    test('the right password opens the figures', async () => {
        await see(GREETING);
        await enterPassword();
        await see('No connection. You see what is saved.', /^Updated at 12:0\d$/);
        await see('Yesterday', 'Thu, 31/12', '215 L');
    });

    test('a wrong one does not, and success clears the count', async () => {
        await enterPassword('a guess');
        await see(/Wrong password. 4 tries/);
        expect(shows('215 L')).toBe(false);
        await enterPassword();
        await tap('Lock the app');
        await enterPassword('a guess');
        await see(/Wrong password. 4 tries/);
    });

    test('the count and the lock outlive a restart, and the lock refuses the right password too', async () => {
        for (const outcome of [/4 tries/, /3 tries/, /2 tries/, /1 try/, LOCKED]) {
            await enterPassword('a guess');
            await see(outcome);
            phone.launch();
        }
        await see(LOCKED);
        await enterPassword();
        await eventually(() => expect(phone.state().session).toMatchObject({busy: null, unlocked: false}));

        phone.moveClock(15 * MINUTE_MS);
        await restart();
    });

    test('moving the clock forward buys five more guesses, and then none', async () => {
        await guessUntilLocked();
        phone.moveClock(DAY_MS);
        await guessUntilLocked();
        expect(phone.contents().keystore).toEqual([]);
        expect(JSON.parse(phone.disk.rows.get('phone/session')).value.token).toBeNull();

        phone.moveClock(DAY_MS);
        await enterPassword();
        await see(/must be checked online/);
        phone.setAirplaneMode(false);
        await enterPassword();
        await see('215 L');
    });

    test('moving the clock back a year does not stretch the lock', async () => {
        await guessUntilLocked();
        phone.moveClock(-365 * DAY_MS);
        phone.launch();
        await see(/Try again in 1[45] min/);
        phone.moveClock(15 * MINUTE_MS);
        await enterPassword();
        await see('Yesterday', 'Thu, 31/12', '215 L');
    });

    test('a reset at the cooperative locks the phone once there is signal, and the new password opens it', async () => {
        const temporary = await temporaryPassword(producer.taxId);
        await enterPassword();
        await see('215 L');

        phone.setAirplaneMode(false);
        await see(/Your password was changed/);
        await eventually(() => expect(phone.contents().keystore).toEqual([]));
        await enterPassword(temporary);
        await choosePassword('after the reset');
        await see('215 L');
    });

    test("a reset lifts the phone's lock too", async () => {
        await guessUntilLocked();
        phone.setAirplaneMode(false);
        await enterPassword(await temporaryPassword(producer.taxId));
        await see('Choose your password');
    });
});

test('a server that never answers delays nothing', async () => {
    link.fail(faults.hung);
    await restart({action: DAY_MS, background: DAY_MS, secondOpinion: DAY_MS, keystore: DAY_MS});
    await see('215 L');
});

test('a password changed on another phone is accepted here, and then works offline', async () => {
    await producer.post('/auth/password', {currentPassword: PASSWORD, newPassword: 'from elsewhere'});
    phone.launch();
    await enterPassword('from elsewhere');
    await seeHome();

    phone.setAirplaneMode(true);
    phone.launch();
    await enterPassword('from elsewhere');
    await see('215 L');
});

test('an expired token is renewed without losing the screen', async () => {
    await tap('Production');
    await tap('Next month');
    await see('No deliveries recorded yet');
    await expireToken();
    await deliverToday(producer, 77);

    await tap(/Refresh/);
    await see('Month total', '77 L');
    expect(link.count('/auth/login')).toBe(2);
});

test.each([401, 403, 404, 423, 429, 502])("a proxy's %i page does not end the sign-in", async status => {
    link.fail(faults.page(status));
    await restart();
    await see(/Weak signal|server is having trouble/);
    await deliverToday(producer, 77);
    link.mend();
    await see('77 L');
    expect(phone.contents().keystore).toHaveLength(1);
});

describe("a stranger's lockout on the server", () => {
    test("ends neither the owner's sign-in nor the refreshes", async () => {
        await strangerLocksTheServer();
        await deliverToday(producer, 77);
        await restart();
        await see('77 L');
        expect(phone.contents().keystore).toHaveLength(1);
    });

    test('with an expired token pauses refreshes, but not reading', async () => {
        await strangerLocksTheServer();
        await expireToken();
        await restart();
        await see(/Someone got your password wrong/);
        await see('215 L');
    });
});

describe.each(['fails', 'hangs'])('a keystore that %s', fault => {
    test('is never a wrong password, and costs only the offline sign-in, while it lasts', async () => {
        phone.keystore.fault = fault;
        phone.setAirplaneMode(true);
        phone.launch({keystore: 50});
        await enterPassword();
        await see(/must be checked online/);
        expect(phone.state().session.tries.wrong).toBe(0);

        phone.setAirplaneMode(false);
        await enterPassword();
        await see('215 L');

        phone.keystore.fault = null;
        await restart();
        phone.setAirplaneMode(true);
        await restart();
    });
});

describe('the password is asked again', () => {
    async function leaveFor(minutes) {
        phone.background();
        await pass(minutes * MINUTE_MS);
        phone.foreground();
    }

    test('at a relaunch that finds the store alive', async () => {
        await tap('Payment');
        phone.reopen();
        await see(GREETING);
        await enterPassword();
        await see('215 L');
    });

    test('after a long time in the background, but not a short one', async () => {
        await leaveFor(2);
        await see(/^Updated at 12:0[2-9]$/);
        await leaveFor(30);
        await see(GREETING);
    });

    test('but not on return from the share sheet', async () => {
        await tap('Payment');
        await tap('Download PDF');
        await eventually(() => expect(phone.shareSheet.shared).toHaveLength(1));
        await leaveFor(30);
        await see(/^Updated at 12:3\d$/, 'Net value');
    });
});

describe('another taxpayer number', () => {
    test('leaves nothing of the first producer, though replies were still on their way', async () => {
        await tap('Payment');
        await tap('Download PDF');
        await eventually(() => expect(phone.shareSheet.shared).toHaveLength(1));
        const {token} = phone.state().session;
        await deliverToday(producer, 77);
        const late = ['/sync', '/auth/login', '/files'].map(path => link.hold(path));
        await restart();
        await tap('Invoices');
        await tap(/Invoice 4512/);
        await Promise.all(late.map(reply => reply.held));

        phone.reopen();
        await tap('Sign in with another taxpayer number');
        late.forEach(reply => reply.release());
        await eventually(() => field('Taxpayer number'));
        await eventually(async () => {
            const reply = await fetch(`${server.url}/me`, {headers: {Authorization: `Bearer ${token}`}});
            expect(reply.status).toBe(401);
        });
        expect(phone.contents()).toEqual(EMPTY_PHONE);

        await enterNumberAndPassword((await member({name: 'Pedro Teste'})).taxId);
        await see('Yesterday', 'Thu, 31/12', 'No pickup recorded');
        await allSaved();
        expect(JSON.stringify([phone.contents(), phone.state()])).not.toMatch(
            new RegExp(`Maria|${producer.taxId}|${producer.id}`),
        );
    });

    test('asks first when there is no signal to sign in again', async () => {
        phone.setAirplaneMode(true);
        phone.launch();
        await tap('Sign in with another taxpayer number');
        expect(phone.alert.title).toBe('Switch without signal?');
        phone.answerAlert('Cancel');
        await enterPassword();
        await see('215 L');
    });
});

test('a keystore that outlived an uninstall is cleared', async () => {
    phone.kill();
    phone.disk.reset();
    phone.launch();
    await eventually(() => field('Taxpayer number'));
    expect(phone.contents()).toEqual(EMPTY_PHONE);
});
