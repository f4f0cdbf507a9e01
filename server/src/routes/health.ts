import type {IRouter} from 'express';
import type {Context} from '../context';
import {reply} from '../http/reply';
import {ping} from '../queries/health';

export function healthRoutes(router: IRouter, {db}: Context): void {
    router.get('/health', async (_req, res) => {
        await ping(db);
        reply(res, {status: 'ok'});
    });
}
