import {gzipSync} from 'node:zlib';
import type {ErrorBody} from '../../../domain/api';
import {isLoopback} from '../http/listen';
import {actorName, requiredSetting} from './options';

/** Calls a route below `/coop`. */
export type CoopClient = <Answer>(method: string, path: string, body?: unknown) => Promise<Answer>;

export class ServerRefusal extends Error {
    constructor(readonly body: ErrorBody & Record<string, unknown>) {
        super(body.message);
    }
}

export function createCoopClient(address: string, key: string, actor: string): CoopClient {
    const url = URL.canParse(address) ? new URL(address) : undefined;
    if (!url || !(url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url.hostname)))) {
        throw new Error(`O endereço do servidor precisa começar com https:// (recebido: ${address}).`);
    }
    return async <Answer>(method: string, path: string, body?: unknown) => {
        const response = await fetch(`${address.replace(/\/+$/, '')}/coop${path}`, {
            method,
            redirect: 'error',
            headers: {
                Authorization: `Bearer ${key}`,
                'X-Actor': encodeURIComponent(actor),
                ...(body !== undefined && {'Content-Type': 'application/json', 'Content-Encoding': 'gzip'}),
            },
            body: body === undefined ? undefined : gzipSync(JSON.stringify(body), {level: 1}),
        }).catch((error: Error & {cause?: NodeJS.ErrnoException}) => {
            throw new Error(
                `Sem resposta de ${address}: ${error.cause?.code ?? error.cause?.message ?? error.message}`,
            );
        });
        const answer = await response.json().catch(() => {
            throw new Error(`A resposta de ${address} (HTTP ${response.status}) não é do servidor. Confira DAIRY_URL.`);
        });
        if (!response.ok) {
            throw new ServerRefusal(answer as ServerRefusal['body']);
        }
        return answer as Answer;
    };
}

export function coopClientFromSettings(): CoopClient {
    return createCoopClient(
        requiredSetting('DAIRY_URL', 'o endereço do servidor'),
        requiredSetting('DAIRY_KEY', 'a chave da cooperativa'),
        actorName(),
    );
}
