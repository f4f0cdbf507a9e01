import type {Logger} from 'pino';
import type {Database} from './database/database';

/** What the server is built from. */
export interface Context {
    db: Database;
    now: () => Date;
    log: Logger;
}
