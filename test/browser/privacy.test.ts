import {describe, expect, test} from 'vitest';
import {cooperative, DISPLAYS, member, openApp, register, server} from './support/world';

describe.each(DISPLAYS)('legible at $width x $height, font scale $fontScale', display => {
    test('privacy, and a deletion request', async () => {
        const producer = await member();
        const app = await openApp(display);
        await app.signIn(producer);
        await app.tap('Privacidade');
        await app.inspect('privacy');

        await app.setAirplaneMode(true);
        await app.tap('Pedir a exclusão da conta');
        await app.inspect('privacy-question');
        await app.tap('Pedir a exclusão');
        await app.see(/^Sem conexão/);
        await app.inspect('privacy-offline');

        await app.setAirplaneMode(false);
        await app.tap('Pedir a exclusão da conta');
        await app.tap('Pedir a exclusão');
        await app.see(/^Pedido de exclusão feito/);
        await app.inspect('privacy-wiped');
        expect(await app.page.evaluate('localStorage.length')).toBe(0);

        await app.signIn(producer);
        await app.tap('Privacidade');
        await app.see(/^Exclusão pedida em/);
        await app.inspect('privacy-requested');
    });

    test('privacy from the cooperative notice, with no password', async () => {
        const taxId = await register();
        await server.setActive(cooperative, false);
        const app = await openApp(display);
        await app.enter(taxId);
        await app.tap(/^Privacidade/);
        await app.see('Digitar a senha');
        await app.inspect('privacy-no-password');
    });
});
