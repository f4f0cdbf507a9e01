import type {IRouter} from 'express';
import {z} from 'zod';
import {checkDraft, LINE_RULES} from '../../../domain/issuance';
import type {Context} from '../context';
import {Refusal} from '../errors';
import {parse} from '../http/input';
import {sendDraft, settleDraft} from '../issuance/drafts';
import {accepted, clientId, clientIdSchema, DRAFT_PROBLEMS, fieldSchema} from '../issuance/input';
import {asIssuer, inTurn} from '../issuance/issuer';

/** A draft's `total` and `createdAt` are not read: the total and the date are the server's. */
const draftBody = z.object({
    id: clientIdSchema,
    customerId: fieldSchema,
    lines: z.array(z.object({productId: clientIdSchema, qty: z.number(), price: z.number()})),
});

export function invoiceDraftRoutes(router: IRouter, context: Context): void {
    router.post(
        '/invoice-drafts/send',
        asIssuer(context, (sql, member, req) => {
            const {id, customerId, lines} = parse(draftBody, req.body);
            const {content, problem} = checkDraft({
                customerId,
                lines: lines.map((line, index) => accepted(LINE_RULES, line, `lines.${index}.`)),
            });
            if (problem) {
                throw new Refusal('invalid_request', {message: DRAFT_PROBLEMS[problem]});
            }
            return sendDraft(sql, member, {id, ...content}, context.now());
        }),
    );

    // Works without the fiscal module, which may have been turned off since the send.
    router.post(
        '/invoice-drafts/:id/settle',
        inTurn(context, async (sql, {producerId}, req) => ({
            invoice: await settleDraft(sql, producerId, clientId(req.params.id)),
        })),
    );
}
