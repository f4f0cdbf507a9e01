import express, {type Express, type RequestHandler} from 'express';
import {noSniff, strictTransportSecurity} from 'helmet';
import type {Context} from './context';
import {Refusal} from './errors';
import {answerFailures} from './http/failures';
import {jsonBody} from './http/jsonBody';
import {requestLog} from './http/requestLog';
import {accountRoutes} from './routes/account';
import {assistantRoutes} from './routes/assistant';
import {authRoutes} from './routes/auth';
import {coopRoutes} from './routes/coop';
import {customerRoutes} from './routes/customers';
import {deliveryRoutes} from './routes/deliveries';
import {fileRoutes} from './routes/files';
import {healthRoutes} from './routes/health';
import {incomeRoutes} from './routes/income';
import {invoiceDraftRoutes} from './routes/invoiceDrafts';
import {invoiceRoutes} from './routes/invoices';
import {privacyRoutes} from './routes/privacy';
import {productRoutes} from './routes/products';
import {purchaseRoutes} from './routes/purchases';
import {statementRoutes} from './routes/statements';
import {syncRoutes} from './routes/sync';

const MAX_PHONE_REQUEST = '32kb';

export interface AppOptions {
    /** One proxy in front ends TLS and sets X-Forwarded-For and X-Forwarded-Proto. */
    behindTlsProxy?: boolean;
    /** Serves whatever is not an API route: the demo's app in the browser. */
    pages?: RequestHandler;
}

export function createApp(context: Context, {behindTlsProxy = false, pages}: AppOptions = {}): Express {
    const app = express();
    app.disable('x-powered-by');
    app.set('trust proxy', behindTlsProxy ? 1 : false);
    app.use(requestLog(context.log), noSniff(), strictTransportSecurity({includeSubDomains: false}));
    healthRoutes(app, context);
    if (behindTlsProxy) {
        app.use((req, _res, next) => next(req.secure ? undefined : new Refusal('https_required')));
    }
    app.use('/coop', coopRoutes(context));
    app.use(jsonBody(MAX_PHONE_REQUEST));

    syncRoutes(app, context);
    deliveryRoutes(app, context);
    statementRoutes(app, context);
    invoiceRoutes(app, context);
    purchaseRoutes(app, context);
    incomeRoutes(app, context);
    accountRoutes(app, context);
    authRoutes(app, context);
    fileRoutes(app, context);
    customerRoutes(app, context);
    productRoutes(app, context);
    invoiceDraftRoutes(app, context);
    privacyRoutes(app, context);
    assistantRoutes(app, context);

    if (pages) {
        app.use(pages);
    }
    app.use((_req, _res, next) => next(new Refusal('not_found')));
    app.use(answerFailures(context.log));
    return app;
}
