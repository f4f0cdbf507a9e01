import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {drawable} from './drawable';

export const APP_NAME = 'Conta do Leite';
export const COLORS = {
    brand: '#0B3C6F',
    ink: '#000',
    muted: '#444',
    rule: '#B8C2CC',
    tint: '#E8EFF7',
    alert: '#A01818',
};

/** An A4 page, in points. */
export const MARGIN = 34;
export const WIDTH = 527;
const FOOTER_HEIGHT = 50;

export type Pdf = PDFKit.PDFDocument;

export interface TextStyle {
    size: number;
    bold?: boolean;
    color?: string;
    align?: 'left' | 'center' | 'right';
    /** Shrinks to fit rather than wraps: a figure broken over two lines is misread. */
    oneLine?: boolean;
}

export interface Place {
    x: number;
    y: number;
    width: number;
}

export function createPdf(title: string): Pdf {
    const margins = {top: MARGIN, left: MARGIN, right: MARGIN, bottom: FOOTER_HEIGHT};
    const info = {Title: title, Creator: APP_NAME};
    return new PDFDocument({size: 'A4', margins, bufferPages: true, lang: 'pt-BR', info});
}

export function bytesOf(pdf: Pdf): Promise<Buffer> {
    pdf.end();
    return buffer(pdf);
}

function setFont(pdf: Pdf, text: string, width: number, {size, bold, oneLine}: TextStyle): Pdf {
    pdf.font(bold ? 'Helvetica-Bold' : 'Helvetica', size);
    return oneLine ? pdf.fontSize(size * Math.min(1, (width * 0.97) / pdf.widthOfString(text))) : pdf;
}

export function heightOf(pdf: Pdf, text: string, width: number, style: TextStyle): number {
    const shown = drawable(text) || ' ';
    return setFont(pdf, shown, width, style).heightOfString(shown, {width});
}

/** Leaves `pdf.y` below the text. What does not fit the page runs on to the next. */
export function write(pdf: Pdf, text: string, style: TextStyle, place: Partial<Place> = {}): void {
    const {x = MARGIN, y = pdf.y, width = WIDTH} = place;
    const shown = drawable(text) || ' ';
    setFont(pdf, shown, width, style)
        .fillColor(style.color ?? COLORS.ink)
        .text(shown, x, y, {width, align: style.align});
}

export function rule(pdf: Pdf, color = COLORS.rule, thickness = 0.5): void {
    pdf.moveTo(MARGIN, pdf.y)
        .lineTo(MARGIN + WIDTH, pdf.y)
        .lineWidth(thickness)
        .stroke(color);
}

/** Turns the page if a block of that height would fit only on a new one, and says whether it did. */
export function makeRoom(pdf: Pdf, height: number): boolean {
    const bottom = pdf.page.maxY();
    const needed = height > bottom - pdf.page.margins.top ? FOOTER_HEIGHT : height;
    const full = pdf.y + needed > bottom;
    if (full) {
        pdf.addPage();
    }
    return full;
}

function stamp(pdf: Pdf, lines: string[]): void {
    const {width, height} = pdf.page;
    pdf.save()
        .rotate(-35, {origin: [width / 2, height / 2]})
        .fillOpacity(0.16);
    write(pdf, lines.join('\n'), {size: 50, bold: true, color: COLORS.alert, align: 'center'}, {y: height / 2});
    pdf.restore();
}

export interface Layout {
    title: string;
    /** Drawn at the top of every page. */
    header(pdf: Pdf): void;
    body(pdf: Pdf): void;
    footer: string;
    /** Written across every page. */
    stamps?: string[];
    /** Draws what needs the count of pages. */
    onPage?(pdf: Pdf, page: number, pages: number): void;
}

export function drawDocument({title, header, body, footer, stamps = [], onPage}: Layout): Promise<Buffer> {
    const pdf = createPdf(title);
    header(pdf);
    pdf.page.margins.top = pdf.y;
    pdf.options.margins = {...pdf.page.margins};
    body(pdf);

    const pages = pdf.bufferedPageRange().count;
    for (let page = 1; page <= pages; page++) {
        pdf.switchToPage(page - 1);
        const y = pdf.page.maxY() + 12;
        pdf.page.margins = {...pdf.page.margins, bottom: 0};
        if (page > 1) {
            pdf.y = MARGIN;
            header(pdf);
        }
        onPage?.(pdf, page, pages);
        write(pdf, footer, {size: 7.5, color: COLORS.muted}, {y, width: WIDTH - 70});
        write(pdf, `Página ${page} de ${pages}`, {size: 7.5, color: COLORS.muted, align: 'right'}, {y});
        if (stamps.length > 0) {
            stamp(pdf, stamps);
        }
    }
    return bytesOf(pdf);
}
