import {destination, pino, type DestinationStream, type Logger} from 'pino';

const TAX_ID = /\b(\d{3}\.?\d{3}\.?\d{3}|[\dA-Z]{2}\.?[\dA-Z]{3}\.?[\dA-Z]{3}\/?[\dA-Z]{4})-?\d\d\b/gi;

/** A database error carries the offending row in its other fields, and may quote a value in its message. */
function describeError(error: NodeJS.ErrnoException): object {
    return {code: error.code, stack: String(error.stack ?? error).replace(TAX_ID, '[number]')};
}

export function createLog(stream: DestinationStream, level = 'info'): Logger {
    return pino({level, base: undefined, serializers: {error: describeError}}, stream);
}

/** Standard output is kept for a command's result. Lines are written in batches, and flushed at exit. */
export function standardError(): DestinationStream {
    const stream = destination({fd: 2, sync: true, minLength: 4096, periodicFlush: 250});
    process.once('exit', () => stream.flushSync());
    return stream;
}
