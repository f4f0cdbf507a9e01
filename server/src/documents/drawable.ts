/** What the PDF's built-in fonts can draw. Embedding another would multiply a download's size. */
const OUTSIDE_FONT = /[^\n -~¡-ÿ€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/gu;

function nearest(character: string): string {
    return character
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .replace(/[\s\p{Cc}]/gu, ' ')
        .replace(/\p{Dash}/gu, '-')
        .replace(/[ʼ′]/g, "'")
        .replace('⁄', '/')
        .replace('≤', '<=')
        .replace('≥', '>=')
        .replace(OUTSIDE_FONT, '?');
}

/** A character that the font lacks becomes its nearest one, or else "?". Left alone it would vanish or garble. */
export function drawable(text: string): string {
    return text
        .normalize('NFC')
        .replace(/\p{Cf}/gu, '')
        .replace(OUTSIDE_FONT, nearest);
}
