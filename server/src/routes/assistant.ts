import type {IRouter} from 'express';
import {z} from 'zod';
import {MAX_QUESTION_LENGTH} from '../../../domain/assistant';
import {answerQuestion} from '../assistant/answer';
import type {Context} from '../context';
import {parse, textSchema} from '../http/input';
import {signedIn} from '../http/signedIn';
import {createThrottle} from '../http/throttle';
import {todayIn} from '../time';

export const QUESTIONS_PER_HOUR = 1500;

const question = z.object({text: textSchema(MAX_QUESTION_LENGTH).min(1)});

export function assistantRoutes(router: IRouter, context: Context): void {
    const throttle = createThrottle(QUESTIONS_PER_HOUR, 3600);
    router.post(
        '/assistant/ask',
        signedIn(context, async ({producerId, cooperative}, req) => {
            await throttle(producerId);
            const {text} = parse(question, req.body);
            const today = todayIn(cooperative.timeZone, context.now());
            return context.db.snapshot(sql => answerQuestion(sql, producerId, text, today));
        }),
    );
}
