import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {DatabaseUnreachable} from '../database/database';
import {Refusal} from '../errors';
import {MAX_JSON_DEPTH} from './jsonBody';
import {reply} from './reply';

type Failure = Error & {status?: number; type?: string; limit?: number};

function refusalFor(error: Failure): Refusal {
    if (error instanceof Refusal) {
        return error;
    }
    if (error.type === 'entity.too.large') {
        return new Refusal('too_large', {message: `O pedido passa do limite de ${error.limit} bytes.`});
    }
    if (error.type === 'entity.verify.failed') {
        return new Refusal('invalid_request', {message: `O JSON passa do limite de ${MAX_JSON_DEPTH} níveis.`});
    }
    if (error.status && error.status < 500) {
        return new Refusal('invalid_request', {message: 'O pedido está malformado: envie JSON em UTF-8.'});
    }
    return new Refusal(error instanceof DatabaseUnreachable ? 'unavailable' : 'internal');
}

export function answerFailures(log: Logger): ErrorRequestHandler {
    return (error: Failure, _req, res, _next) => {
        const {status, body} = refusalFor(error);
        if (status >= 500) {
            log.error({error}, 'request failed');
        }
        if (res.headersSent) {
            res.destroy();
            return;
        }
        if (body.retryAfterSeconds) {
            res.setHeader('Retry-After', body.retryAfterSeconds);
        }
        reply(res, body, status);
    };
}
