import {isMonth} from '../../../domain/calendar';
import type {IsoDate} from '../../../domain/entities';
import {ACCOUNT_KEY, CATALOG_KEY, packMonth} from '../../../domain/sync';
import type {Sql} from '../database/database';
import {readAccount} from '../queries/account';
import {listCustomers} from '../queries/customers';
import {readIncome} from '../queries/income';
import {readMonths} from '../queries/months';
import type {Member} from '../queries/producers';
import {listProducts} from '../queries/products';

async function readSinglePart(sql: Sql, member: Member, key: string, today: IsoDate): Promise<unknown> {
    const {producerId} = member;
    if (key === ACCOUNT_KEY) {
        return readAccount(sql, member);
    }
    if (key === CATALOG_KEY) {
        return {customers: await listCustomers(sql, producerId), products: await listProducts(sql, producerId)};
    }
    return readIncome(sql, producerId, Number(key), today);
}

/** The data of each key. */
export async function readParts(
    sql: Sql,
    member: Member,
    keys: string[],
    today: IsoDate,
): Promise<Map<string, unknown>> {
    const parts = new Map<string, unknown>();
    const months = keys.filter(isMonth).sort();
    if (months[0]) {
        for (const records of await readMonths(sql, member.producerId, months[0], months.at(-1))) {
            parts.set(records.month, packMonth(records));
        }
    }
    for (const key of keys.filter(other => !isMonth(other))) {
        parts.set(key, await readSinglePart(sql, member, key, today));
    }
    return parts;
}
