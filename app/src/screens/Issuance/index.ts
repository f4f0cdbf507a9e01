export const ISSUANCE_SCREENS = {
    'Issuance/Overview': (): typeof import('./Overview') => require('./Overview'),
    'Issuance/Draft': (): typeof import('./Draft') => require('./Draft'),
    'Issuance/Status': (): typeof import('./Status') => require('./Status'),
    'Issuance/Registrations/List': (): typeof import('./Registrations/List') => require('./Registrations/List'),
    'Issuance/Registrations/Form': (): typeof import('./Registrations/Form') => require('./Registrations/Form'),
};
