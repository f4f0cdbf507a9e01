import type {IRouter} from 'express';
import {z} from 'zod';
import type {ErrorCode} from '../../../domain/api';
import {MAX_PASSWORD_LENGTH} from '../../../domain/password';
import {isValidTaxId, normalizeTaxId} from '../../../domain/taxId';
import {noticeRefusal} from '../accounts/sessions';
import {changePassword, signIn} from '../accounts/signIn';
import type {Context} from '../context';
import {Refusal} from '../errors';
import {sha256} from '../hashing';
import {parse} from '../http/input';
import {reply} from '../http/reply';
import {anySession, bearerOf} from '../http/signedIn';
import {createThrottle} from '../http/throttle';
import {deleteSession} from '../queries/sessions';

/** Answers that tell a stranger something about a number, and that no lockout limits. */
const REVEALING: ErrorCode[] = ['not_registered', 'no_password', 'cooperative_inactive'];
// Loose, because a mobile carrier puts a whole region behind one address.
const REVEALING_PER_TEN_MINUTES = 200;

const password = z.string().max(MAX_PASSWORD_LENGTH);
const attemptId = z.string().min(1).max(100).optional();
const loginBody = z.object({taxId: z.string().max(30), password, attemptId});
const passwordBody = z.object({currentPassword: password, newPassword: password, attemptId});

export function authRoutes(router: IRouter, context: Context): void {
    const throttle = createThrottle(REVEALING_PER_TEN_MINUTES, 600);

    router.post('/auth/login', async (req, res) => {
        const {taxId, ...attempt} = parse(loginBody, req.body);
        if (!isValidTaxId(taxId)) {
            throw new Refusal('invalid_tax_id');
        }
        try {
            reply(res, await signIn(context, normalizeTaxId(taxId), attempt, bearerOf(req)));
        } catch (error) {
            // Past the allowance every failure looks the same, while a right password still gets in.
            if (error instanceof Refusal && !error.body.token) {
                await throttle(req.ip ?? '', REVEALING.includes(error.body.code) ? 1 : 0);
            }
            throw error;
        }
    });

    router.post('/auth/password', async (req, res) => {
        const session = await anySession(context, req);
        if (!session.cooperative.active) {
            throw noticeRefusal(session);
        }
        const body = parse(passwordBody, req.body);
        const current = {password: body.currentPassword, attemptId: body.attemptId};
        reply(res, await changePassword(context, session, current, body.newPassword));
    });

    router.post('/auth/logout', async (req, res) => {
        await deleteSession(context.db, sha256(bearerOf(req)));
        reply(res, {});
    });
}
