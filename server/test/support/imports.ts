import {runCli} from './cli';

/**
 * Loads `{producers, deliveries, statements, discounts, purchases, invoices}` through the API, and gives its report.
 * A statement or invoice may hold `pdf`, and `nfe` lists XML files, both in base64.
 */
export async function load(cooperative, records) {
    const {status, body} = await cooperative.post('/imports', records);
    if (status !== 200) {
        throw new Error(`The import was refused: ${JSON.stringify(body)}`);
    }
    return body;
}

/** Loads examples/cooperative through the real command, and gives its report. */
export async function importExample(cooperative) {
    const {code, stderr, json} = await runCli(['import', 'examples/cooperative', '--json'], cooperative.env);
    if (code !== 0) {
        throw new Error(stderr);
    }
    return json;
}
