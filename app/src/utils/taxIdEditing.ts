import {CNPJ_LENGTH, formatTaxId, isValidTaxId, normalizeTaxId} from '../../../domain/taxId';

export interface Selection {
    start: number;
    end: number;
}

/** How many characters at each end the edit left alone. The selection settles it where digits repeat. */
function untouchedEnds(before: string, after: string, {start, end}: Selection): {head: number; tail: number} {
    let tail = Math.max(0, before.length - end);
    let head = Math.min(start, before.length, after.length - tail);
    if (head >= 0 && after.startsWith(before.slice(0, head)) && after.endsWith(before.slice(end))) {
        return {head, tail};
    }
    const shorter = Math.min(before.length, after.length);
    for (head = 0; head < shorter && before[head] === after[head];) {
        head++;
    }
    for (tail = 0; head + tail < shorter && before[before.length - 1 - tail] === after[after.length - 1 - tail];) {
        tail++;
    }
    return {head, tail};
}

function caretAfter(masked: string, characters: number): number {
    return new RegExp(`^(\\W*\\w){${characters}}`).exec(masked)?.[0].length ?? masked.length;
}

/** The masked text and the caret's place after the producer typed, deleted or pasted. */
export function editTaxId(before: string, after: string, selection: Selection): {text: string; caret: number} {
    const {head, tail} = untouchedEnds(before, after, selection);
    const typed = after.slice(head, after.length - tail);
    const inserted = normalizeTaxId(typed.replace(/^\s*((cpf|cnpj)\W+)+/i, ''));
    if (isValidTaxId(inserted)) {
        return {text: formatTaxId(inserted), caret: formatTaxId(inserted).length};
    }
    let left = normalizeTaxId(after.slice(0, head));
    const right = normalizeTaxId(after.slice(after.length - tail));
    // Deleting only a dot or a dash would change nothing, so it takes the character before it.
    if (!typed && after.length < before.length && left + right === normalizeTaxId(before)) {
        left = left.slice(0, -1);
    }
    left += inserted.slice(0, CNPJ_LENGTH - left.length - right.length);
    const text = formatTaxId(left + right);
    return {text, caret: caretAfter(text, left.length)};
}
