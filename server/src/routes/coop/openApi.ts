import {z} from 'zod';
import {createDocument, type ZodOpenApiContentObject, type ZodOpenApiPathsObject} from 'zod-openapi';
import {ERROR_CODES} from '../../../../domain/api';
import {version} from '../../../../package.json';
import type {Operation} from './operation';

const refusal = z.looseObject({code: z.enum(ERROR_CODES), message: z.string()}).meta({id: 'Error'});
const header = z.object({
    'X-Actor': z.string().optional().describe('Who is acting, percent-encoded, for the audit log.'),
});

function json(schema: z.ZodType): ZodOpenApiContentObject {
    return {'application/json': {schema}};
}

export function describeOperations(operations: Operation[]): object {
    const paths: ZodOpenApiPathsObject = {};
    for (const {method, path, summary, description, params, query, body, answer} of operations) {
        (paths[`/coop${path}`] ??= {})[method] = {
            summary,
            description,
            requestParams: {
                header,
                ...(params && {path: params as z.ZodObject}),
                ...(query && {query: query as z.ZodObject}),
            },
            requestBody: body && {required: true, content: json(body)},
            responses: {
                200: {description: 'Done', content: json(answer)},
                default: {description: 'Refused', content: json(refusal)},
            },
        };
    }
    return createDocument({
        openapi: '3.1.0',
        info: {title: 'Dairy Producer Account: cooperative API', version},
        security: [{cooperativeKey: []}],
        components: {securitySchemes: {cooperativeKey: {type: 'http', scheme: 'bearer'}}},
        paths,
    });
}
