import {describe, test} from 'vitest';
import {faults} from '../../app/test/support/link';
import {addIssuer, authorise, CUSTOMER, noteFor} from '../../server/test/support/issuance';
import {cooperative, DISPLAYS, member, openApp, server} from './support/world';

const LONG_NAME = 'Supermercado Nossa Senhora da Conceição Ltda';

async function openIssuance(display, producer) {
    const app = await openApp(display);
    await app.signIn(producer);
    await app.tap('Emitir nota');
    return app;
}

const pendingId = async () => (await cooperative.get('/fiscal/pending')).body[0].id;

describe.each(DISPLAYS)('legible at $width x $height, font scale $fontScale', display => {
    test('with the fiscal module off', async () => {
        const app = await openIssuance(display, await member());
        await app.see('O módulo fiscal não está contratado');
        await app.inspect('module-off');
        await app.tap('Falar com a cooperativa');
        await app.inspect('module-off-contact');
    });

    test('customers and products', async () => {
        const app = await openIssuance(display, await member({fiscalModule: true}));
        await app.tap('Clientes');
        await app.inspect('customers-empty');
        await app.tap('Novo cliente');
        await app.type('CPF ou CNPJ', '11444777000160');
        await app.tap('Salvar');
        await app.inspect('customer-errors');
        await app.tap('Voltar');
        await app.inspect('customer-leaving');
        await app.tap('Descartar');
        await app.tap('Voltar');

        await app.tap('Produtos');
        await app.tap('Novo produto');
        const typed = {Nome: 'Queijo curado', Código: '1', 'Unidade (kg, L, un)': 'kg', 'Preço (R$)': '42,90'};
        for (const [label, text] of Object.entries(typed)) {
            await app.type(label, text);
        }
        await app.tap('Salvar');
        await app.see('R$ 42,90 / kg');
        await app.inspect('products');
        await app.tap(/^Queijo/);
        await app.setAirplaneMode(true);
        await app.tap('Excluir produto');
        await app.inspect('product-deleting');
        await app.tap('Excluir');
        await app.see(/^Sem conexão/);
        await app.inspect('product-offline');
    });

    test('an invoice, from draft to document', async () => {
        const producer = await addIssuer(server, cooperative);
        await producer.put('/customers/c1', {...CUSTOMER, name: LONG_NAME});
        const app = await openIssuance(display, producer);
        await app.tap('Nova nota');
        await app.inspect('draft-empty');
        await app.tap('Escolher cliente');
        await app.inspect('draft-pick');
        await app.tap(/^Supermercado/);
        await app.tap('Adicionar produto');
        await app.tap(/^Queijo/);
        await app.tap('Conferir');
        await app.inspect('draft-errors');
        await app.type('Quantidade (kg)', '12345,5');
        await app.inspect('draft');
        await app.tap('Apagar rascunho');
        await app.inspect('draft-erasing');
        await app.tap('Cancelar');
        await app.tap('Conferir');
        await app.inspect('review');

        app.link.fail(faults.lostReply, {path: '/invoice-drafts'});
        await app.tap('Enviar');
        await app.see(/^A resposta não chegou/);
        await app.inspect('review-frozen');
        await app.tap('Voltar');
        await app.inspect('overview-frozen');
        await app.tap(/^Supermercado/);
        app.link.mend();
        await app.see('Pendente');
        await app.inspect('status-pending');

        await cooperative.post(`/fiscal/${await pendingId()}/reject`, {reason: 'Falta a inscrição estadual.'});
        await app.see('Rejeitada');
        await app.inspect('status-rejected');
        await app.tap('Corrigir a nota');
        await app.tap('Voltar');
        await app.tap('Voltar');
        await app.inspect('overview');

        await app.tap(/Não enviada/);
        await app.tap('Conferir');
        await app.tap('Enviar');
        await app.see('Pendente');
        const id = await pendingId();
        await authorise(cooperative, id, (await noteFor(cooperative, id)).xml);
        await app.see('Autorizada');
        await app.inspect('status-authorised');
    });
});
