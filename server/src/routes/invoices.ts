import type {IRouter} from 'express';
import type {Context} from '../context';
import {found} from '../errors';
import {byMonth} from '../http/byMonth';
import {recordId} from '../http/input';
import {signedIn} from '../http/signedIn';
import {findInvoice, listInvoices} from '../queries/invoices';

export function invoiceRoutes(router: IRouter, context: Context): void {
    router.get('/invoices', byMonth(context, listInvoices));
    router.get(
        '/invoices/:id',
        signedIn(context, async ({producerId}, req) => {
            return found(await findInvoice(context.db, producerId, recordId(req.params.id))).invoice;
        }),
    );
}
