import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import {isIPv6, type AddressInfo} from 'node:net';

const SHUTDOWN_GRACE_MS = 25_000;

export interface Address {
    host: string;
    port: number;
    tls?: {cert: Buffer; key: Buffer};
}

export interface Listener {
    url: string;
    /** Stops accepting, and lets requests under way finish. */
    close(): Promise<void>;
}

export function isLoopback(host: string): boolean {
    return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/.test(host);
}

export async function listen(app: http.RequestListener, {host, port, tls}: Address): Promise<Listener> {
    const server = tls ? https.createServer(tls, app) : http.createServer(app);
    // Opening a connection costs a phone seconds, so the pages of one refresh must find it still open.
    server.keepAliveTimeout = 65_000;
    await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'EADDRINUSE' ? new Error(`A porta ${port} está em uso. Escolha outra com --port.`) : error;
    });
    const name = isIPv6(host) ? `[${host}]` : host;
    return {
        url: `${tls ? 'https' : 'http'}://${name}:${(server.address() as AddressInfo).port}`,
        async close() {
            const sweep = setInterval(() => server.closeIdleConnections(), 50);
            const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
            await once(server.close(), 'close');
            clearInterval(sweep);
            clearTimeout(deadline);
        },
    };
}
