import {within} from '@testing-library/react-native';
import {colors} from '../src/styles/theme';
import {SMALL_FARM} from './support/farm';
import {eventually, field, see, shows, tap, visible} from './support/screen';
import {enterNumberAndPassword, link, member, phone, signIn} from './support/world';

test('acceptance 1: a bad check digit gives an inline error and no network call', async () => {
    phone.launch();
    await enterNumberAndPassword('111.444.777-36');
    await see('Invalid taxpayer number. Check the digits.');

    await enterNumberAndPassword('111.444.777-35');
    await see(/Not registered/);
    expect(link.requests.map(request => request.body.taxId)).toEqual(['11144477735']);
});

test('acceptance 2: an unregistered number is told to ask the cooperative', async () => {
    phone.launch();
    await enterNumberAndPassword('52998224725');
    await see('Not registered — ask your cooperative');
    expect(field('Taxpayer number')).toHaveDisplayValue('529.982.247-25');
});

test('acceptance 3: a returning producer is greeted and asked only for the password', async () => {
    await signIn(await member({name: 'João Exemplo'}));

    phone.launch();
    await see('Hello, João Exemplo');
    expect(field('Password')).toHaveDisplayValue('');
    expect(visible().queryByLabelText('Taxpayer number')).toBeNull();

    await tap('Sign in with another taxpayer number');
    await eventually(() => expect(field('Taxpayer number')).toHaveDisplayValue(''));
    expect(shows(/João/)).toBe(false);
});

test('acceptance 4: yesterday totals 215 L, with both temperatures and the 8 °C one in amber', async () => {
    await signIn(await member(SMALL_FARM));
    await tap('Production');

    await see(/^Yesterday/, '215 L', 'Morning', '120 L', '3,8 °C', 'Afternoon', '95 L', /^8,0 °C: warm/);
    const amber = visible().getByTestId('tag-warning');
    expect(amber).toHaveStyle({backgroundColor: colors.warning});
    expect(within(amber).getByText(/^8,0 °C/)).toBeVisible();
});

test('acceptance 5: a closed statement shows its gross and net, and its PDF opens the share sheet', async () => {
    await signIn(await member(SMALL_FARM));
    await tap('Payment');

    await see('Liters', '3.000 L', 'Price per liter', 'R$ 2,50', 'Gross value', 'R$ 7.500,00');
    await see('Funrural', '-R$ 112,50', 'Frete', '-R$ 37,50', 'Net value', 'R$ 7.350,00');
    await tap('Download PDF');
    await eventually(() => expect(phone.shareSheet.shared).toHaveLength(1));
    const [{name, type, content}] = phone.shareSheet.shared;
    expect([name, type]).toEqual(['demonstrativo-2026-11.pdf', 'application/pdf']);
    expect(content.toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});

test('acceptance 6: in airplane mode Payment shows the saved figures and their time, and Download says why not', async () => {
    await signIn(await member(SMALL_FARM));
    phone.setAirplaneMode(true);
    await tap('Payment');

    await see('No connection. You see what is saved.');
    await see(/^Updated at 12:0\d$/, 'Net value', 'R$ 7.350,00');
    await tap('Download PDF');
    await see('You are offline. Downloading needs a connection.');
    expect(phone.shareSheet.shared).toEqual([]);
});
