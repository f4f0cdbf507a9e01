import type {IRouter} from 'express';
import type {Context} from '../context';
import {byMonth} from '../http/byMonth';
import {listPurchases} from '../queries/purchases';

export function purchaseRoutes(router: IRouter, context: Context): void {
    router.get('/purchases', byMonth(context, listPurchases));
}
