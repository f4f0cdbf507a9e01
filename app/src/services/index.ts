import AsyncStorage from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import {createApi} from './api';
import {createDevice} from './device';
import {createDictation} from './dictation';
import {createFiles} from './files';
import {createKeystore} from './keystore';
import {createReadAloud} from './readAloud';
import {createStorage} from './storage';
import {TIMING} from './timing';
import type {Services} from './types';

export function createServices(): Services {
    const serverUrl = Config.API_URL?.replace(/\/+$/, '');
    if (!serverUrl) {
        throw new Error('API_URL is not set. Copy .env.dist to .env and build again.');
    }
    return {
        api: createApi(serverUrl),
        storage: createStorage(AsyncStorage),
        keystore: createKeystore(),
        files: createFiles(serverUrl),
        device: createDevice(),
        dictation: createDictation(),
        readAloud: createReadAloud(),
        timing: TIMING,
    };
}
