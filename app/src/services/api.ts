import {ERROR_CODES, type ErrorBody, type ErrorCode} from '../../../domain/api';

export interface ApiRequest<T> {
    method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
    path: string;
    body?: unknown;
    /** A 200 of any other shape came from something that is not our server. */
    expect: (json: unknown) => json is T;
}

export type Failure =
    /** The phone has no connection. */
    | {kind: 'offline'}
    /** No whole answer from our server: a timeout, a cut, a captive portal or a proxy's own error page. */
    | {kind: 'unreachable'}
    | {kind: 'serverTrouble'; retryAfterSeconds?: number}
    /** Our server's own word, which trying again will not change. */
    | {kind: 'refused'; body: ErrorBody};

export type Result<T> = {kind: 'ok'; data: T} | Failure;

export interface Api {
    /** Never rejects, never retries, and has no deadline but the signal. */
    send<T>(request: ApiRequest<T>, token: string | null, signal: AbortSignal): Promise<Result<T>>;
}

export function refusalCode(result: Result<unknown>): ErrorCode | undefined {
    return result.kind === 'refused' ? result.body.code : undefined;
}

export function isServerTrouble(status: number): boolean {
    return status >= 500 || status === 429;
}

function isErrorBody(json: unknown): json is ErrorBody {
    const body = json as Partial<ErrorBody> | null | undefined;
    return ERROR_CODES.some(code => code === body?.code) && typeof body?.message === 'string';
}

async function interpret<T>(response: Response, expect: ApiRequest<T>['expect']): Promise<Result<T>> {
    const json: unknown = await response.json().catch(() => undefined);
    if (response.ok && expect(json)) {
        return {kind: 'ok', data: json};
    }
    if (isServerTrouble(response.status)) {
        return {kind: 'serverTrouble', retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined};
    }
    return !response.ok && isErrorBody(json) ? {kind: 'refused', body: json} : {kind: 'unreachable'};
}

export function createApi(serverUrl: string): Api {
    return {
        send: ({method = 'GET', path, body, expect}, token, signal) =>
            fetch(serverUrl + path, {
                method,
                signal,
                body: JSON.stringify(body),
                headers: {
                    // The system's HTTP cache would keep replies past a wipe.
                    'Cache-Control': 'no-store',
                    ...(body !== undefined && {'Content-Type': 'application/json'}),
                    ...(token && {Authorization: `Bearer ${token}`}),
                },
            }).then(
                response => interpret(response, expect),
                () => ({kind: 'unreachable'}),
            ),
    };
}
