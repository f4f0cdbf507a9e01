/** Stands in for react-native-keychain, whose calls sometimes fail or hang. */

export const keystore = {
    reset() {
        /** `fault` is null, 'fails' or 'hangs'. */
        Object.assign(this, {items: new Map(), fault: null});
    },
};
keystore.reset();

export const ACCESSIBLE = {WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly'};
export const STORAGE_TYPE = {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'};

async function unlessFaulty(work) {
    if (keystore.fault === 'fails') {
        throw new Error('E_CRYPTO_FAILED');
    }
    return keystore.fault === 'hangs' ? new Promise(() => {}) : work();
}

export const getGenericPassword = ({service}) => unlessFaulty(() => keystore.items.get(service) ?? false);
export const resetGenericPassword = ({service}) => unlessFaulty(() => keystore.items.delete(service));
export const setGenericPassword = (username, password, options) =>
    unlessFaulty(() => keystore.items.set(options.service, {username, password, ...options}));
