import {wallTime} from '../../../domain/calendar';
import type {IsoDate, Month} from '../../../domain/entities';
import {formatDate} from '../../../domain/format';
import {formatTaxId, taxIdTypeOf} from '../../../domain/taxId';
import type {Member} from '../queries/producers';
import {clockIn, todayIn} from '../time';
import {
    APP_NAME,
    COLORS,
    drawDocument,
    heightOf,
    type Layout,
    makeRoom,
    MARGIN,
    type Pdf,
    rule,
    WIDTH,
    write,
} from './sheet';
import {drawTable} from './table';

/** Whom a document is drawn for, and when. */
export interface Occasion {
    member: Pick<Member, 'name' | 'taxId' | 'cooperative'>;
    at: Date;
}

export function dateOf({member, at}: Occasion): IsoDate {
    return todayIn(member.cooperative.timeZone, at);
}

const MONTH_NAME = new Intl.DateTimeFormat('pt-BR', {month: 'long', year: 'numeric', timeZone: 'UTC'});

export function monthName(month: Month): string {
    return MONTH_NAME.format(new Date(month));
}

export function labelledTaxId(taxId: string): string {
    return `${taxIdTypeOf(taxId)} ${formatTaxId(taxId)}`;
}

export function drawNote(pdf: Pdf, text: string): void {
    const style = {size: 9, color: COLORS.muted};
    makeRoom(pdf, heightOf(pdf, text, WIDTH, style));
    write(pdf, text, style);
    pdf.y += 5;
}

export function drawWarning(pdf: Pdf, text: string): void {
    const style = {size: 10.5, bold: true, color: COLORS.alert};
    const top = pdf.y;
    write(pdf, text, style, {x: MARGIN + 10, y: top + 10, width: WIDTH - 20});
    pdf.rect(MARGIN, top, WIDTH, pdf.y + 6 - top)
        .lineWidth(1)
        .stroke(COLORS.alert);
    pdf.y += 18;
}

/** The figure that the document is about. */
export function drawResult(pdf: Pdf, label: string, figure: string): void {
    const height = 38;
    makeRoom(pdf, height);
    const top = pdf.y;
    const inside = {x: MARGIN + 12, width: WIDTH - 24};
    pdf.rect(MARGIN, top, WIDTH, height).lineWidth(1).fillAndStroke(COLORS.tint, COLORS.brand);
    write(pdf, label, {size: 12, bold: true, color: COLORS.brand}, {...inside, y: top + 15});
    write(pdf, figure, {size: 17, bold: true, color: COLORS.brand, align: 'right'}, {...inside, y: top + 13});
    pdf.y = top + height + 14;
}

/** A table of labels and their values. */
export function drawFigures(pdf: Pdf, title: string, rows: string[][], total?: string[]): void {
    const columns = [
        {title, share: 3},
        {title: '', share: 1, figure: true},
    ];
    drawTable(pdf, {columns, rows, total});
}

/** A document between a cooperative and a member, which names both on every page. */
export function drawLetter(
    {member, at}: Occasion,
    {title, subject, ...layout}: Pick<Layout, 'title' | 'body' | 'stamps'> & {subject: string},
): Promise<Buffer> {
    const {cooperative} = member;
    const {date, time} = wallTime(clockIn(cooperative.timeZone, at));
    const parties = [
        {role: 'COOPERATIVA', name: cooperative.name, taxId: cooperative.cnpj},
        {role: 'PRODUTOR', name: member.name, taxId: member.taxId},
    ];
    return drawDocument({
        title: `${title} - ${subject}`,
        stamps: layout.stamps,
        footer: `Gerado pelo ${APP_NAME} em ${formatDate(date)} às ${time}, com os dados informados pela cooperativa.`,
        header(pdf) {
            write(pdf, title, {size: 20, bold: true, color: COLORS.brand}, {y: MARGIN + 6});
            write(pdf, subject, {size: 12});
            pdf.y += 6;
            rule(pdf, COLORS.brand, 2);
            const y = pdf.y + 12;
            const ends = parties.map(({role, name, taxId}, index) => {
                const column = {x: MARGIN + (index * WIDTH) / 2, width: WIDTH / 2 - 14};
                write(pdf, role, {size: 8, color: COLORS.muted}, {...column, y});
                write(pdf, name, {size: 11, bold: true}, {...column, y: pdf.y + 2});
                write(pdf, taxId ? labelledTaxId(taxId) : 'CNPJ não informado', {size: 10}, column);
                return pdf.y;
            });
            pdf.y = Math.max(...ends) + 14;
        },
        body(pdf) {
            layout.body(pdf);
            drawNote(pdf, `Contato da cooperativa: ${cooperative.contactText}`);
        },
    });
}
