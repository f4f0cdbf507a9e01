import {isUtf8} from 'node:buffer';
import {decodeBuffer} from 'encoding-sniffer';
import {XMLParser, XMLValidator} from 'fast-xml-parser';

/** The tax authority itself takes no NF-e above 500 KB. */
export const MAX_XML_BYTES = 2 * 1024 * 1024;
const MAX_XML_DEPTH = 40;

export type Element = {[name: string]: unknown};

/** Why a file cannot be read, in words for the cooperative's staff. */
export class Unreadable extends Error {
    constructor(
        message: string,
        readonly line?: number,
    ) {
        super(message);
    }
}

const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    ignoreAttributes: name => name !== 'Id',
    attributeNamePrefix: '',
    // Also what turns on character references such as &#231;.
    htmlEntities: true,
    maxNestedTags: MAX_XML_DEPTH,
    jPath: false,
});

export function parseXml(bytes: Uint8Array): Element {
    if (bytes.length > MAX_XML_BYTES) {
        throw new Unreadable(`O XML é grande demais: o limite é de ${MAX_XML_BYTES / 1024 / 1024} MB.`);
    }
    // The bytes outrank the XML declaration, which editors leave as it was when they save in another encoding.
    const xml = decodeBuffer(Buffer.from(bytes), {
        transportLayerEncodingLabel: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
    }).trimStart();
    if (/<!(DOCTYPE|ENTITY)/i.test(xml)) {
        throw new Unreadable('O XML declara DOCTYPE ou entidades, que uma NF-e nunca tem. Exporte a nota de novo.');
    }
    const verdict = XMLValidator.validate(xml);
    const damaged = 'O XML está incompleto ou malformado. Exporte a nota de novo.';
    if (verdict !== true) {
        throw new Unreadable(damaged, verdict.err.line);
    }
    try {
        return parser.parse(xml) as Element;
    } catch (error) {
        const tooDeep = `O XML tem níveis demais: o limite é de ${MAX_XML_DEPTH}.`;
        throw new Unreadable(/nested/i.test(String(error)) ? tooDeep : damaged);
    }
}

function isElement(value: unknown): value is Element {
    return typeof value === 'object' && value !== null;
}

/** Every element of that name, at any depth: systems wrap the same note in many envelopes. */
export function findAll(parent: Element, name: string): Element[] {
    return Object.entries(parent).flatMap(([key, value]) => {
        if (!isElement(value)) {
            return [];
        }
        return key === name ? [value].flat().filter(isElement) : findAll(value, name);
    });
}

/** The first element of that name, or an empty one. */
export function find(parent: Element, name: string): Element {
    const child = parent[name];
    return isElement(child) && !Array.isArray(child) ? child : (findAll(parent, name)[0] ?? {});
}

/** The text of the first of these children that has any, or ''. */
export function textOf(parent: Element, ...names: string[]): string {
    return names.map(name => parent[name]).find((text): text is string => typeof text === 'string' && !!text) ?? '';
}

export function numberOf(parent: Element, name: string): number | null {
    const text = textOf(parent, name);
    return /^\d{1,15}(\.\d+)?$/.test(text) ? Number(text) : null;
}
