import type {Context} from '../context';
import {found} from '../errors';
import {sha256} from '../hashing';
import {insertAuditEntry} from '../queries/audit';
import {
    insertCooperative,
    lockCooperative,
    updateCooperative,
    type CooperativeFields,
    type CooperativeRecord,
} from '../queries/cooperatives';
import {findFormerHolders, lockRegistration} from '../queries/importing/members';
import {findMember, setReleasedAt, type Member} from '../queries/producers';
import {deleteSessionsOf} from '../queries/sessions';
import {randomSecret} from './sessions';

/** Someone with access to the database itself. */
export interface Operator extends Pick<Context, 'db' | 'now'> {
    actor: string;
}

export interface CooperativeKey {
    id: string;
    key: string;
}

function inventKey(): string {
    return `coop_${randomSecret()}`;
}

export function addCooperative(
    {db, now, actor}: Operator,
    fields: Omit<CooperativeRecord, 'id'>,
): Promise<CooperativeKey> {
    return db.transaction(async sql => {
        const key = inventKey();
        const {id} = await insertCooperative(sql, {...fields, keyHash: sha256(key)});
        await insertAuditEntry(sql, id, {at: now(), actor, action: 'cooperative.add', detail: {active: fields.active}});
        return {id, key};
    });
}

export function changeCooperative(
    {db, now, actor}: Operator,
    id: string,
    fields: Partial<CooperativeFields>,
): Promise<CooperativeRecord> {
    return db.transaction(async sql => {
        const cooperative = await updateCooperative(sql, id, fields);
        if (!cooperative) {
            throw new Error(`Não há cooperativa com o id ${id}. Veja os ids com "cooperative list".`);
        }
        const action = fields.keyHash ? 'cooperative.rotate-key' : 'cooperative.set';
        await insertAuditEntry(sql, id, {at: now(), actor, action, detail: {active: cooperative.active}});
        return cooperative;
    });
}

export async function rotateKey(operator: Operator, id: string): Promise<CooperativeKey> {
    const key = inventKey();
    await changeCooperative(operator, id, {keyHash: sha256(key)});
    return {id, key};
}

/** Frees a number for another cooperative. The old rows stay, and no sign-in or key reaches them. */
export function releaseProducer({db, now, actor}: Operator, taxId: string): Promise<Member> {
    return db.transaction(async sql => {
        const member = await findMember(sql, taxId);
        if (!member) {
            throw new Error('Nenhuma cooperativa tem este CPF ou CNPJ.');
        }
        const producerIds = [member.producerId];
        await lockCooperative(sql, member.cooperative.id);
        await setReleasedAt(sql, member.producerId, now());
        await deleteSessionsOf(sql, producerIds);
        await insertAuditEntry(sql, member.cooperative.id, {
            at: now(),
            actor,
            action: 'producer.release',
            detail: {producerIds},
        });
        return member;
    });
}

/** Gives a released account back to its cooperative, with its records, unless another has registered the number. */
export function restoreProducer({db, now, actor}: Operator, taxId: string): Promise<Member> {
    return db.transaction(async sql => {
        await lockRegistration(sql);
        const holder = await findMember(sql, taxId);
        const former = (await findFormerHolders(sql, [taxId])).get(taxId);
        if (holder || !former) {
            throw new Error(
                holder
                    ? `Este CPF ou CNPJ está cadastrado em ${holder.cooperative.name}.`
                    : 'Este CPF ou CNPJ não foi liberado.',
            );
        }
        await setReleasedAt(sql, former.producerId, null);
        const detail = {producerIds: [former.producerId]};
        await insertAuditEntry(sql, former.cooperativeId, {at: now(), actor, action: 'producer.restore', detail});
        return found(await findMember(sql, taxId));
    });
}
