import {z} from 'zod';
import {formatTaxId} from '../../../../domain/taxId';
import {resetPasswords} from '../../accounts/temporaryPasswords';
import type {Sql} from '../../database/database';
import {Refusal} from '../../errors';
import {taxIdSchema} from '../../http/input';
import {listMembers, listMembersWithoutPassword, type Member} from '../../queries/producers';
import {operation, write, type Operation} from './operation';

/** Each password takes an Argon2 hash, so a call for more would outlast a proxy's patience. */
const MAX_RESETS = 200;

async function namedMembers(sql: Sql, cooperativeId: string, taxIds: string[]): Promise<Member[]> {
    const members = await listMembers(sql, cooperativeId, taxIds);
    const strangers = taxIds.filter(taxId => !members.some(member => member.taxId === taxId));
    if (strangers.length > 0) {
        const message = `Nenhuma senha foi trocada. Sem cadastro nesta cooperativa: ${strangers.map(formatTaxId).join(', ')}.`;
        throw new Refusal('not_found', {message});
    }
    return members;
}

export const passwordOperations: Operation[] = [
    operation({
        method: 'get',
        path: '/me',
        summary: 'The cooperative that this key belongs to',
        answer: z.object({
            id: z.string(),
            name: z.string(),
            contactText: z.string(),
            cnpj: z.string().nullable(),
            timeZone: z.string(),
            active: z.boolean(),
        }),
        handle: async ({cooperative}) => cooperative,
    }),
    operation({
        method: 'post',
        path: '/password-resets',
        summary: 'Give members temporary passwords, ending their sign-ins',
        description: `With allNew, up to ${MAX_RESETS} members who never had a password: repeat until the answer is empty.`,
        body: z
            .object({
                taxIds: z.array(taxIdSchema).min(1).max(MAX_RESETS).optional(),
                allNew: z.literal(true).optional(),
            })
            .refine(({taxIds, allNew}) => !taxIds !== !allNew, 'informe taxIds ou allNew'),
        answer: z.array(
            z.object({taxId: z.string(), name: z.string(), password: z.string(), validUntil: z.iso.date()}),
        ),
        handle: (caller, {body: {taxIds}}) =>
            write(caller, async (sql, audit) => {
                const members = taxIds
                    ? await namedMembers(sql, caller.cooperative.id, taxIds)
                    : await listMembersWithoutPassword(sql, caller.cooperative.id, MAX_RESETS);
                if (members.length > 0) {
                    await audit('password.reset', {producerIds: members.map(member => member.producerId)});
                }
                return resetPasswords(sql, members, caller.now());
            }),
    }),
];
