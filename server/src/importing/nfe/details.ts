import type {IsoDate} from '../../../../domain/entities';
import {normalizeTaxId} from '../../../../domain/taxId';
import {type Element, find, findAll, numberOf, textOf} from './xml';

/** Stands in an invented note where a real one names the program that issued it (`verProc`). */
export const NO_FISCAL_VALUE = 'SEM VALOR FISCAL';

export interface NfeParty {
    name: string;
    taxId: string;
    stateRegistration: string;
    street: string;
    district: string;
    city: string;
    state: string;
    postcode: string;
    phone: string;
}

export interface NfeItem {
    code: string;
    name: string;
    remarks: string;
    ncm: string;
    cst: string;
    cfop: string;
    unit: string;
    qty: number | null;
    price: number | null;
    total: number | null;
    icmsBase: number | null;
    icms: number | null;
    icmsRate: number | null;
    ipi: number | null;
    ipiRate: number | null;
}

const TOTALS = {
    icmsBase: ['ICMSTot', 'vBC'],
    icms: ['ICMSTot', 'vICMS'],
    substitutionBase: ['ICMSTot', 'vBCST'],
    substitution: ['ICMSTot', 'vST'],
    products: ['ICMSTot', 'vProd'],
    freight: ['ICMSTot', 'vFrete'],
    insurance: ['ICMSTot', 'vSeg'],
    discount: ['ICMSTot', 'vDesc'],
    other: ['ICMSTot', 'vOutro'],
    importDuty: ['ICMSTot', 'vII'],
    ipi: ['ICMSTot', 'vIPI'],
    pis: ['ICMSTot', 'vPIS'],
    cofins: ['ICMSTot', 'vCOFINS'],
    ibs: ['gIBS', 'vIBS'],
    cbs: ['gCBS', 'vCBS'],
    iss: ['ISSQNtot', 'vISS'],
} as const;

export interface NfeTransport {
    /** The code of who pays the freight (`modFrete`). */
    payer: string;
    carrier: NfeParty;
    plate: string;
    volumes: {qty: number | null; kind: string; grossWeight: number | null; netWeight: number | null}[];
}

/** What a DANFE prints beyond the invoice's own fields. Absent text is '', and an absent figure is null. */
export interface NfeDetails {
    operation: string;
    entry: boolean;
    /** When the goods left or arrived, as written. */
    movedAt: string;
    issuer: NfeParty;
    recipient: NfeParty;
    items: NfeItem[];
    totals: Record<keyof typeof TOTALS, number | null>;
    transport: NfeTransport;
    instalments: {number: string; dueOn: IsoDate; value: number | null}[];
    remarks: string[];
    invented: boolean;
}

function partyOf(party: Element, address: Element): NfeParty {
    return {
        name: textOf(party, 'xNome'),
        taxId: normalizeTaxId(textOf(party, 'CNPJ', 'CPF')),
        stateRegistration: textOf(party, 'IE'),
        street: textsOf(address, ['xEnder', 'xLgr', 'nro', 'xCpl']).join(', '),
        district: textOf(address, 'xBairro'),
        city: textOf(address, 'xMun'),
        state: textOf(address, 'UF'),
        postcode: textOf(address, 'CEP'),
        phone: textOf(address, 'fone'),
    };
}

function textsOf(parent: Element, names: string[]): string[] {
    return names.map(name => textOf(parent, name)).filter(Boolean);
}

function itemOf(detail: Element): NfeItem {
    const product = find(detail, 'prod');
    const taxes = find(detail, 'imposto');
    // The one child of ICMS is named after the tax situation: ICMS00, ICMS51, ICMSSN102...
    const situations = find(taxes, 'ICMS');
    const icms = find(situations, Object.keys(situations)[0] ?? '');
    const ipi = find(taxes, 'IPITrib');
    return {
        code: textOf(product, 'cProd'),
        name: textOf(product, 'xProd'),
        remarks: textOf(detail, 'infAdProd'),
        ncm: textOf(product, 'NCM'),
        cst: textOf(icms, 'orig') + textOf(icms, 'CST', 'CSOSN'),
        cfop: textOf(product, 'CFOP'),
        unit: textOf(product, 'uCom'),
        qty: numberOf(product, 'qCom'),
        price: numberOf(product, 'vUnCom'),
        total: numberOf(product, 'vProd'),
        icmsBase: numberOf(icms, 'vBC'),
        icms: numberOf(icms, 'vICMS'),
        icmsRate: numberOf(icms, 'pICMS'),
        ipi: numberOf(ipi, 'vIPI'),
        ipiRate: numberOf(ipi, 'pIPI'),
    };
}

function transportOf(transport: Element): NfeTransport {
    const carrier = find(transport, 'transporta');
    return {
        payer: textOf(transport, 'modFrete'),
        carrier: partyOf(carrier, carrier),
        plate: textsOf(find(transport, 'veicTransp'), ['placa', 'UF']).join(' '),
        volumes: findAll(transport, 'vol').map(volume => ({
            qty: numberOf(volume, 'qVol'),
            kind: textsOf(volume, ['esp', 'marca', 'nVol']).join(', '),
            grossWeight: numberOf(volume, 'pesoB'),
            netWeight: numberOf(volume, 'pesoL'),
        })),
    };
}

export function detailsOf(note: Element): NfeDetails {
    const header = find(note, 'ide');
    const issuer = find(note, 'emit');
    const recipient = find(note, 'dest');
    const total = find(note, 'total');
    const totals = Object.entries(TOTALS).map(([name, [group, tag]]) => [name, numberOf(find(total, group), tag)]);
    return {
        operation: textOf(header, 'natOp'),
        entry: textOf(header, 'tpNF') === '0',
        movedAt: textOf(header, 'dhSaiEnt', 'dSaiEnt'),
        issuer: partyOf(issuer, find(issuer, 'enderEmit')),
        recipient: partyOf(recipient, find(recipient, 'enderDest')),
        items: findAll(note, 'det').map(itemOf),
        totals: Object.fromEntries(totals) as NfeDetails['totals'],
        transport: transportOf(find(note, 'transp')),
        instalments: findAll(find(note, 'cobr'), 'dup').map(instalment => ({
            number: textOf(instalment, 'nDup'),
            dueOn: textOf(instalment, 'dVenc'),
            value: numberOf(instalment, 'vDup'),
        })),
        remarks: textsOf(find(note, 'infAdic'), ['infCpl', 'infAdFisco']),
        invented: textOf(header, 'verProc') === NO_FISCAL_VALUE,
    };
}
