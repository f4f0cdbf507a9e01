import type {Product, ProductFields} from '../../../domain/entities';
import type {Sql} from '../database/database';
import type {Registry} from './registry';

export async function listProducts(sql: Sql, producerId: string): Promise<Product[]> {
    const rows = await sql.prepared<{product: Product}>(
        `select json_strip_nulls(json_build_object(
                    'id', id, 'producerId', producer_id, 'name', name, 'code', code, 'unit', unit,
                    'price', price, 'ncm', ncm)) as product
         from products where producer_id = $1 order by lower(name), id`,
        [producerId],
    );
    return rows.map(row => row.product);
}

export const productRegistry: Registry<ProductFields> = {
    list: listProducts,
    save: (sql, {producerId, id, name, code, unit, price, ncm}) =>
        sql.query(
            `insert into products (producer_id, id, name, code, unit, price, ncm) values ($1, $2, $3, $4, $5, $6, $7)
             on conflict (producer_id, id) do update set name = $3, code = $4, unit = $5, price = $6, ncm = $7`,
            [producerId, id, name, code, unit, price, ncm],
        ),
    remove: (sql, ...key) => sql.query('delete from products where producer_id = $1 and id = $2', key),
    pendingUses: (sql, ...key) =>
        sql.query(
            `select from invoices where producer_id = $1 and status = 'pending'
             and lines @> jsonb_build_array(jsonb_build_object('productId', $2::text))`,
            key,
        ),
};
