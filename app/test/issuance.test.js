import {act, fireEvent} from '@testing-library/react-native';
import {
    authorisePending,
    issueInvoice,
    openIssuance,
    pendingInvoices,
    reviewAndSend,
    writeDraft,
} from './support/issuance';
import {faults} from './support/link';
import {eventually, field, see, shows, tap, type, visible} from './support/screen';
import {cooperative, link, load, member, phone, restart, signIn} from './support/world';

const OFFLINE = 'You are offline. This needs a connection. What you typed is not lost.';
const BAKERY = {Name: 'Padaria', 'Taxpayer number': '11144477735', City: 'Vila Exemplo'};

async function fill(fields) {
    for (const [label, text] of Object.entries(fields)) {
        await type(label, text);
    }
}

async function openNewCustomer() {
    await tap('Customers');
    await tap('New customer');
    await see('Save');
}

test('acceptance 9: with the module off the contract is explained, and there is no way to send', async () => {
    const producer = await member({fiscalModule: false});
    await signIn(producer);
    await tap('Issue invoice');

    await see('The fiscal module is not contracted', /Your cooperative contracts it/);
    expect(visible().queryByRole('button', {name: /Send|New invoice/})).toBeNull();
    await tap('Contact cooperative');
    await tap('Call (35) 3000-0000');
    expect(phone.dialled).toEqual(['tel:+553530000000']);
    expect((await producer.post('/invoice-drafts/send', {})).status).toBe(403);
});

test('acceptance 10: a new customer and product make an invoice that is pending, authorised and downloadable', async () => {
    await signIn(await member({fiscalModule: true}));
    await tap('Issue invoice');
    await openNewCustomer();
    await fill({...BAKERY, Name: 'Mercado'});
    await tap('Save');
    await see('Mercado', 'Vila Exemplo');
    await tap('Back');
    await tap('Products');
    await tap('New product');
    await fill({Name: 'Queijo', Code: '1', 'Unit (kg, L, un)': 'kg', 'Price (R$)': '2,135'});
    await tap('Save');
    await see('Queijo', 'R$ 2,135 / kg');
    await tap('Back');

    await writeDraft('1001');
    await tap('Review');
    await see('Invoice total', 'R$ 2.137,14', 'Customer', 'Mercado');
    await see('Queijo', 'R$ 2.137,14', '1.001 kg × R$ 2,135');
    await tap('Send');
    await see('R$ 2.137,14', '01/01/2027', 'Pending');

    await authorisePending(31);
    await see('Invoice 31', 'R$ 2.137,14', '01/01/2027', 'Authorised');
    await tap('Download PDF');
    await eventually(() => expect(phone.shareSheet.shared).toMatchObject([{name: 'nota-31.pdf'}]));
    expect(phone.shareSheet.shared[0].content.toString('latin1')).toMatch(/^%PDF-/);

    await tap('Back');
    await see('Recent invoices');
    expect(shows('Drafts on this phone')).toBe(false);
    await tap('Back');
    await tap('Invoices');
    await see('Invoice 31', 'R$ 2.137,14', /Issued by you to Mercado/, 'Authorised');
});

test('acceptance 11: the product of a pending invoice cannot be deleted, and the screen says why', async () => {
    const producer = await openIssuance();
    await issueInvoice();
    await tap('Back');
    await tap('Products');
    await tap(/^Queijo/);

    await tap('Delete product');
    phone.answerAlert('Delete');
    await see(/^It cannot be deleted: it is used in a pending invoice/);
    expect((await producer.get('/products')).body).toHaveLength(1);

    await authorisePending(1);
    await tap('Delete product');
    phone.answerAlert('Delete');
    await see('No products yet');
    expect((await producer.get('/products')).body).toEqual([]);
});

test('a rejected invoice shows its reason, and is corrected and sent again', async () => {
    await openIssuance();
    await issueInvoice('1000');
    const [first] = await pendingInvoices();
    await cooperative.post(`/fiscal/${first.id}/reject`, {reason: 'Falta a inscrição estadual'});
    await see('Rejected', 'Reason: Falta a inscrição estadual');

    await restart();
    await tap('Invoices');
    await tap(/^Invoice with no number/);
    await tap('Correct the invoice');
    await tap("Correct the customer's details");
    await type('State registration (optional)', '0012345');
    await tap('Save');
    await reviewAndSend();
    await see('Pending');
    expect(await pendingInvoices()).toMatchObject([{value: 42900, customer: {stateRegistration: '0012345'}}]);
});

