import {Router, type Request, type RequestHandler} from 'express';
import type {Context} from '../../context';
import {Refusal} from '../../errors';
import {sha256} from '../../hashing';
import {parse} from '../../http/input';
import {jsonBody} from '../../http/jsonBody';
import {reply} from '../../http/reply';
import {bearerOf} from '../../http/signedIn';
import {createThrottle} from '../../http/throttle';
import {findCooperativeByKey} from '../../queries/cooperatives';
import {auditOperations} from './audit';
import {deletionOperations} from './deletions';
import {fiscalOperations} from './fiscal';
import {importOperations} from './imports';
import type {Caller, Operation} from './operation';
import {passwordOperations} from './passwords';

const REQUESTS_PER_MINUTE = 3000;
const DEFAULT_BODY_LIMIT = 1_000_000;

export const OPERATIONS: Operation[] = [
    ...importOperations,
    ...passwordOperations,
    ...fiscalOperations,
    ...deletionOperations,
    ...auditOperations,
];

/** The key proves the cooperative. Who used it is the caller's own word, kept beside its address. */
function actorOf(req: Request): string {
    const name = new URLSearchParams(`name=${req.get('X-Actor') ?? 'api'}`).get('name')!;
    return `${name.replace(/\p{C}/gu, '').slice(0, 80)} (${req.ip})`;
}

export function coopRoutes(context: Context): Router {
    const router = Router();
    const throttle = createThrottle(REQUESTS_PER_MINUTE, 60);

    // Before the body is read, so that only a cooperative can make the server hold a large one.
    const identify: RequestHandler = async (req, res, next) => {
        const cooperative = await findCooperativeByKey(context.db, sha256(bearerOf(req)));
        await throttle(cooperative?.id ?? req.ip ?? '');
        if (!cooperative) {
            throw new Refusal('invalid_key');
        }
        res.locals.caller = {...context, cooperative, actor: actorOf(req)} satisfies Caller;
        next();
    };

    router.get('/openapi.json', async (_req, res) => {
        const {describeOperations} = await import('./openApi');
        reply(res, describeOperations(OPERATIONS));
    });
    for (const {method, path, params, query, body, bodyLimit = DEFAULT_BODY_LIMIT, handle} of OPERATIONS) {
        router[method](path.replace(/\{(\w+)\}/g, ':$1'), identify, jsonBody(bodyLimit), async (req, res) => {
            const input = {
                params: params && parse(params, req.params),
                query: query && parse(query, req.query),
                body: body && parse(body, req.body),
            };
            reply(res, await handle(res.locals.caller, input));
        });
    }
    return router;
}
