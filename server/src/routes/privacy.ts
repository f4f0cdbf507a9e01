import type {IRouter} from 'express';
import {requestDeletion} from '../accounts/deletion';
import type {Context} from '../context';
import {reply} from '../http/reply';
import {anySession} from '../http/signedIn';

export function privacyRoutes(router: IRouter, context: Context): void {
    // Any sign-in will do: the right to deletion does not depend on the cooperative still using the app.
    router.post('/privacy/deletion', async (req, res) => {
        reply(res, await requestDeletion(context, await anySession(context, req)));
    });
}
