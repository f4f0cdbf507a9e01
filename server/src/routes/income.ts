import type {IRouter} from 'express';
import {z} from 'zod';
import type {Context} from '../context';
import {parse} from '../http/input';
import {signedIn} from '../http/signedIn';
import {readIncome} from '../queries/income';
import {todayIn} from '../time';

const params = z.object({
    year: z
        .string()
        .regex(/^(19|20)\d\d$/, 'use quatro dígitos')
        .transform(Number),
});

export function incomeRoutes(router: IRouter, context: Context): void {
    router.get(
        '/income/:year',
        signedIn(context, ({producerId, cooperative}, req) => {
            const {year} = parse(params, req.params);
            const today = todayIn(cooperative.timeZone, context.now());
            return context.db.snapshot(sql => readIncome(sql, producerId, year, today));
        }),
    );
}
