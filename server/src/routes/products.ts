import type {IRouter} from 'express';
import {z} from 'zod';
import {PRODUCT_RULES} from '../../../domain/issuance';
import type {Context} from '../context';
import {parse} from '../http/input';
import {accepted, fieldSchema as text} from '../issuance/input';
import {productRegistry} from '../queries/products';
import {registryRoutes} from './registry';

const productBody = z.object({name: text, code: text, unit: text, price: z.number(), ncm: text});

export function productRoutes(router: IRouter, context: Context): void {
    registryRoutes(router, context, {
        path: '/products',
        registry: productRegistry,
        read: body => accepted(PRODUCT_RULES, parse(productBody, body)),
    });
}
