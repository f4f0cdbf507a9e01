import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {MAX_QUESTION_LENGTH} from '../../../domain/assistant';
import {formatMoney} from '../../../domain/format';
import {LEXICONS} from '../../src/assistant/vocabulary';
import {QUESTIONS_PER_HOUR} from '../../src/routes/assistant';
import {load} from '../support/imports';
import {register} from '../support/members';
import {NEIGHBOUR, NOW, startFarm} from './farm';

let farm;
beforeAll(async () => void (farm = await startFarm()));
afterAll(() => farm.server.close());

async function newMember(records = {}) {
    const taxId = await register(farm.server, farm.cooperative);
    for (const [table, rows] of Object.entries(records)) {
        await load(farm.cooperative, {[table]: rows.map(row => ({taxId, ...row}))});
    }
    return farm.server.signUp(farm.cooperative, taxId);
}

test('each producer hears only their own figures, and nobody is answered without signing in', async () => {
    const neighbour = await farm.server.signUp(farm.cooperative, NEIGHBOUR);
    expect(await farm.ask('litros ontem', neighbour)).toBe('Ontem (12/01/2027), você entregou 999 litros.');
    expect(await farm.ask('nota 4512', neighbour)).toMatch(/^Não tenho esse registro/);
    expect((await farm.server.anonymous.post('/assistant/ask', {text: 'litros ontem'})).status).toBe(401);
});

test('the figures are those that the screens are given', async () => {
    const [statement] = (await farm.producer.get('/statements?month=2026-10')).body;
    const income = (await farm.producer.get('/income/2026')).body;
    expect(await farm.ask('quanto recebi em outubro')).toContain(formatMoney(statement.net));
    expect(await farm.ask('quanto recebi em 2026')).toContain(formatMoney(income.total));
});

test('"today" is the day at the cooperative, not in UTC', async () => {
    farm.server.setTime('2027-01-13T02:30:00Z');
    const answer = await farm.ask('litros hoje');
    farm.server.setTime(NOW);
    expect(answer).toBe('Hoje (12/01/2027), você entregou 215 litros.');
});

test('with no records, or no price to estimate from, the answer is "no record" and never zero', async () => {
    const empty = await newMember();
    for (const question of ['quantos litros', 'melhor mês', 'última nota', 'preço do litro', 'imposto de renda']) {
        expect(await farm.ask(question, empty)).toMatch(/^Não tenho esse registro/);
    }
    const unpriced = await newMember({deliveries: [{date: '2027-01-02', shift: 'morning', liters: 50}]});
    expect(await farm.ask('quanto vou receber este mês', unpriced)).toMatch(/^Não tenho esse registro/);
    expect(await farm.ask('temperatura dia 2', unpriced)).toMatch(/^Não tenho esse registro/);
});

test('a closed month that is yet to be paid is the next payment, not the last', async () => {
    const month = {liters: 1001, closed: true};
    const member = await newMember({
        statements: [
            {...month, month: '2026-11', pricePerLiter: 2.135, paymentDate: '2026-12-15'},
            {...month, month: '2026-12', pricePerLiter: 2.045, paymentDate: '2027-01-15'},
        ],
    });
    for (const question of ['quanto vou receber', 'quando cai o pagamento', 'quanto vai cair dia 15']) {
        const answer = await farm.ask(question, member);
        expect(answer).toContain('R$ 2.047,05');
        expect(answer).toContain('marcado para 15/01/2027');
    }
    expect(await farm.ask('último pagamento', member)).toContain('R$ 2.137,14');
});

test('an unknown word inside a question is never passed over', async () => {
    const questions = [
        'quantos litros _ ontem',
        'quanto recebi em _',
        'quanto gastei com _ em dezembro',
        'liters in _',
    ];
    await fc.assert(
        fc.asyncProperty(fc.constantFrom(...questions), fc.stringMatching(/^z[a-z]{4,9}w$/), async (question, word) => {
            expect(await farm.ask(question.replace('_', word))).toMatch(/^(Não entendi|Não tenho|I did not)/);
        }),
        {seed: 6, numRuns: 40},
    );
});

test('any jumble of known words and numbers gets a well-formed answer', async () => {
    const [anyPhrase, oneOfEach] = [
        [...LEXICONS.pt.keys()],
        [...new Map([...LEXICONS.pt].map(([a, b]) => [b, a])).values()],
    ];
    const word = fc.oneof(
        fc.constantFrom(...anyPhrase),
        fc.constantFrom(...oneOfEach),
        fc.constantFrom('0', '1', '15', '31', '99', '999', '1900', '2026', '2099', '0/0', '31/02', '1/1/0001', '5º'),
        fc.constantFrom(
            'dia',
            'dias',
            'mês',
            'meses',
            'anos',
            'últimos',
            'atrás',
            'de',
            'a',
            'e',
            'dezembro',
            'constructor',
        ),
    );
    const subject = fc.constantFrom(
        'litros',
        'temperatura',
        'recebi',
        'descontos',
        'preço',
        'compras',
        'notas',
        'renda',
    );
    await fc.assert(
        fc.asyncProperty(subject, fc.array(word, {maxLength: 4}), async (first, words) => {
            const answer = await farm.ask([first, ...words].join(' '));
            expect(answer).toMatch(/^\p{Lu}/u);
            expect(answer).not.toMatch(/undefined|NaN|null|false/);
        }),
        {seed: 6, numRuns: 300},
    );
});

test.each([{}, {text: 7}, {text: '  '}, {text: 'a'.repeat(MAX_QUESTION_LENGTH + 1)}])(
    'a bad request is a 400 (%#)',
    async body => {
        expect(await farm.producer.post('/assistant/ask', body)).toMatchObject({
            status: 400,
            body: {code: 'invalid_request'},
        });
    },
);

test('questions are not logged', async () => {
    await farm.ask('quantos litros a Mimosa deu ontem');
    await expect.poll(() => farm.server.logs.join()).toContain('/assistant/ask');
    expect(farm.server.logs.join()).not.toMatch(/mimosa|litros/i);
});

test('too many questions are refused, for that producer alone', async () => {
    const member = await newMember();
    for (let asked = 0; asked < QUESTIONS_PER_HOUR; asked += 50) {
        await Promise.all(Array.from({length: 50}, () => member.post('/assistant/ask', {})));
    }
    expect((await member.post('/assistant/ask', {text: 'litros ontem'})).status).toBe(429);
    expect(await farm.ask('litros ontem')).toContain('215 litros');
});
