export const ISSUANCE_SCREENS = {
    'Issuance/Overview': (): typeof import('./Overview') => require('./Overview'),
    'Issuance/Status': (): typeof import('./Status') => require('./Status'),
};
