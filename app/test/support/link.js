import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';

const page = status => exchange =>
    exchange.reply({status, headers: {'content-type': 'text/html'}, body: Buffer.from('<html>Not the server</html>')});

/** What the link can do to one exchange. Each is given `{forward, reply, cut, response}`. */
export const faults = {
    none: async ({forward, reply}) => reply(await forward()),
    refused: ({cut}) => cut(),
    hung: () => {},
    /** The server does the work, and the phone never hears of it. */
    lostReply: ({forward, cut}) => forward().then(cut),
    async stalledBody({forward, response}) {
        const {status, headers, body} = await forward();
        await new Promise(sent => response.writeHead(status, headers).write(body.subarray(0, body.length / 2), sent));
    },
    cutBody: exchange => faults.stalledBody(exchange).then(exchange.cut),
    captivePortal: page(200),
    /** A proxy's own error page, with this status. */
    page,
    tooManyRequests: seconds => exchange =>
        exchange.reply({status: 429, headers: {'retry-after': seconds}, body: Buffer.from('')}),
};

/** A loopback proxy between the phone and the server, which records each request and misbehaves on demand. */
export async function startLink(serverUrl) {
    let rules = [];
    const link = {
        /** `{method, path, body, token}` of all that left the phone. */
        requests: [],
        down: false,
        count: path => link.requests.filter(request => request.path.startsWith(path)).length,

        /** Spoils the requests whose path starts with `path`: `times` of them, once `after` have passed. */
        fail(fault, {path = '/', times = Infinity, after = 0} = {}) {
            rules.push({fault, path, times, after});
        },

        /** Keeps back the server's reply to the next such request. `held` resolves once there is one. */
        hold(path, {after = 0} = {}) {
            let release;
            const released = new Promise(resolve => (release = resolve));
            const held = new Promise(resolve => {
                const fault = async ({forward, reply}) => {
                    const answer = await forward();
                    resolve();
                    reply(await released.then(() => answer));
                };
                link.fail(fault, {path, times: 1, after});
            });
            return {held, release};
        },

        mend: () => void (rules = []),
        cutAll: () => proxy.closeAllConnections(),
        reset() {
            link.mend();
            link.cutAll();
            Object.assign(link, {requests: [], down: false});
        },
        close() {
            link.cutAll();
            return new Promise(closed => proxy.close(closed));
        },
    };

    async function relay(request, response) {
        const {method, url: path, headers} = request;
        const body = await buffer(request);
        link.requests.push({
            method,
            path,
            body: body.length > 0 ? JSON.parse(body) : undefined,
            token: headers.authorization?.split(' ')[1],
        });
        const rule = rules.find(each => path.startsWith(each.path) && each.after-- <= 0 && each.times-- > 0);
        await (rule?.fault ?? faults.none)({
            response,
            cut: () => void response.destroy(),
            reply: answer => void response.writeHead(answer.status, answer.headers).end(answer.body),
            async forward() {
                const sent = http.request(serverUrl + path, {method, headers, agent: false}).end(body);
                const [answer] = await once(sent, 'response');
                return {status: answer.statusCode, headers: answer.headers, body: await buffer(answer)};
            },
        });
    }

    const proxy = http.createServer((request, response) =>
        link.down ? response.destroy() : relay(request, response).catch(() => response.destroy()),
    );
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    return Object.assign(link, {url: `http://127.0.0.1:${proxy.address().port}`});
}
