import type {IRouter} from 'express';
import type {Context} from '../context';
import {byMonth} from '../http/byMonth';
import {listStatements} from '../queries/statements';

export function statementRoutes(router: IRouter, context: Context): void {
    router.get('/statements', byMonth(context, listStatements));
}
