import {describe, expect, test} from 'vitest';
import {SMALL_FARM} from '../../app/test/support/farm';
import {PASSWORD} from '../../server/test/support/server';
import {findIllegible} from './support/legibility';
import {cooperative, DISPLAYS, member, openApp, register, server} from './support/world';

describe.each(DISPLAYS)('legible at $width x $height, font scale $fontScale', display => {
    test('the first sign-in', async () => {
        const app = await openApp(display);
        await app.see('Versão 1.0.0');
        await app.inspect('sign-in');
        await app.type('CPF ou CNPJ', '12ABC34501DE36');
        await app.tap('Entrar');
        await app.see('Digite a senha.');
        await app.inspect('sign-in-invalid');
        expect(await app.top.getByLabel('CPF ou CNPJ').evaluate(box => box.scrollWidth - box.clientWidth)).toBe(0);
        await app.enter('12ABC34501DE35');
        await app.see(/Não cadastrado/);
        await app.tap('Esqueci ou não tenho senha');
        await app.inspect('sign-in-unknown');

        const taxId = await register();
        const {body} = await cooperative.post('/password-resets', {taxIds: [taxId]});
        await app.enter(taxId, body[0].password);
        await app.see('Escolha sua senha');
        await app.inspect('password-choose');
        await app.type('Senha nova', 'curta');
        await app.tap('Salvar senha');
        await app.see('As duas senhas estão diferentes.');
        await app.inspect('password-weak');
    });

    test('the returning sign-in', async () => {
        const app = await openApp(display);
        await app.signIn(await member({name: 'Maria Aparecida da Conceição Nascimento'}));
        await app.tap('Trocar senha');
        await app.type('Senha atual', PASSWORD);
        await app.type('Senha nova', 'outra senha boa');
        await app.type('Repita a senha nova', 'outra senha boa');
        await app.inspect('password-change');
        await app.tap('Salvar senha');
        await app.see(/Senha trocada/);
        await app.inspect('password-changed');
        await app.tap('Concluir');

        await app.tap('Bloquear o aplicativo');
        await app.see(/^Olá/);
        await app.inspect('returning');
        await app.setAirplaneMode(true);
        for (const left of [4, 3, 2, 1]) {
            await app.unlock('errada');
            await app.see(new RegExp(`${left} tentativa`));
        }
        await app.inspect('returning-wrong');
        await app.unlock('errada');
        await app.see(/15 minutos/);
        await app.inspect('returning-locked');
        await app.tap('Entrar com outro CPF ou CNPJ');
        await app.see('Trocar sem sinal?');
        await app.inspect('another-number-alert');
    });

    test('the cooperative notice', async () => {
        const app = await openApp(display);
        await app.signIn(await member(SMALL_FARM));
        await server.setActive(cooperative, false);
        await app.tap(/Atualizar/);
        await app.see('Cooperativa Exemplo');
        await app.inspect('notice');
        await app.tap('Verificar de novo');
        await app.see(/continua sem usar/);
        await app.inspect('notice-checked');
        await app.tap(/Ver o que ficou salvo/);
        await app.see('215 L');
        await app.inspect('notice-saved');
    });
});

test('the number field masks real keystrokes, also in the middle, and the keyboard submits', async () => {
    const app = await openApp();
    const {keyboard} = app.page;
    const number = app.top.getByLabel('CPF ou CNPJ');
    await number.pressSequentially('52998924725');
    expect(await number.inputValue()).toBe('529.989.247-25');

    for (let steps = 0; steps < 6; steps++) {
        await keyboard.press('ArrowLeft');
    }
    await keyboard.press('Backspace');
    await keyboard.press('2');
    expect(await number.inputValue()).toBe('529.982.247-25');

    await keyboard.press('Enter');
    await keyboard.type('qualquer senha\n');
    await app.see('Não cadastrado — procure sua cooperativa');
});

test('with the keyboard open, the button stays in sight', async () => {
    const app = await openApp({width: 360, height: 340, fontScale: 1});
    await app.type('Senha', 'x');
    const {y, height} = await app.top.getByRole('button', {name: 'Entrar'}).boundingBox();
    expect(y + height).toBeLessThanOrEqual(340);
});

test('the legibility check itself finds each kind of fault', async () => {
    const app = await openApp();
    await app.see('Versão 1.0.0');
    await app.top.evaluate(section => {
        section.style.fontSize = '18px';
        section.innerHTML = `<p style="font-size: 17px">small</p><p style="color: #666">pale</p>
            <p style="width: 20px; overflow: hidden">narrow</p><p style="height: 8px; overflow: hidden">flat</p>
            <button style="font-size: 18px; width: 48px; height: 40px">tap</button><button style="height: 48px"></button>`;
    });
    expect((await app.page.evaluate(findIllegible)).faults).toEqual([
        'text of 17px: small',
        'low contrast: pale',
        'clipped: narrow',
        'clipped: flat',
        'target of 48x40: tap',
        expect.stringContaining('unlabelled control'),
    ]);
});
