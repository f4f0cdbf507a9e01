/** Random mixes of faults against the real sagas and server. SCHEDULES sets how many, and SEED the first one's seed. */
import fc from 'fast-check';
import {DAY_MS, isMonth} from '../../domain/calendar';
import {syncKeys} from '../../domain/sync';
import {createServices} from '../src/services';
import {TIMING} from '../src/services/timing';
import {createAppStore} from '../src/store';
import {refreshRequested, syncRequested} from '../src/store/records/slice';
import {signInSubmitted} from '../src/store/session/slice';
import {farmSince} from './support/farm';
import {faults} from './support/link';
import {link, member, pass, PASSWORD, phone, server} from './support/world';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const SEEDS = Array.from({length: Number(process.env.SCHEDULES ?? 36)}, (_, index) => FIRST_SEED + index);

const NETWORK_FAULTS = {
    ...faults,
    page: faults.page(502),
    unauthorisedPage: faults.page(401),
    tooManyRequests: faults.tooManyRequests(0.05),
};

const anyMonth = fc.constantFrom('2026-12', '2026-12', '2026-11', '2025-10', '2025-02');
const anyPath = fc.constantFrom('/', '/sync', '/sync', '/deliveries', '/statements', '/auth');
const step = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const anyStep = fc.oneof(
    {weight: 3, arbitrary: step('spoil', fc.constantFrom(...Object.keys(NETWORK_FAULTS)), anyPath, fc.nat(2))},
    {weight: 3, arbitrary: step('correct', anyMonth, fc.integer({min: 200, max: 9999}))},
    {weight: 3, arbitrary: step('comeBack')},
    {weight: 2, arbitrary: step('pull', anyMonth)},
    step('remove', anyMonth),
    step('delay', anyPath, fc.nat(150)),
    step('flap', fc.boolean()),
    step('kill'),
    step('dump'),
    step('restore'),
    step('wrongClock', fc.constantFrom(1, -1, 365, -365)),
    step('midnight'),
    step('corrupt', fc.nat()),
    step('fill', fc.boolean()),
);
const anySchedule = fc.array(fc.tuple(anyStep, fc.nat(50)), {minLength: 12, maxLength: 24});

const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));

async function until(condition) {
    for (const deadline = performance.now() + 20_000; !condition() && performance.now() < deadline;) {
        await sleep(3);
    }
}

/** A line for each month's pickups, and one for its statement, straight from the tables. */
async function figuresOnServer() {
    const rows = await server.query(
        `select to_char(date, 'YYYY-MM') || ' liters ' || string_agg(liters::int::text, ',' order by date, shift desc) as line
         from deliveries group by to_char(date, 'YYYY-MM')
         union all select month || ' gross ' || gross::int from statements`,
    );
    return rows.map(row => row.line).sort();
}

function figuresOnPhone({records}) {
    const months = Object.entries(records.parts).filter(([key]) => isMonth(key));
    return months
        .flatMap(([month, {data}]) => [
            `${month} liters ${data.pickups.liters}`,
            `${month} gross ${data.statement?.gross}`,
        ])
        .filter(line => !/^(2025-01|2027-\d\d) (liters |gross undefined)$/.test(line))
        .sort();
}

let farm, store;
afterEach(() => store.stop());

test.each(SEEDS)('schedule %i', async seed => {
    farm ??= {...(await member(farmSince('2025-02'))), dump: await server.dump()};
    let {dump} = farm;
    await server.restore(dump);
    await pass(-DAY_MS);

    const everHeld = new Set(await figuresOnServer());
    const everShown = new Set();
    const savedMonths = () => [...phone.disk.rows.keys()].filter(key => key.includes('/cache/'));

    async function unlock() {
        await until(() => store.getState().session.restored);
        store.dispatch(signInSubmitted({taxId: farm.taxId, password: PASSWORD}));
    }

    async function launch() {
        store?.stop();
        store = createAppStore({...createServices(), timing: {...TIMING, firstRetry: 10, longestRetry: 60}});
        let seen;
        store.subscribe(() => {
            const state = store.getState();
            if (state.records.parts !== seen) {
                seen = state.records.parts;
                figuresOnPhone(state).forEach(line => everShown.add(line));
            }
        });
        await unlock();
    }

    async function change(statement, values) {
        await server.query(statement, values);
        (await figuresOnServer()).forEach(line => everHeld.add(line));
    }

    const steps = {
        spoil: (fault, path, after) => link.fail(NETWORK_FAULTS[fault], {path, after, times: 2}),
        delay(path, ms) {
            const reply = link.hold(path);
            void reply.held.then(() => sleep(ms)).then(reply.release);
        },
        flap: on => phone.setAirplaneMode(on),
        comeBack: () => [phone.background(), phone.foreground()],
        pull: month => store.getState().session.unlocked && store.dispatch(refreshRequested(month)),
        correct: (month, value) =>
            change(
                `with corrected as (update statements set gross = $2 where month = $1)
                 update deliveries set liters = $2 where date = ($1 || '-09')::date`,
                [month, value],
            ),
        remove: month =>
            change(
                "delete from deliveries where date = (select max(date) from deliveries where date::text like $1 || '%')",
                [month],
            ),
        dump: async () => (dump = await server.dump()),
        restore: () => server.restore(dump),
        kill: launch,
        wrongClock: days => phone.moveClock(days * DAY_MS),
        midnight: () => pass(DAY_MS),
        corrupt: index =>
            phone.disk.rows.set([...phone.disk.rows.keys(), 'x'][index % (phone.disk.rows.size + 1)], '{'),
        fill: full => (phone.disk.capacity = full ? phone.disk.used() : Infinity),
    };

    const [schedule] = fc.sample(anySchedule, {seed, numRuns: 1});
    steps.fill(false);
    await launch();
    for (const [[name, ...args], pause] of schedule) {
        const [before, hadRoom] = [savedMonths(), phone.disk.capacity === Infinity];
        await steps[name](...args);
        await sleep(pause);
        if (hadRoom && phone.disk.capacity === Infinity) {
            expect(savedMonths()).toEqual(expect.arrayContaining(before));
        }
    }

    link.reset();
    steps.fill(false);
    steps.flap(false);
    // A round trip, by which time fetch has dropped the connections that were just cut.
    await server.anonymous.get('/health');
    await until(() => !store.getState().session.busy);
    await unlock();
    await until(() => store.getState().session.unlocked);
    const {lastTicket} = store.getState().records;
    store.dispatch(syncRequested());
    await until(() => {
        const {records, link: connection} = store.getState();
        return syncKeys(connection.today).every(key => records.tickets[key] > lastTicket);
    });
    const truth = await figuresOnServer();
    expect(figuresOnPhone(store.getState())).toEqual(truth);

    steps.flap(true);
    await launch();
    await until(() => store.getState().session.unlocked);
    expect(store.getState().session.unlocked).toBe(true);
    expect(figuresOnPhone(store.getState())).toEqual(truth);
    expect([...everShown].filter(line => !everHeld.has(line))).toEqual([]);
});
