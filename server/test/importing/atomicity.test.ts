import {setTimeout} from 'node:timers/promises';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {daysOf} from '../../../domain/calendar';
import {lockCooperative} from '../../src/queries/cooperatives';
import {spawnCli, startCliServer} from '../support/cli';
import {postgresUrl} from '../support/database';
import {PASSWORD} from '../support/server';
import {cooperativePerTest} from './cooperative';
import {CONCEICAO, csv, FARM, folderWith, JOAO, upload} from './files';

const MEMBERS = [JOAO, CONCEICAO, FARM];
/** Enough for an import to travel as several batches. */
const PICKUPS = daysOf('2026-11').flatMap(date => Array.from({length: 120}, (_, tank) => `${date};M;${tank}`));
const KILLS_OF_EACH = 10;

/** A month in which every record bears the figure `mark`. */
function month(mark, members = MEMBERS) {
    const table = (columns, ...rows) =>
        csv(`cpf_cnpj;${columns}`, ...members.flatMap(taxId => rows.map(row => `${taxId};${row}${mark}`)));
    return {
        'a.csv': table('nome', ''),
        'b.csv': table('data;turno;tanque;litros', ...PICKUPS.map(pickup => `${pickup};`)),
        'c.csv': table('mes;preco_litro;fechado;litros', '11/2026;2;S;'),
        'd.csv': table('numero;emissao;valor', '1;30/11/2026;'),
    };
}

describe.runIf(postgresUrl)('on PostgreSQL', () => {
    const world = cooperativePerTest();
    const whole = mark => [{mark, count: MEMBERS.length * (PICKUPS.length + 3)}];
    const marks = () =>
        world.server.db.query(
            `select mark, count(*) from (select name::numeric as mark from producers union all select liters from deliveries
             union all select liters from statements union all select value from invoices) marks group by mark`,
        );
    const until = condition =>
        vi.waitUntil(async () => (await world.server.db.query(`select from ${condition}`)).length, {
            timeout: 60_000,
            interval: 5,
        });

    /** Starts an import, and calls `meanwhile` when it has come to its first write to `table`. */
    function pausedAt(table, start, meanwhile) {
        return world.server.db.transaction(async sql => {
            await sql.query(`lock ${table} in share mode`);
            const running = start();
            await until(`pg_locks where not granted and relation = '${table}'::regclass
                         and database = (select oid from pg_database where datname = current_database())`);
            await meanwhile(running);
            return {running};
        });
    }

    async function anotherServer() {
        const {url, stop} = await startCliServer(['serve'], {DATABASE_URL: world.server.databaseUrl});
        const kill = () => stop('SIGKILL');
        onTestFinished(kill);
        return {env: {...world.cooperative.env, DAIRY_URL: url}, kill};
    }

    const VICTIMS = {
        async command(files) {
            return () => {
                const {child, done} = spawnCli(['import', folderWith(files)], world.cooperative.env);
                return {kill: () => child.kill('SIGKILL'), confirmed: done.then(({code}) => code === 0)};
            };
        },
        async server(files) {
            const {env, kill} = await anotherServer();
            return () => ({kill, confirmed: upload({env}, files).then(Boolean, () => false)});
        },
    };

    test.each(Object.keys(VICTIMS))(
        'killing the %s in mid-import leaves all or nothing',
        async victim => {
            const tables = ['staged_batches', 'statements', 'invoices', 'deliveries', 'audit_log'];
            let standing = 100;
            await upload(world.cooperative, month(standing));
            // First at each stage of the writing, and then at moments ever further past the commit's start.
            for (let mark = 0; mark < KILLS_OF_EACH; mark++) {
                const start = await VICTIMS[victim](month(mark));
                const {running} = await pausedAt(
                    tables[mark] ?? 'audit_log',
                    start,
                    ({kill}) => tables[mark] && kill(),
                );
                await setTimeout(3 ** (mark - tables.length));
                await running.kill();
                const confirmed = await running.confirmed;
                await world.server.db.transaction(sql => lockCooperative(sql, world.cooperative.id));
                const found = await marks();
                expect(confirmed ? [whole(mark)] : [whole(standing), whole(mark)]).toContainEqual(found);
                standing = found[0].mark;
            }
            await upload(world.cooperative, month(200));
            expect(await marks()).toEqual(whole(200));
        },
        300_000,
    );

    test('two imports at once, on two servers, leave what one after the other would', async () => {
        const elsewhere = await anotherServer();
        let second;
        const {running: first} = await pausedAt(
            'deliveries',
            () => upload(world.cooperative, month(1)),
            async () => {
                second = upload(elsewhere, month(2, MEMBERS.toReversed()));
                await until(
                    "pg_stat_activity where datname = current_database() and wait_event_type = 'Lock' offset 1",
                );
            },
        );
        const [{count}] = whole(2);
        expect((await first).counts.total).toMatchObject({added: count, changed: 0});
        expect((await second).counts.total).toMatchObject({added: 0, changed: count});
        expect(await marks()).toEqual(whole(2));
    });

    test('of two cooperatives that register a number at once, one is refused', async () => {
        const rivals = [world.cooperative, await world.server.addCooperative()];
        const producers = [{taxId: JOAO, name: 'João'}];
        const answers = await Promise.all(rivals.map(rival => rival.post('/imports', {producers})));
        expect(answers.map(answer => answer.status).sort()).toEqual([200, 422]);
    });

    test('producers sign in and read the old figures until the import commits, however many wait behind it', async () => {
        await upload(world.cooperative, month(1));
        const producer = await world.server.signUp(world.cooperative, JOAO);
        const litersIn = async route => (await producer.get(`/${route}?month=2026-11`)).body[0].liters;
        let queued;
        const {running} = await pausedAt(
            'audit_log',
            () => upload(world.cooperative, month(2)),
            async () => {
                queued = Array.from({length: 15}, () => world.cooperative.post('/imports', {}));
                await until(
                    `staged_batches where cooperative_id = '${world.cooperative.id}' and other_records + delivery_count = 0 offset 14`,
                );
                const login = await world.server.anonymous.post('/auth/login', {taxId: JOAO, password: PASSWORD});
                expect([login.status, (await producer.post('/sync', {have: {}})).status]).toEqual([200, 200]);
                expect([await litersIn('deliveries'), await litersIn('statements')]).toEqual([1, 1]);
            },
        );
        await Promise.all([running, ...queued]);
        expect([await litersIn('deliveries'), await litersIn('statements')]).toEqual([2, 2]);
    });
});
