import {NOVEMBER, SMALL_FARM} from './support/farm';
import {faults} from './support/link';
import {eventually, see, shows, tap} from './support/screen';
import {link, load, member, phone, restart, server, signIn} from './support/world';

const DROPPED = /The signal dropped before the end/;

let producer;

beforeEach(async () => {
    producer = await member(SMALL_FARM);
    await signIn(producer, {stalled: 5000});
    await tap('Payment');
});

const shared = count => eventually(() => expect(phone.shareSheet.shared).toHaveLength(count));
const sheetClosed = () => new Promise(resolve => setTimeout(resolve, 60));

test.each([
    ['a cut body', faults.cutBody, DROPPED],
    ['a body that stalls', faults.stalledBody, DROPPED],
    ["a captive portal's page", faults.captivePortal, DROPPED],
    ['an error page', faults.page(500), /The server is having trouble/],
    ['a missing document', faults.page(404), /This document is not available/],
    ["a proxy's demand for a sign-in", faults.page(401), /This document is not available/],
])('%s is neither shared nor kept, and the next try works', async (_, fault, message) => {
    link.fail(fault, {path: '/files'});
    await tap('Download PDF');
    await see(message);
    expect([phone.shareSheet.shared, phone.contents().files]).toEqual([[], []]);
    expect(shows('Open the saved copy')).toBe(false);

    link.mend();
    await tap('Download PDF');
    await shared(1);
    expect(shows(message)).toBe(false);
});

test('a download shows its progress, and cancelling leaves no file', async () => {
    link.fail(faults.stalledBody, {path: '/files'});
    await tap('Download PDF');
    await eventually(() => expect(phone.state().documents.download.percent).toBe(50));
    await tap('Cancel');
    await eventually(() => expect(phone.contents().files).toEqual([]));
    expect(shows('Cancel')).toBe(false);
    expect(phone.shareSheet.shared).toEqual([]);
});

test('a full phone is told so', async () => {
    phone.folder.full = true;
    await tap('Download PDF');
    await see('The phone is full. Free some space and try again.');
});

test('a double tap opens one sheet, and closing it is no error', async () => {
    phone.shareSheet.userCancels = true;
    const first = link.hold('/files');
    await tap('Download PDF');
    await first.held;
    await tap('Download PDF');
    first.release();
    await shared(1);
    await sheetClosed();
    expect(phone.shareSheet.shared).toHaveLength(1);
    expect(phone.state().documents.download).toBeNull();
});

test('an expired token is renewed for it', async () => {
    await server.query('delete from sessions where producer_id = $1', [producer.id]);
    await tap('Download PDF');
    await shared(1);
});

describe('offline', () => {
    async function tryOffline() {
        phone.setAirplaneMode(true);
        await restart();
        await tap('Payment');
        await tap('Download PDF');
        await see('You are offline. Downloading needs a connection.');
    }

    beforeEach(async () => {
        await tap('Download PDF');
        await shared(1);
    });

    test('a document saved earlier is offered beside the message', async () => {
        await tryOffline();
        await tap('Open the saved copy');
        await shared(2);
        expect(phone.shareSheet.shared[1]).toEqual(phone.shareSheet.shared[0]);
    });

    test('the copy of a statement that was corrected since is not', async () => {
        await load(producer.taxId, {statements: [{...NOVEMBER, pricePerLiter: 2.6}]});
        await tap(/Refresh/);
        await see('Net value', 'R$ 7.650,00');
        await tryOffline();
        expect(shows('Open the saved copy')).toBe(false);
    });
});

test('tapping an invoice offers its document to read or to send', async () => {
    await tap('Back');
    await tap('Invoices');
    await tap(/Invoice 4512/);
    await shared(1);
    expect(phone.shareSheet.shared[0]).toMatchObject({name: 'nota-4512.pdf', offersReaders: true});
});
