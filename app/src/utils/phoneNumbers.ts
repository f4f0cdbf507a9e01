const SERVICE = /0[3589]00[\s.-]?\d{2,4}[\s.-]?\d{3,4}/;
const WITH_AREA = /(?:\+55[\s.-]?)?(?:\(0?[1-9]{2}\)|0?[1-9]{2})[\s.-]?(?:9[\s.]?\d|[2-5])\d{3}[\s.-]?\d{4}/;
const LOCAL = /(?!20\d\d-20\d\d)(?:9\d|[2-5])\d{3}-\d{4}/;

// Not part of a longer number, such as a CNPJ or a postcode.
const PHONE = new RegExp(`(?:^|[^\\d+])(${SERVICE.source}|${WITH_AREA.source}|${LOCAL.source})(?!\\d|-\\d)`, 'g');

/** The Brazilian phone numbers in a cooperative's contact text, as written and as a dialler takes them. */
export function phoneNumbersIn(text: string): {written: string; url: string}[] {
    const numbers = new Set(Array.from(text.matchAll(PHONE), match => match[1]!));
    return Array.from(numbers, written => {
        const digits = written.replace(/\D/g, '');
        // The country code spares the producer the choice of a long-distance carrier.
        const hasArea = digits.length >= 10 && !/^0\d00/.test(digits);
        return {
            written,
            url: `tel:${hasArea ? `+55${digits.replace(written.startsWith('+') ? /^550?/ : /^0/, '')}` : digits}`,
        };
    });
}
