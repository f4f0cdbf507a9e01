// The real server, in a process of its own, since Jest cannot load it. It takes calls from ./server.js.
import {startTestServer} from '../../../server/test/support/server';
import {dumpTables, restoreTables} from '../../../server/test/support/tables';

const server = await startTestServer();
const calls = {
    ...server,
    addresses: () => ({url: server.url, databaseUrl: server.databaseUrl}),
    query: (...args) => server.db.query(...args),
    dump: () => dumpTables(server.db),
    restore: dump => restoreTables(server.db, dump),
    async run(module, name, ...args) {
        return (await import(`../../../${module}`))[name](...args);
    },
};

process.on('message', ({id, name, args}) => {
    (async () => calls[name](...args))().then(
        result => process.send({id, result}),
        error => process.send({id, error: error.stack}),
    );
});
process.once('disconnect', () => server.close().finally(() => process.exit()));
