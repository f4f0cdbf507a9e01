import {hash} from 'node:crypto';

export function sha256(content: string | Buffer): Buffer {
    return hash('sha256', content, 'buffer');
}

/** Eight characters that change when the value does. Short, because a phone sends some thirty in every refresh. */
export function contentHash(value: unknown): string {
    return hash('sha256', JSON.stringify(value), 'base64url').slice(0, 8);
}
