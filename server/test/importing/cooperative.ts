import {afterAll, beforeAll, beforeEach} from 'vitest';
import {startTestServer} from '../support/server';

const FILE = column => `(select encode(content, 'escape') from files f where f.id = ${column})`;
const COLUMNS = {
    deliveries: 'date, shift, tank, time, liters, temp_c as "tempC"',
    statements: `month, liters, gross, closed, payment_date as "paymentDate", ${FILE('file_id')} as pdf`,
    statement_lines: 'month, lines',
    purchases: 'number, date, items',
    invoices: `number, series, month, value, status, kind, ${FILE('file_id')} as pdf, xml_file_id is not null as "hasXml"`,
};

/** Everything that imports have stored, by table. */
export function storedIn(db) {
    return db.snapshot(async sql => {
        const tables = {
            producers: await sql.query(
                'select tax_id as "taxId", name, fiscal_module as "fiscalModule" from producers order by 1',
            ),
        };
        for (const [table, columns] of Object.entries(COLUMNS)) {
            tables[table] = await sql.query(
                `select * from (select tax_id as "taxId", ${columns} from ${table} join producers p on p.id = producer_id) r order by r`,
            );
        }
        return tables;
    });
}

/** One server for the file, and for each test a new cooperative on a database with no producer. */
export function cooperativePerTest() {
    const world = {server: undefined, cooperative: undefined, stored: () => storedIn(world.server.db)};
    beforeAll(async () => void (world.server = await startTestServer()));
    afterAll(() => world.server.close());
    beforeEach(async () => {
        await world.server.db.query('delete from producers');
        world.cooperative = await world.server.addCooperative();
    });
    return world;
}
