import {MINUTE_MS} from '../../domain/calendar';
import {SMALL_FARM} from './support/farm';
import {eventually, see, tap} from './support/screen';
import {deliverToday, enterPassword, link, member, pass, phone, seeHome, signIn} from './support/world';

test('an unforeseen error starts the app over at the password, with what was saved', async () => {
    const producer = await member(SMALL_FARM);
    await signIn(producer);
    const unforeseen = new Error('unforeseen');
    const broken = jest.spyOn(global, 'fetch').mockImplementationOnce(() => {
        throw unforeseen;
    });
    console.error.mockImplementationOnce(() => {});
    await tap(/Refresh/);
    await see('Hello, Maria Teste');
    broken.mockRestore();
    expect(console.error.mock.calls.splice(0)).toEqual([[unforeseen]]);

    phone.setAirplaneMode(true);
    await enterPassword();
    await see('215 L');
    await deliverToday(producer, 77);
    phone.setAirplaneMode(false);
    await see('77 L');
});

test('an alert that was left open does nothing once the app has locked under it', async () => {
    await signIn(await member());
    await tap('Privacy');
    await tap('Request account deletion');
    phone.background();
    await pass(11 * MINUTE_MS);
    phone.foreground();
    await see('Hello, Maria Teste');

    phone.answerAlert('Request deletion');
    await enterPassword();
    await seeHome();
    await eventually(() => expect(link.count('/auth/login')).toBe(2));
    expect(link.count('/privacy/deletion')).toBe(0);
});
