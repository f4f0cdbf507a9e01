import type {IRouter} from 'express';
import {z} from 'zod';
import type {Context} from '../context';
import {parse} from '../http/input';
import {signedIn} from '../http/signedIn';
import {syncPage} from '../sync/page';

const body = z.object({have: z.record(z.string(), z.string()).default({})});

export function syncRoutes(router: IRouter, context: Context): void {
    router.post(
        '/sync',
        signedIn(context, (session, req) => syncPage(context, session, parse(body, req.body).have)),
    );
}
