import type {z} from 'zod';
import {
    deliverySchema,
    discountSchema,
    invoiceSchema,
    itemSchema,
    producerSchema,
    purchaseSchema,
    statementSchema,
    type Table,
} from '../records';
import {readDate, readMonth, readTime} from './dates';
import {Illegible} from './findings';
import {readCode} from './numbers';
import {plain} from './sheets';

export interface Column {
    name: string;
    field: string;
    /** Named forms need more than the cell to be read. Free text is taken as it is. */
    form: 'taxId' | 'number' | 'pdf' | 'text' | ((text: string) => unknown);
    optional?: boolean;
}

export interface TableForm {
    /** For staff. */
    title: string;
    columns: Column[];
    /** The API's rule for each field. */
    rules: Record<string, z.ZodType>;
}

/** Each value with its spellings, the usual one first. */
function oneOf(...choices: [value: unknown, spellings: string][]): (text: string) => unknown {
    const values = new Map(
        choices.flatMap(([value, spellings]) =>
            plain(spellings)
                .split(' ')
                .map(word => [word, value]),
        ),
    );
    const usual = choices.map(([, spellings]) => spellings.split(' ')[0]).join(' ou ');
    return text => {
        // Where a system writes its own code before the word, as in `2 - Manhã`, the word counts.
        const value = values.get(plain(readCode(text)).replace(/^(\d+|[a-z]) ?- ?(?=[a-z]{3})|[ .]/g, ''));
        if (value === undefined) {
            throw new Illegible(`não é um valor conhecido; use ${usual}`);
        }
        return value;
    };
}

const YES = 'sim s 1 -1 x v verdadeiro true t yes y';
const NO = 'não n 0 falso false no';
const readFlag = oneOf([true, YES], [false, `${NO} f`]);
// No `F` here: it stands for both "falso" and "fechado".
const readClosed = oneOf([true, `${YES} fechado fechada`], [false, `${NO} aberto aberta emaberto`]);
const readShift = oneOf(
    ['morning', 'manhã m man mat matutino morning am 1 1o 1a 1oturno 1aordenha'],
    ['afternoon', 'tarde t tar v vesp vespertino afternoon pm 2 2o 2a 2oturno 2aordenha'],
);
const readLineKind = oneOf(
    ['discount', 'desconto descontos d débito discount'],
    ['store', 'loja l store'],
    ['bonus', 'bonificação bonificações bônus b c crédito'],
);
const readInvoiceKind = oneOf(
    ['milk', 'leite milk'],
    ['store', 'loja store'],
    ['other', 'outra outro outras outros other'],
);
const readStatus = oneOf(
    ['authorised', 'autorizada autorizado autorizadoousodanf-e a emitida normal authorised authorized 100 150'],
    [
        'cancelled',
        'cancelada cancelado cancelamentohomologado cancelamentodenf-ehomologado c cancelled canceled 101 151 155',
    ],
    ['rejected', 'rejeitada rejeitado denegada rejected'],
    ['pending', 'pendente pending'],
);

function readAccessKey(text: string): string {
    return readCode(text)
        .replace(/^NFe|[ ./-]/gi, '')
        .toUpperCase();
}

function required(name: string, field: string, form: Column['form']): Column {
    return {name, field, form};
}

function optional(name: string, field: string, form: Column['form']): Column {
    return {name, field, form, optional: true};
}

const TAX_ID = required('cpf_cnpj', 'taxId', 'taxId');

export const TABLE_FORMS: Record<Table, TableForm> = {
    producers: {
        title: 'Produtores',
        rules: producerSchema.shape,
        columns: [TAX_ID, required('nome', 'name', 'text'), optional('modulo_fiscal', 'fiscalModule', readFlag)],
    },
    deliveries: {
        title: 'Coletas',
        rules: deliverySchema.shape,
        columns: [
            TAX_ID,
            required('data', 'date', readDate),
            required('turno', 'shift', readShift),
            required('litros', 'liters', 'number'),
            optional('temperatura', 'tempC', 'number'),
            optional('hora', 'time', readTime),
            optional('tanque', 'tank', readCode),
        ],
    },
    statements: {
        title: 'Pagamentos',
        rules: statementSchema.shape,
        columns: [
            TAX_ID,
            required('mes', 'month', readMonth),
            required('litros', 'liters', 'number'),
            required('preco_litro', 'pricePerLiter', 'number'),
            required('fechado', 'closed', readClosed),
            optional('bruto', 'gross', 'number'),
            optional('liquido', 'net', 'number'),
            optional('data_pagamento', 'paymentDate', readDate),
            optional('arquivo', 'pdf', 'pdf'),
        ],
    },
    discounts: {
        title: 'Descontos',
        rules: {
            ...discountSchema.shape,
            amount: discountSchema.shape.amount.min(0, 'precisa ser positivo; é a coluna tipo que dá o sinal'),
        },
        columns: [
            TAX_ID,
            required('mes', 'month', readMonth),
            required('descricao', 'label', 'text'),
            required('valor', 'amount', 'number'),
            optional('tipo', 'kind', readLineKind),
        ],
    },
    purchases: {
        title: 'Compras',
        rules: {...purchaseSchema.shape, ...itemSchema.shape},
        columns: [
            TAX_ID,
            required('compra', 'number', readCode),
            required('data', 'date', readDate),
            required('item', 'name', 'text'),
            required('quantidade', 'qty', 'number'),
            required('unidade', 'unit', 'text'),
            required('preco_unitario', 'unitPrice', 'number'),
        ],
    },
    invoices: {
        title: 'Notas',
        rules: invoiceSchema.shape,
        columns: [
            TAX_ID,
            required('numero', 'number', readCode),
            required('emissao', 'issuedAt', readDate),
            required('valor', 'value', 'number'),
            optional('serie', 'series', readCode),
            optional('chave', 'accessKey', readAccessKey),
            optional('mes', 'month', readMonth),
            optional('situacao', 'status', readStatus),
            optional('tipo', 'kind', readInvoiceKind),
            optional('arquivo', 'pdf', 'pdf'),
        ],
    },
};
