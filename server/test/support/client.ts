export const PASSWORD = 'vaca mimosa 7';

/** An HTTP client. Each call gives `{status, headers, body}`; a body that is not JSON comes as a Buffer. */
export function clientFor(url, token?) {
    const send = method => async (path, body?) => {
        const response = await fetch(url + path, {
            method,
            headers: {'Content-Type': 'application/json', ...(token && {Authorization: `Bearer ${token}`})},
            body: body === undefined || typeof body === 'string' ? body : JSON.stringify(body),
        });
        const json = response.headers.get('Content-Type')?.includes('json');
        const content = json ? await response.json() : Buffer.from(await response.arrayBuffer());
        return {status: response.status, headers: response.headers, body: content};
    };
    return {token, get: send('GET'), post: send('POST'), put: send('PUT'), delete: send('DELETE')};
}
