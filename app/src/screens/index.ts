import {ISSUANCE_SCREENS} from './Issuance';

/** Each screen's module is loaded when it is first shown. */
export const SCREENS = {
    Start: (): typeof import('./Start') => require('./Start'),
    'SignIn/Form': (): typeof import('./SignIn/Form') => require('./SignIn/Form'),
    'SignIn/Password': (): typeof import('./SignIn/Password') => require('./SignIn/Password'),
    'SignIn/Notice': (): typeof import('./SignIn/Notice') => require('./SignIn/Notice'),
    'Home/Overview': (): typeof import('./Home/Overview') => require('./Home/Overview'),
    'Production/Month': (): typeof import('./Production/Month') => require('./Production/Month'),
    'Payment/Month': (): typeof import('./Payment/Month') => require('./Payment/Month'),
    'Invoices/Month': (): typeof import('./Invoices/Month') => require('./Invoices/Month'),
    'Income/Year': (): typeof import('./Income/Year') => require('./Income/Year'),
    'Expenses/Month': (): typeof import('./Expenses/Month') => require('./Expenses/Month'),
    'Assistant/Chat': (): typeof import('./Assistant/Chat') => require('./Assistant/Chat'),
    'Privacy/Summary': (): typeof import('./Privacy/Summary') => require('./Privacy/Summary'),
    ...ISSUANCE_SCREENS,
};
