import {gzipSync} from 'node:zlib';
import type {Response} from 'express';

const WORTH_COMPRESSING = 400;

/** JSON with as few header bytes as will do, gzipped for clients that take it. Phones have no brotli. */
export function reply(res: Response, value: unknown, status = 200): void {
    let body = Buffer.from(JSON.stringify(value));
    if (body.length > WORTH_COMPRESSING && res.req.acceptsEncodings('gzip')) {
        body = gzipSync(body);
        res.setHeader('Content-Encoding', 'gzip');
    }
    res.writeHead(status, {
        'Content-Type': 'application/json; charset=utf-8',
        'Content-Length': body.length,
        'Cache-Control': 'no-store',
    });
    res.end(body);
}
