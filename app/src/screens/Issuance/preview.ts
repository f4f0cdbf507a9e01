import type {Catalog} from '../../../../domain/api';
import type {Customer, InvoiceLine, ProductFields} from '../../../../domain/entities';
import {checkDraft, invoiceLineOf, type DraftProblem} from '../../../../domain/issuance';
import type {Draft} from '../../factories/unsent';
import {registrationText} from '../../locales/registrations';

interface Preview {
    customer?: Customer;
    lines: InvoiceLine[];
    value: number;
    problem?: DraftProblem | 'goneProduct';
}

export const GONE_PRODUCT: Omit<ProductFields, 'price'> = {name: registrationText.products.gone, code: '', unit: ''};

export function productIn(catalog: Catalog | undefined, id: string): typeof GONE_PRODUCT {
    return catalog?.products.find(product => product.id === id) ?? GONE_PRODUCT;
}

/** The invoice that a draft would make with today's customers and products. */
export function previewOf(draft: Draft, catalog: Catalog | undefined): Preview {
    const customer = catalog?.customers.find(({id}) => id === draft.customerId);
    const {content, problem} = checkDraft({customerId: customer?.id, lines: draft.lines});
    const anyGone = draft.lines.some(line => productIn(catalog, line.productId) === GONE_PRODUCT);
    return {
        customer,
        lines: content.lines.map(line => invoiceLineOf(line, productIn(catalog, line.productId))),
        value: content.total,
        problem: anyGone ? 'goneProduct' : problem,
    };
}
