import * as Keychain from 'react-native-keychain';
import {createQueue} from '../utils/queue';
import type {Keystore} from './types';

const ITEM = {service: 'password-verifier'};

export function createKeystore(): Keystore {
    const inTurn = createQueue();
    const attempt = <T>(work: () => Promise<T>): Promise<T | false> => inTurn(work).catch(() => false);
    return {
        async read() {
            const item = await attempt(() => Keychain.getGenericPassword(ITEM));
            return item ? item.password : null;
        },
        async write(secret) {
            await attempt(() =>
                Keychain.setGenericPassword('verifier', secret, {
                    ...ITEM,
                    accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
                    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
                }),
            );
        },
        async clear() {
            await attempt(() => Keychain.resetGenericPassword(ITEM));
        },
    };
}
