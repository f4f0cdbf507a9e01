import express, {type RequestHandler} from 'express';

export const MAX_JSON_DEPTH = 8;

const [QUOTE, BACKSLASH, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\[]{}');

function refuseDeepNesting(bytes: Buffer): void {
    let depth = 0;
    let quoted = false;
    for (let index = 0; index < bytes.length; index++) {
        const byte = bytes[index];
        if (byte === QUOTE) {
            quoted = !quoted;
        } else if (quoted) {
            index += byte === BACKSLASH ? 1 : 0;
        } else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) {
            depth--;
        } else if ((byte === OPEN_ARRAY || byte === OPEN_OBJECT) && ++depth > MAX_JSON_DEPTH) {
            throw new Error('too deep');
        }
    }
}

export function jsonBody(limit: string | number): RequestHandler {
    return express.json({limit, verify: (_req, _res, bytes) => refuseDeepNesting(bytes)});
}
