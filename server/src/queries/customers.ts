import type {Customer} from '../../../domain/entities';
import type {Sql} from '../database/database';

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
