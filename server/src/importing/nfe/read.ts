import {isIsoDate} from '../../../../domain/calendar';
import type {InvoiceKind, IsoDate} from '../../../../domain/entities';
import {detailsOf, type NfeDetails} from './details';
import {type Element, find, findAll, numberOf, parseXml, textOf, Unreadable} from './xml';

export {MAX_XML_BYTES} from './xml';

export interface NfeInvoice {
    accessKey: string;
    /** This and the number have no leading zeros. */
    series: string;
    number: string;
    issuedAt: IsoDate;
    value: number;
    status: 'authorised' | 'cancelled';
    kind: InvoiceKind;
    issuerTaxId: string;
    /** Null for a foreign or unnamed recipient. */
    recipientTaxId: string | null;
}

/** The tax authority's receipt for a note. */
export interface NfeProtocol {
    number: string;
    /** Date and time, as written. */
    receivedAt: string;
}

export interface NfeNote {
    invoice: NfeInvoice;
    details: NfeDetails;
    protocol: NfeProtocol;
}

/** `reason` and `message` are sentences for the cooperative's staff. */
export type NfeReading =
    | ({type: 'invoice'} & NfeNote)
    /** One from the test environment must cancel nothing: a real note can have the same key. */
    | {type: 'cancellation'; accessKey: string; testEnvironment: boolean}
    | {type: 'skipped'; reason: string}
    | {type: 'problem'; message: string; line?: number};

const AUTHORISED = ['100', '150'];
const CANCELLED = ['101', '151', '155'];
const EVENT_REGISTERED = ['135', '136', '155'];
const CANCELLATION_EVENT = '110111';
const CORRECTION_EVENT = '110110';
const RETURN_PURPOSE = '4';
/** Sales: plain, under tax substitution, and of fuel. */
const SALE_CFOP = /^[567](1\d\d|40[1-5]|65[1-6])$/;

function skipped(reason: string): NfeReading {
    return {type: 'skipped', reason};
}

function invalid(field: string): never {
    throw new Unreadable(`Campo ausente ou inválido no XML: ${field}.`);
}

function isTest(element: Element): boolean {
    return textOf(element, 'tpAmb') === '2';
}

function accessKeyOf(text: string): string {
    return /^(?:NFe)?([0-9A-Z]{44})$/.exec(text)?.[1] ?? invalid('chave de acesso');
}

function counterOf(header: Element, tag: string, label: string): string {
    return /^0{0,9}(\d{1,9})$/.exec(textOf(header, tag))?.[1] ?? invalid(`${label} (${tag})`);
}

/** The tax authority's own word that a note is cancelled. A request has no `cStat`, so it never counts. */
function cancellationsIn(root: Element): Element[] {
    const events = findAll(root, 'infEvento');
    // A receipt may leave out the key and the type, which the request beside it then gives.
    const requests = events.filter(event => !textOf(event, 'cStat'));
    const registered = events
        .map(event => ({...(requests.length === 1 && requests[0]), ...event}))
        .filter(event => textOf(event, 'tpEvento') === CANCELLATION_EVENT)
        .filter(event => EVENT_REGISTERED.includes(textOf(event, 'cStat')));
    const answers = ['infProt', 'infCanc', 'retConsSitNFe'].flatMap(name => findAll(root, name));
    return [...registered, ...answers.filter(answer => CANCELLED.includes(textOf(answer, 'cStat')))];
}

function kindOf(header: Element, {entry, items}: NfeDetails): InvoiceKind {
    if (textOf(header, 'finNFe') === RETURN_PURPOSE) {
        return 'other';
    }
    if (entry) {
        return 'milk';
    }
    return items.some(item => SALE_CFOP.test(item.cfop)) ? 'store' : 'other';
}

