import type {Account} from '../../../domain/api';
import type {DeletionRequest, Producer} from '../../../domain/entities';
import {taxIdTypeOf} from '../../../domain/taxId';
import type {Sql} from '../database/database';
import {findDeletionRequest, findFirstMonth, type Member} from './producers';
import {findClosedPrices} from './statements';

export function toProducer(member: Member, deletionRequest: DeletionRequest | null): Producer {
    return {
        id: member.producerId,
        taxId: member.taxId,
        taxIdType: taxIdTypeOf(member.taxId),
        name: member.name,
        cooperativeId: member.cooperative.id,
        fiscalModule: member.fiscalModule,
        deletionStatus: deletionRequest?.status ?? 'none',
    };
}

export async function readAccount(sql: Sql, member: Member): Promise<Account> {
    const {id, name, contactText} = member.cooperative;
    const deletionRequest = await findDeletionRequest(sql, member.producerId);
    return {
        ...toProducer(member, deletionRequest),
        cooperative: {id, name, contactText},
        firstMonth: await findFirstMonth(sql, member.producerId),
        closedPrices: await findClosedPrices(sql, member.producerId),
        deletionRequest,
    };
}
