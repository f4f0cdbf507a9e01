import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import type {IRouter} from 'express';
import {z} from 'zod';
import {MAX_REGISTRATIONS} from '../../../domain/issuance';
import type {Context} from '../context';
import type {Sql} from '../database/database';
import {found, Refusal} from '../errors';
import {parse} from '../http/input';
import {signedIn} from '../http/signedIn';
import {clientId, clientIdSchema} from '../issuance/input';
import {asIssuer, requireFiscalModule} from '../issuance/issuer';
import type {Member} from '../queries/producers';
import type {Registered, Registry} from '../queries/registry';

const identified = z.object({id: clientIdSchema.default(() => randomUUID())});

/** The routes that customers and products have in common. `read` takes a record's fields from a body. */
export function registryRoutes<Fields>(
    router: IRouter,
    context: Context,
    {path, registry, read}: {path: string; registry: Registry<Fields>; read: (body: unknown) => Fields},
): void {
    function list(sql: Sql, member: Member): Promise<Registered<Fields>[]> {
        requireFiscalModule(member);
        return registry.list(sql, member.producerId);
    }

    async function find(sql: Sql, member: Member, given: unknown): Promise<Registered<Fields>> {
        const id = clientId(given);
        return found((await list(sql, member)).find(record => record.id === id));
    }

    const create = asIssuer(context, async (sql, member, {body}) => {
        const record = {id: parse(identified, body).id, producerId: member.producerId, ...read(body)};
        const records = await list(sql, member);
        const earlier = records.find(({id}) => id === record.id);
        if (earlier && !isDeepStrictEqual(earlier, record)) {
            throw new Refusal('conflict');
        }
        if (!earlier && records.length >= MAX_REGISTRATIONS) {
            throw new Refusal('too_large', {message: `O limite é de ${MAX_REGISTRATIONS} cadastros.`});
        }
        await registry.save(sql, record);
        return record;
    });

    const replace = asIssuer(context, async (sql, member, {params, body}) => {
        const {id, producerId} = await find(sql, member, params.id);
        const record = {id, producerId, ...read(body)};
        await registry.save(sql, record);
        return record;
    });

    const remove = asIssuer(context, async (sql, member, {params}) => {
        const {id, producerId} = await find(sql, member, params.id);
        if ((await registry.pendingUses(sql, producerId, id)).length > 0) {
            throw new Refusal('in_use');
        }
        await registry.remove(sql, producerId, id);
        return {id};
    });

    router
        .route(path)
        .get(signedIn(context, member => list(context.db, member)))
        .post(create);
    router
        .route(`${path}/:id`)
        .get(signedIn(context, (member, {params}) => find(context.db, member, params.id)))
        .put(replace)
        .delete(remove);
}
