import type {IRouter} from 'express';
import {z} from 'zod';
import {CUSTOMER_RULES} from '../../../domain/issuance';
import type {Context} from '../context';
import {parse} from '../http/input';
import {accepted, fieldSchema as text} from '../issuance/input';
import {customerRegistry} from '../queries/customers';
import {registryRoutes} from './registry';

const customerBody = z.object({name: text, taxId: text, city: text, address: text, stateRegistration: text});

export function customerRoutes(router: IRouter, context: Context): void {
    registryRoutes(router, context, {
        path: '/customers',
        registry: customerRegistry,
        read: body => accepted(CUSTOMER_RULES, parse(customerBody, body)),
    });
}
