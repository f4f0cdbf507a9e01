import {monthsBetween} from '../../domain/calendar';
import {MAX_CACHE_CHARACTERS} from '../src/store/records/cache';
import {SMALL_FARM} from './support/farm';
import {eventually, field, see, shows, tap} from './support/screen';
import {allSaved, enterNumberAndPassword, link, member, phone, restart, signIn} from './support/world';

const FULL = /The phone is full/;

test.each([
    ['cut short', (key, text) => phone.disk.rows.set(key, text.slice(0, -20))],
    ['of another shape', (key, text) => phone.disk.rows.set(key, text.replace('"net":7350', '"net":{}'))],
    ['of a later format', (key, text) => phone.disk.rows.set(key, text.replace('"format":1', '"format":99'))],
    ["another month's", (key, text) => phone.disk.rows.set(key, text.replaceAll('2026-11', '2026-10'))],
    ['unreadable', key => phone.disk.unreadable.add(key)],
])('a saved month that is %s costs only its refetch', async (_, damage) => {
    const producer = await member(SMALL_FARM);
    await signIn(producer);
    phone.kill();
    const key = `${producer.id}/cache/2026-11`;
    damage(key, phone.disk.rows.get(key));

    phone.setAirplaneMode(true);
    await restart();
    await tap('Production');
    await see('Month total', '215 L');
    await tap('Previous month');
    await see('Not loaded yet');
    phone.setAirplaneMode(false);
    await see('Month total', '3.000 L');
});

test('storage that is all garbage costs a first sign-in', async () => {
    const {taxId} = await member(SMALL_FARM);
    await signIn({taxId});
    phone.kill();
    phone.disk.rows.forEach((_, key) => phone.disk.rows.set(key, 'null'));

    phone.launch();
    await eventually(() => expect(field('Taxpayer number')).toHaveDisplayValue(''));
    await enterNumberAndPassword(taxId);
    await see('215 L');
});

test('a full phone still shows the figures, says that they are not saved, and saves them once there is room', async () => {
    const {taxId} = await member(SMALL_FARM);
    phone.disk.capacity = 1500;
    phone.launch();
    await enterNumberAndPassword(taxId);
    await see(FULL);
    await tap('Payment');
    await see('Net value', 'R$ 7.350,00');

    phone.disk.capacity = Infinity;
    phone.background();
    phone.foreground();
    await allSaved();
    await eventually(() => expect(shows(FULL)).toBe(false));
});

test('the cache keeps to its bound by dropping the oldest months, which stay readable online', async () => {
    const items = Array.from({length: 300}, () => ({name: 'x'.repeat(250), qty: 1, unit: 'un', unitPrice: 1}));
    const purchases = monthsBetween('2025-02', '2027-01').map(month => ({number: month, date: `${month}-01`, items}));
    const {id, taxId} = await member({purchases});
    phone.launch();
    await enterNumberAndPassword(taxId);
    await eventually(() => expect(Object.keys(phone.state().records.parts)).toContain('2025'));

    expect(phone.disk.used()).toBeLessThan(MAX_CACHE_CHARACTERS * 1.01);
    expect(phone.disk.rows.has(`${id}/cache/2026-01`)).toBe(true);
    expect(phone.disk.rows.has(`${id}/cache/2025-02`)).toBe(false);
    expect(phone.state().records.parts['2025-02'].data.purchases).toHaveLength(1);
    expect(link.count('/sync')).toBeLessThan(30);
});
