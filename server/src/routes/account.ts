import type {IRouter} from 'express';
import type {Context} from '../context';
import {signedIn} from '../http/signedIn';
import {readAccount} from '../queries/account';

export function accountRoutes(router: IRouter, context: Context): void {
    router.get(
        '/me',
        signedIn(context, session => readAccount(context.db, session)),
    );
}
