import type {Customer, CustomerFields} from '../../../domain/entities';
import type {Sql} from '../database/database';
import type {Registry} from './registry';

export async function listCustomers(sql: Sql, producerId: string): Promise<Customer[]> {
    const rows = await sql.prepared<{customer: Customer}>(
        `select json_strip_nulls(json_build_object(
                    'id', id, 'producerId', producer_id, 'name', name, 'taxId', tax_id, 'city', city,
                    'address', address, 'stateRegistration', state_registration)) as customer
         from customers where producer_id = $1 order by lower(name), id`,
        [producerId],
    );
    return rows.map(row => row.customer);
}

export const customerRegistry: Registry<CustomerFields> = {
    list: listCustomers,
    save: (sql, {producerId, id, name, taxId, city, address, stateRegistration}) =>
        sql.query(
            `insert into customers (producer_id, id, name, tax_id, city, address, state_registration)
             values ($1, $2, $3, $4, $5, $6, $7) on conflict (producer_id, id)
             do update set name = $3, tax_id = $4, city = $5, address = $6, state_registration = $7`,
            [producerId, id, name, taxId, city, address, stateRegistration],
        ),
    remove: (sql, ...key) => sql.query('delete from customers where producer_id = $1 and id = $2', key),
    pendingUses: (sql, ...key) =>
        sql.query("select from invoices where producer_id = $1 and status = 'pending' and customer ->> 'id' = $2", key),
};
