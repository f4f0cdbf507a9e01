import path from 'node:path';
import {storedByReleases} from '../../server/test/support/releases';
import {eventually, field, see, tap} from './support/screen';
import {enterPassword, phone} from './support/world';

describe.each(storedByReleases(path.join(__dirname, '../..')))('offline, a phone that ran $release', stored => {
    beforeEach(async () => {
        phone.disk.rows = new Map(stored.storage);
        phone.keystore.items = new Map(stored.keystore);
        for (const [name, content] of stored.files) {
            phone.folder.entries.set(name, {content: content && Buffer.from(content, 'base64')});
        }
        phone.setAirplaneMode(true);
        phone.launch();
        await see('Hello, Maria Teste');
        await enterPassword(stored.password);
        await see('Yesterday', 'Thu, 31/12', '215 L');
    });

    test('has every saved period, and its document', async () => {
        const saved = stored.storage.flatMap(([key]) => key.split('/cache/')[1] ?? []);
        expect(Object.keys(phone.state().records.parts).sort()).toEqual(saved.sort());
        await tap('Payment');
        await see('Net value', 'R$ 7.350,00');
        await tap('Download PDF');
        await tap('Open the saved copy');
        await eventually(() => expect(String(phone.shareSheet.shared[0].content)).toContain('da cooperativa'));
    });

    test('has its chat', async () => {
        await tap('Assistant');
        await see('How many liters yesterday?', /215 liters/);
    });

    test('has its drafts, one of them still frozen', async () => {
        await tap('Issue invoice');
        await tap(/R\$ 128,70/);
        await eventually(() => expect(field('Quantity (kg)')).toHaveDisplayValue('3'));
        await tap('Back');
        await tap(/To confirm/);
        await see(/^No answer came/);
    });

    test('has its half-typed customer', async () => {
        for (const name of ['Issue invoice', 'Customers', 'New customer']) {
            await tap(name);
        }
        await eventually(() => expect(field('Name')).toHaveDisplayValue('Padar'));
    });
});
