import type {IRouter} from 'express';
import type {Context} from '../context';
import {byMonth} from '../http/byMonth';
import {listDeliveries} from '../queries/deliveries';

export function deliveryRoutes(router: IRouter, context: Context): void {
    router.get('/deliveries', byMonth(context, listDeliveries));
}
