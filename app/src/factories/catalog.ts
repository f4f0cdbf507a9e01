import type {Catalog} from '../../../domain/api';
import type {Customer, Product} from '../../../domain/entities';
import {isNumber, isText, listOf, optional, shape} from './shapes';

export const customerFields = {
    id: isText,
    name: isText,
    taxId: isText,
    city: isText,
    address: optional(isText),
    stateRegistration: optional(isText),
};

export const productFields = {name: isText, code: isText, unit: isText, price: isNumber, ncm: optional(isText)};

export const isCustomer = shape<Customer>({...customerFields, producerId: isText});
export const isProduct = shape<Product>({...productFields, id: isText, producerId: isText});
export const isCatalog = shape<Catalog>({customers: listOf(isCustomer), products: listOf(isProduct)});
