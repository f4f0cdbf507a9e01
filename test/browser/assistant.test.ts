import {describe, expect, test} from 'vitest';
import {NOVEMBER, SMALL_FARM} from '../../app/test/support/farm';
import {faults} from '../../app/test/support/link';
import {DISPLAYS, member, openApp} from './support/world';

const ASK = '/assistant/ask';

describe.each(DISPLAYS)('$width x $height at font scale $fontScale', display => {
    test('the assistant is legible in every state', async () => {
        const app = await openApp(display);
        const textLike = pattern => app.page.getByText(pattern).last();
        /** The start of what is new must be on screen without scrolling. */
        const inspect = async (name, pattern) => {
            await textLike(pattern).waitFor({timeout: 10_000});
            const footer = await app.page.getByText('Sua pergunta', {exact: true}).boundingBox();
            await expect
                .poll(async () => (await textLike(pattern).boundingBox()).y)
                .toSatisfy(y => y > 0 && y < footer.y);
            await app.inspect(`assistant-${name}`);
        };
        await app.signIn(await member({...SMALL_FARM, statements: [{...NOVEMBER, liters: 480000}]}));
        await app.tap('Assistente');
        await inspect('empty', /^Pergunte/);

        const {release} = app.link.hold(ASK);
        await app.tap('Quantos litros entreguei ontem?');
        await inspect('asking', /^Buscando a resposta/);
        release();
        await inspect('answer', /215 litros/);

        await app.tap('Ouvir');
        await inspect('no-voice', /^Falta uma voz/);

        await app.page.context().grantPermissions([]);
        await app.tap('Segure para falar');
        await inspect('denied', /sem permissão/);

        app.link.fail(faults.captivePortal, {path: ASK, times: 1});
        await app.type('Sua pergunta', 'demonstrativo de novembro');
        await app.tap('Enviar');
        await inspect('failed', /^O sinal está fraco/);
        await app.tap('Tentar de novo');
        await inspect('long-answer', /1\.199\.850,00/);

        await app.setAirplaneMode(true);
        await inspect('offline', /precisa de conexão/);
    });
});
