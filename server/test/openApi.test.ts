import {Validator} from '@seriousme/openapi-schema-validator';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {OPERATIONS} from '../src/routes/coop';
import {addFullAccount} from './support/fullAccount';
import {startTestServer} from './support/server';

let server, cooperative, document;

beforeAll(async () => {
    server = await startTestServer();
    cooperative = await server.addCooperative();
    document = (await server.anonymous.get('/coop/openapi.json')).body;
});
afterAll(() => server.close());

const bodyOf = path => document.paths[path].post.requestBody.content['application/json'].schema;

test('the document is valid OpenAPI 3.1, served without a key', async () => {
    const validator = new Validator();
    expect(await validator.validate(structuredClone(document))).toEqual({valid: true});
    expect(validator.version).toBe('3.1');
    expect(JSON.stringify(validator.resolveRefs())).not.toContain('$ref');
});

test('it has every route, each with the parameters of its path', () => {
    const described = Object.entries(document.paths).flatMap(([path, methods]) =>
        Object.entries(methods).map(([method, {parameters}]) => {
            const names = parameters.filter(parameter => parameter.in === 'path').map(({name}) => `{${name}}`);
            expect(names).toEqual(path.match(/\{\w+\}/g) ?? []);
            return `${method} ${path}`;
        }),
    );
    expect(described.sort()).toEqual(OPERATIONS.map(({method, path}) => `${method} /coop${path}`).sort());
});

test('the fields that it calls required are just those that the server insists on', async () => {
    const {required, properties} = bodyOf('/coop/import-batches').properties.deliveries.items;
    const when = {date: '2026-12-31', shift: 'morning', time: '06:00'};
    const delivery = {taxId: '11144477735', ...when, liters: 120, tempC: 4, tank: '1'};
    expect(Object.keys(properties).sort()).toEqual(Object.keys(delivery).sort());
    for (const field of Object.keys(delivery)) {
        const {status} = await cooperative.post('/import-batches', {deliveries: [{...delivery, [field]: undefined}]});
        expect(status, field).toBe(required.includes(field) ? 400 : 200);
    }
});

test('a limit that it states is where the server starts refusing', async () => {
    const {pending} = await addFullAccount(server, cooperative, {name: 'Ana', liters: 10});
    const {maxLength} = bodyOf('/coop/fiscal/{id}/reject').properties.reason;
    const reject = length => cooperative.post(`/fiscal/${pending.id}/reject`, {reason: 'x'.repeat(length)});
    expect([(await reject(maxLength + 1)).status, (await reject(maxLength)).status]).toEqual([400, 200]);
});

test('each reading route answers in the published form, with no field to spare', async () => {
    const producer = await addFullAccount(server, cooperative, {name: 'Rita', liters: 20});
    await producer.post('/privacy/deletion', {});
    for (const {path, answer} of OPERATIONS.filter(({method}) => method === 'get')) {
        const {body} = await cooperative.get(path);
        expect(body, path).not.toEqual([]);
        expect(answer.parse(body), path).toEqual(body);
    }
});
