import type {Api} from './api';
import type {Dictation, ReadAloud} from './speechTypes';
import type {Storage} from './storage';
import type {Timing} from './timing';

/** The system keystore, holding one secret. A failure reads as nothing stored. */
export interface Keystore {
    read(): Promise<string | null>;
    write(secret: string): Promise<void>;
    clear(): Promise<void>;
}

export interface DocumentRef {
    /** The server's `/files/{id}`. */
    path: string;
    /** The name under which it is shared, ending in `.pdf` or `.xml`. */
    name: string;
}

export interface Transfer {
    token: string;
    signal: AbortSignal;
    onProgress(fraction: number): void;
}

/** `broken` is anything short of the whole document; a number is the HTTP status of a refusal. */
export type DownloadOutcome = 'saved' | 'broken' | 'noSpace' | number;

export interface Files {
    download(document: DocumentRef, transfer: Transfer): Promise<DownloadOutcome>;
    has(document: DocumentRef): Promise<boolean>;
    /** False when the sheet could not be opened. */
    share(document: DocumentRef): Promise<boolean>;
    clear(): Promise<void>;
}

type Subscribe = (listener: (value: boolean) => void) => () => void;

export interface Device {
    /** The phone's own clock, which may be wrong. */
    now(): number;
    watchConnection: Subscribe;
    watchForeground: Subscribe;
}

/** Everything outside the store. */
export interface Services {
    api: Api;
    storage: Storage;
    keystore: Keystore;
    files: Files;
    device: Device;
    dictation: Dictation;
    readAloud: ReadAloud;
    timing: Timing;
}
