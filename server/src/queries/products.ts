import type {Product} from '../../../domain/entities';
import type {Sql} from '../database/database';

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
