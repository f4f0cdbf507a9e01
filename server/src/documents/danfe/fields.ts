import {COLORS, heightOf, makeRoom, type Pdf, type TextStyle, write} from '../sheet';
import {spread} from '../table';

/** A labelled box of the form. */
export type Field = [label: string, value: string, share?: number, style?: Partial<TextStyle>];

export const LABEL: TextStyle = {size: 6, oneLine: true};
const PADDING = 3;
const LABEL_HEIGHT = 11;

export function drawFields(pdf: Pdf, fields: Field[]): void {
    const spans = spread(fields.map(([, , share = 1]) => share));
    const boxes = fields.map(([label, value, , style], index) => {
        const span = spans[index]!;
        const inside = {x: span.x + PADDING, width: span.width - 2 * PADDING};
        return {label, value, span, inside, style: {size: 9, ...style}};
    });
    const height =
        LABEL_HEIGHT + 1 + Math.max(...boxes.map(box => heightOf(pdf, box.value, box.inside.width, box.style)));
    makeRoom(pdf, height);
    const top = pdf.y;
    for (const {label, value, span, inside, style} of boxes) {
        pdf.rect(span.x, top, span.width, height).lineWidth(0.5).stroke(COLORS.ink);
        write(pdf, label, LABEL, {...inside, y: top + PADDING});
        write(pdf, value, style, {...inside, y: top + LABEL_HEIGHT});
    }
    pdf.y = top + height;
}

export function drawSection(pdf: Pdf, title: string, rows: Field[][] = []): void {
    makeRoom(pdf, 70);
    write(pdf, title, {size: 7, bold: true}, {y: pdf.y + 6});
    rows.forEach(row => drawFields(pdf, row));
}
