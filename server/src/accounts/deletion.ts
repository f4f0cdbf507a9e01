import type {DeletionRequest} from '../../../domain/entities';
import type {Context} from '../context';
import type {Sql} from '../database/database';
import {found} from '../errors';
import {insertAuditEntry} from '../queries/audit';
import {eraseProducer, insertDeletionRequest} from '../queries/deletionRequests';
import {rememberErased} from '../queries/erasedNumbers';
import {findDeletionRequest, type Member} from '../queries/producers';
import {deleteSessionsOf} from '../queries/sessions';

/** Ends every sign-in. Asking again gives the first request. */
export function requestDeletion({db, now}: Context, {producerId, cooperative}: Member): Promise<DeletionRequest> {
    return db.transaction(async sql => {
        const at = now();
        const producerIds = [producerId];
        if (await insertDeletionRequest(sql, producerId, at)) {
            const entry = {at, actor: 'produtor', action: 'deletion.request', detail: {producerIds}};
            await insertAuditEntry(sql, cooperative.id, entry);
        }
        await deleteSessionsOf(sql, producerIds);
        return found(await findDeletionRequest(sql, producerId));
    });
}

export async function completeDeletion(sql: Sql, producerId: string, taxId: string, at: Date): Promise<void> {
    for (const cooperativeId of await eraseProducer(sql, producerId, taxId, at)) {
        await rememberErased(sql, cooperativeId, taxId);
    }
}
