import type {LoginReply, PasswordReply} from '../../../domain/api';
import {newPasswordProblem} from '../../../domain/password';
import type {Context} from '../context';
import {Refusal} from '../errors';
import {toProducer} from '../queries/account';
import {savePasswords} from '../queries/credentials';
import {findDeletionRequest, findMember, type Member} from '../queries/producers';
import {deleteSessionsOf} from '../queries/sessions';
import {clockIn} from '../time';
import {hashPassword, withPassword, type Attempt} from './passwordCheck';
import {noticeRefusal, randomSecret, resumeSession, startSession} from './sessions';

/** A phone that still holds a live token of this producer keeps it, so that daily sign-ins do not pile up sessions. */
export async function signIn(
    context: Context,
    taxId: string,
    attempt: Attempt,
    heldToken: string,
): Promise<LoginReply> {
    const member = await findMember(context.db, taxId);
    if (!member) {
        throw new Refusal('not_registered');
    }
    const {producerId, cooperative} = member;
    const granted = await withPassword(context, producerId, attempt, async (sql, mustChangePassword) => {
        const held = await resumeSession(sql, heldToken, context.now());
        const token =
            held?.producerId === producerId
                ? heldToken
                : await startSession(sql, producerId, mustChangePassword, context.now());
        return {token, producer: toProducer(member, await findDeletionRequest(sql, producerId)), mustChangePassword};
    }).catch((error: unknown) => {
        const neverHadPassword = error instanceof Refusal && error.body.code === 'no_password';
        const expired = error instanceof Refusal && error.body.code === 'temporary_password_expired';
        throw !cooperative.active && (neverHadPassword || expired) ? noticeRefusal(member) : error;
    });
    if (!cooperative.active) {
        throw noticeRefusal(member, granted.token);
    }
    return {...granted, salt: randomSecret(), clock: clockIn(cooperative.timeZone, context.now())};
}

export async function changePassword(
    context: Context,
    member: Member,
    current: Attempt,
    chosen: string,
): Promise<PasswordReply> {
    const {producerId, taxId} = member;
    if (newPasswordProblem(chosen, current.password, taxId)) {
        throw new Refusal('weak_password');
    }
    return withPassword(context, producerId, current, async sql => {
        await savePasswords(sql, [producerId], [await hashPassword(chosen)], null);
        await deleteSessionsOf(sql, [producerId]);
        return {token: await startSession(sql, producerId, false, context.now()), salt: randomSecret()};
    });
}
