import {z} from 'zod';
import {completeDeletion} from '../../accounts/deletion';
import {found, Refusal} from '../../errors';
import {recordId, taxIdSchema} from '../../http/input';
import {findDeletion, listDeletions, type DeletionRecord} from '../../queries/deletionRequests';
import {findErased, forgetErased} from '../../queries/erasedNumbers';
import {operation, write, type Operation} from './operation';

const deletion = z
    .object({
        id: z.string(),
        taxId: z.string().nullable().describe('Null once done, like the name.'),
        name: z.string().nullable(),
        status: z.enum(['requested', 'done']),
        requestedAt: z.iso.datetime(),
        completedAt: z.iso.datetime().nullable(),
    })
    .meta({id: 'DeletionRequest'});

export type PublishedDeletion = z.output<typeof deletion>;

function publish({id, taxId, name, requestedAt, completedAt}: DeletionRecord): PublishedDeletion {
    return {
        id,
        taxId,
        name,
        status: completedAt ? 'done' : 'requested',
        requestedAt: requestedAt.toISOString(),
        completedAt: completedAt?.toISOString() ?? null,
    };
}

export const deletionOperations: Operation[] = [
    operation({
        method: 'get',
        path: '/deletions',
        summary: "Members' requests to delete their accounts, open ones first",
        answer: z.array(deletion),
        handle: async ({db, cooperative}) => (await listDeletions(db, cooperative.id)).map(publish),
    }),
    operation({
        method: 'post',
        path: '/deletions/{id}/complete',
        summary: "Erase the producer's account, records and files, for good",
        description: 'Later imports skip the taxpayer number, until it is readmitted.',
        params: z.object({id: z.string()}),
        answer: deletion,
        handle: (caller, {params}) =>
            write(caller, async (sql, audit) => {
                const request = await findDeletion(sql, caller.cooperative.id, recordId(params.id));
                if (!request) {
                    throw new Refusal('not_found', {
                        message: 'Esta cooperativa não tem pedido de exclusão com este id.',
                    });
                }
                const {id, producerId, taxId} = request;
                if (producerId && taxId) {
                    await completeDeletion(sql, producerId, taxId, caller.now());
                    await audit('deletion.complete', {producerIds: [producerId], requestId: id});
                }
                return publish(found(await findDeletion(sql, caller.cooperative.id, id)));
            }),
    }),
    operation({
        method: 'post',
        path: '/readmissions',
        summary: 'Let the next import register a producer whose account was deleted',
        body: z.object({taxId: taxIdSchema}),
        answer: z.object({taxId: z.string()}),
        handle: (caller, {body: {taxId}}) =>
            write(caller, async (sql, audit) => {
                if ((await findErased(sql, caller.cooperative.id, [taxId])).length === 0) {
                    const message = 'Nenhuma exclusão impede o cadastro deste CPF ou CNPJ nesta cooperativa.';
                    throw new Refusal('not_found', {message});
                }
                await forgetErased(sql, caller.cooperative.id, taxId);
                await audit('deletion.readmit', {});
                return {taxId};
            }),
    }),
];
