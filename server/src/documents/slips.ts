import {sum} from '../../../domain/amounts';
import type {Cooperative} from '../../../domain/entities';
import {formatDate} from '../../../domain/format';
import {MIN_PASSWORD_LENGTH} from '../../../domain/password';
import {taxIdTypeOf} from '../../../domain/taxId';
import type {TemporaryPassword} from '../accounts/temporaryPasswords';
import {labelledTaxId} from './letter';
import {
    APP_NAME,
    bytesOf,
    COLORS,
    createPdf,
    heightOf,
    makeRoom,
    MARGIN,
    type Pdf,
    type TextStyle,
    WIDTH,
    write,
} from './sheet';

const PADDING = 16;
const GAP = 5;
const COLUMN_WIDTH = WIDTH / 2 - 2 * PADDING;

type Lines = [text: string, style: TextStyle][];

function drawSlip(pdf: Pdf, cooperative: Cooperative, {name, taxId, password, validUntil}: TemporaryPassword): void {
    const access: Lines = [
        [`${APP_NAME}: seu acesso`, {size: 13, bold: true, color: COLORS.brand}],
        [name, {size: 14, bold: true}],
        [labelledTaxId(taxId), {size: 13}],
        ['Senha provisória', {size: 11, color: COLORS.muted}],
        [password, {size: 28, bold: true, oneLine: true}],
        [`Vale até ${formatDate(validUntil)}.`, {size: 12}],
    ];
    const steps: Lines = [
        [`1. Abra o aplicativo ${APP_NAME}.`, {size: 12}],
        [`2. Digite seu ${taxIdTypeOf(taxId)} e a senha provisória.`, {size: 12}],
        [`3. Escolha uma senha só sua, com ${MIN_PASSWORD_LENGTH} caracteres ou mais.`, {size: 12}],
        ['Não mostre este papel a ninguém.', {size: 12, bold: true}],
        [`${cooperative.name}\n${cooperative.contactText}`, {size: 10, color: COLORS.muted}],
    ];
    const columns = [access, steps];
    const heights = columns.map(lines =>
        sum(lines.map(([text, style]) => heightOf(pdf, text, COLUMN_WIDTH, style) + GAP)),
    );
    const height = Math.max(...heights) + PADDING + GAP;
    makeRoom(pdf, height);
    const top = pdf.y;
    pdf.rect(MARGIN, top, WIDTH, height).dash(4, {space: 3}).lineWidth(0.5).stroke(COLORS.muted);
    columns.forEach((lines, index) => {
        pdf.y = top + PADDING;
        for (const [text, style] of lines) {
            write(pdf, text, style, {x: MARGIN + PADDING + (index * WIDTH) / 2, width: COLUMN_WIDTH});
            pdf.y += GAP;
        }
    });
    pdf.y = top + height + PADDING;
}

/** First-access slips, to be cut along their dashed borders. */
export function drawSlips(cooperative: Cooperative, passwords: TemporaryPassword[]): Promise<Buffer> {
    const pdf = createPdf('Senhas provisórias');
    passwords.forEach(password => drawSlip(pdf, cooperative, password));
    return bytesOf(pdf);
}
