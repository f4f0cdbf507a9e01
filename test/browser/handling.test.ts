import {expect, test} from 'vitest';
import {SMALL_FARM} from '../../app/test/support/farm';
import {DISPLAYS, member, openApp} from './support/world';

const PATIENCE = {timeout: 15_000};

/** Whether all of it can be seen, with no scrolling. */
const inSight = locator =>
    locator.evaluate(element => {
        const {left, width, top, bottom} = element.getBoundingClientRect();
        return [top + 2, bottom - 2].every(y => element.contains(document.elementFromPoint(left + width / 2, y)));
    });

async function openCustomerForm() {
    const app = await openApp();
    await app.signIn(await member({fiscalModule: true}));
    for (const name of ['Emitir nota', 'Clientes', 'Novo cliente']) {
        await app.tap(name);
    }
    return app;
}

test('the field being typed in stays in sight when the keyboard takes half the screen', async () => {
    const app = await openCustomerForm();
    const field = app.top.getByLabel('Endereço (opcional)');
    await field.click();
    await app.page.locator('#phone').evaluate(phone => (phone.style.height = '50%'));
    await expect.poll(() => inSight(field), PATIENCE).toBe(true);
});

test("the browser's Back button goes back one screen, and asks before leaving what was typed", async () => {
    const app = await openCustomerForm();
    await app.type('Nome', 'Mercado');
    await app.page.goBack();
    await app.tap('Descartar');
    await app.see('Nenhum cliente ainda');
    await app.page.goBack();
    await app.see('Nova nota');
    await app.page.goBack();
    await app.see('Ontem');
});

test('a day tapped on Home opens with its pickups in sight', async () => {
    const app = await openApp(DISPLAYS[2]);
    await app.signIn(await member(SMALL_FARM));
    await app.tap(/^Ontem/);
    await expect.poll(() => inSight(app.top.getByText(/^8,0 °C/)), PATIENCE).toBe(true);
});

test("an iPhone's largest text size breaks nothing", async () => {
    const app = await openApp({width: 375, height: 667, fontScale: 3.571});
    await app.see('Senha');
    await app.inspect('sign-in');
    await app.signIn(await member(SMALL_FARM));
    await app.inspect('home');
    await app.tap('Assistente');
    await app.inspect('assistant');
});