function readNote(root: Element, note: Element, receipt: Element): NfeReading {
    const header = find(note, 'ide');
    const outcome = textOf(receipt, 'cStat');
    if (isTest(header) || isTest(receipt)) {
        return skipped('Nota do ambiente de homologação (teste), sem valor fiscal.');
    }
    if (![...AUTHORISED, ...CANCELLED].includes(outcome)) {
        return skipped(`Nota não autorizada pela SEFAZ: ${`${outcome} ${textOf(receipt, 'xMotivo')}`.trim()}.`);
    }
    const accessKey = accessKeyOf(textOf(note, 'Id') || textOf(receipt, 'chNFe'));
    if (![accessKey, ''].includes(textOf(receipt, 'chNFe'))) {
        throw new Unreadable('O protocolo de autorização é de outra nota: as chaves de acesso são diferentes.');
    }
    const cancelled =
        CANCELLED.includes(outcome) || cancellationsIn(root).some(event => textOf(event, 'chNFe') === accessKey);
    const details = detailsOf(note);
    const issuedAt = textOf(header, 'dhEmi', 'dEmi').slice(0, 10);
    return {
        type: 'invoice',
        invoice: {
            accessKey,
            series: counterOf(header, 'serie', 'série'),
            number: counterOf(header, 'nNF', 'número'),
            issuedAt: isIsoDate(issuedAt) ? issuedAt : invalid('data de emissão (dhEmi)'),
            value: numberOf(find(find(note, 'total'), 'ICMSTot'), 'vNF') ?? invalid('valor total (vNF)'),
            status: cancelled ? 'cancelled' : 'authorised',
            kind: kindOf(header, details),
            issuerTaxId: details.issuer.taxId || invalid('CPF ou CNPJ do emitente'),
            recipientTaxId: details.recipient.taxId || null,
        },
        details,
        protocol: {number: textOf(receipt, 'nProt'), receivedAt: textOf(receipt, 'dhRecbto')},
    };
}

function whyNotANote(root: Element): string {
    const eventTypes = findAll(root, 'infEvento').map(event => textOf(event, 'tpEvento'));
    if (eventTypes.includes(CANCELLATION_EVENT)) {
        return 'Pedido de cancelamento sem o registro da SEFAZ: não cancela a nota.';
    }
    if (eventTypes.length > 0) {
        return `${eventTypes.includes(CORRECTION_EVENT) ? 'Carta de correção' : 'Evento'} de NF-e: não altera a nota.`;
    }
    if (['resNFe', 'resEvento'].some(name => findAll(root, name).length > 0)) {
        return 'É só o resumo de uma NF-e ou de um evento. Baixe o XML completo.';
    }
    return 'O XML não é uma NF-e nem o cancelamento de uma.';
}

function readRoot(root: Element): NfeReading {
    const several = 'O arquivo trata de mais de uma nota. Salve cada nota ou evento em seu próprio XML.';
    const [note, ...otherNotes] = findAll(root, 'infNFe');
    if (note) {
        const receipt = find(root, 'infProt');
        if (!textOf(receipt, 'cStat')) {
            const environment = isTest(find(note, 'ide')) ? ', do ambiente de homologação (teste)' : '';
            return skipped(`Nota sem protocolo de autorização${environment}.`);
        }
        return otherNotes.length > 0 ? {type: 'problem', message: several} : readNote(root, note, receipt);
    }
    const [cancellation, ...others] = cancellationsIn(root);
    if (!cancellation) {
        return skipped(whyNotANote(root));
    }
    const accessKey = accessKeyOf(textOf(cancellation, 'chNFe'));
    return others.some(other => textOf(other, 'chNFe') !== accessKey)
        ? {type: 'problem', message: several}
        : {type: 'cancellation', accessKey, testEnvironment: isTest(cancellation)};
}

/** What an XML file means to us. Neither the schema nor the signature is checked, and bad input never throws. */
export function readNfe(bytes: Uint8Array): NfeReading {
    try {
        return readRoot(parseXml(bytes));
    } catch (error) {
        if (error instanceof Unreadable) {
            return {type: 'problem', message: error.message, line: error.line};
        }
        throw error;
    }
}