test('a draft says what it lacks, and reaches the review only when it is sound', async () => {
    await openIssuance();
    await tap('New invoice');
    await tap('Review');
    await see('Pick the customer.');
    await tap('Pick a customer');
    await tap(/^Mercado/);
    await tap('Review');
    await see('Add at least one product.');
    await tap('Add product');
    await tap(/^Queijo/);
    await tap('Review');
    await see('Fill in this field.');

    await fill({'Quantity (kg)': '1.500', 'Price (R$)': '0'});
    await see('Leave out the point. Write 1500 or 1,5.', 'It must be more than zero.');
    await fill({'Quantity (kg)': '1,5', 'Price (R$)': '1.200,00'});
    await tap('Review');
    await see('1,5 kg × R$ 1.200,00');

    act(() => void phone.pressBack());
    expect(field('Price (R$)')).toHaveDisplayValue('1.200,00');
    await tap('Remove from invoice');
    phone.answerAlert('Remove from invoice');
    await see('Invoice total', 'R$ 0,00');
    await tap('Erase draft');
    phone.answerAlert('Erase draft');
    await see('New invoice', 'Customers');
    expect(shows('Drafts on this phone')).toBe(false);
});

test('a double tap on Review does not send', async () => {
    await openIssuance();
    await writeDraft();
    fireEvent.press(visible().getByText('Review'));
    fireEvent.press(visible().getByText('Send'));
    await tap('Back');
    await see('Add product');
    expect(link.count('/invoice-drafts')).toBe(0);
});

test('when the module is turned off under a draft, the send is refused and then hidden', async () => {
    const {taxId} = await openIssuance();
    await writeDraft();
    await load(taxId, {producers: [{name: 'Maria Teste', fiscalModule: false}]});
    await reviewAndSend();
    await see('The fiscal module was turned off. Ask your cooperative.');
    await eventually(() => expect(shows('Send')).toBe(false));
    expect(await pendingInvoices()).toEqual([]);
});

test('a product deleted from another phone is pointed out, and the draft stays', async () => {
    const producer = await openIssuance();
    await writeDraft();
    await producer.delete('/products/p%2F1');
    await reviewAndSend();
    await see(/^The invoice was not sent: the customer or a product was deleted/);
    await tap('Back');
    await see('Deleted product', 'R$ 107,25');
    expect(field('Quantity')).toHaveDisplayValue('2,5');
});

describe("a customer's form", () => {
    test('shows each error beside its field, with no request', async () => {
        await openIssuance();
        await openNewCustomer();
        await fill({Name: 'Padaria', 'Taxpayer number': '11144477736'});
        await tap('Save');
        await see('Invalid taxpayer number. Check the digits.', 'CNPJ with letters?', 'Fill in this field.');
        expect(link.count('/customers')).toBe(0);
    });

    test("asks before Android's back button drops what was typed", async () => {
        await openIssuance();
        await openNewCustomer();
        await type('Name', 'Padaria');
        expect(phone.pressBack()).toBe(true);
        phone.answerAlert('Cancel');
        expect(field('Name')).toHaveDisplayValue('Padaria');

        phone.pressBack();
        phone.answerAlert('Discard');
        await tap('New customer');
        await eventually(() => expect(field('Name')).toHaveDisplayValue(''));
    });

    test('offline, says why it cannot delete or save, and keeps what was typed across a restart', async () => {
        await openIssuance();
        phone.setAirplaneMode(true);
        await tap('Customers');
        await tap(/^Mercado/);
        await tap('Delete customer');
        phone.answerAlert('Delete');
        await see(OFFLINE);
        await tap('Back');

        await tap('New customer');
        await fill(BAKERY);
        await tap('Save');
        await see(OFFLINE);
        await tap('Back');
        phone.answerAlert('Keep for later');

        phone.setAirplaneMode(false);
        await restart();
        await tap('Issue invoice');
        await openNewCustomer();
        await see('You typed this earlier and have not saved it yet.');
        await tap('Save');
        await see('Padaria', 'Vila Exemplo');
    });

    test('saved again after a lost reply, even with changes, makes one customer', async () => {
        const producer = await openIssuance();
        await openNewCustomer();
        await fill(BAKERY);
        link.fail(faults.hung, {path: '/sync'});
        link.fail(faults.lostReply, {path: '/customers', times: 1});
        await tap('Save');
        await see(/^The signal is weak and no answer came/);

        await type('City', 'Outra Vila');
        await tap('Save');
        await see('Padaria', 'Outra Vila');
        expect((await producer.get('/customers')).body).toMatchObject([{name: 'Mercado'}, {city: 'Outra Vila'}]);
    });
});
