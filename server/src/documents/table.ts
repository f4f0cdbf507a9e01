import {sum} from '../../../domain/amounts';
import {COLORS, heightOf, makeRoom, MARGIN, type Pdf, rule, type TextStyle, WIDTH, write} from './sheet';

export interface Column {
    title: string;
    /** Its part of the page's width, relative to the other columns'. */
    share: number;
    figure?: boolean;
}

export interface Table {
    columns: Column[];
    rows: string[][];
    total?: string[];
    size?: number;
}

/** Divides the page's width. */
export function spread(shares: number[]): {x: number; width: number}[] {
    const unit = WIDTH / sum(shares);
    return shares.map((share, index) => ({x: MARGIN + sum(shares.slice(0, index)) * unit, width: share * unit}));
}

/** The titles are repeated on each page, and never left alone at the foot of one. */
export function drawTable(pdf: Pdf, {columns, rows, total, size = 10}: Table): void {
    const padding = size * 0.42;
    const spans = spread(columns.map(column => column.share));

    function layOut(texts: string[], emphasis: Partial<TextStyle> = {}): {height: number; draw(): void} {
        const cells = spans.map(({x, width: outer}, index) => {
            const {figure} = columns[index]!;
            const style: TextStyle = {size, align: figure ? 'right' : 'left', oneLine: figure, ...emphasis};
            const [text, width] = [texts[index] ?? '', outer - 2 * padding];
            return {text, style, x: x + padding, width, height: heightOf(pdf, text, width, style)};
        });
        // The tallest goes last, since it sets where the row ends and may run on to another page.
        cells.sort((a, b) => a.height - b.height);
        return {
            height: cells.at(-1)!.height + 2 * padding,
            draw() {
                const y = pdf.y + padding * 1.4;
                cells.forEach(({text, style, x, width}) => write(pdf, text, style, {x, y, width}));
                pdf.y += padding * 0.6;
                rule(pdf);
            },
        };
    }

    const titles = layOut(
        columns.map(column => column.title),
        {bold: true, color: COLORS.brand},
    );
    const lines = [...rows.map(row => layOut(row)), ...(total ? [layOut(total, {bold: true})] : [])];
    lines.forEach((line, index) => {
        if (makeRoom(pdf, titles.height + line.height) || index === 0) {
            pdf.rect(MARGIN, pdf.y, WIDTH, titles.height).fill(COLORS.tint);
            titles.draw();
        }
        line.draw();
    });
    pdf.y += size * 1.2;
}
