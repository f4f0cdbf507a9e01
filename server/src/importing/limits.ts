import {formatNumber} from '../../../domain/format';
import {Refusal} from '../errors';

export const MB = 1024 * 1024;

/** What one import may hold. docs/files.md states each of these. */
export const LIMITS = {
    deliveries: 3_000_000,
    /** The server holds these in memory; deliveries and documents stay in the database. */
    otherRecords: 500_000,
    requestRecords: 20_000,
    requestBytes: 16 * MB,
    /** Of one cooperative's batches that await their import. */
    stagedBytes: 2048 * MB,
    batches: 2000,
    batchHours: 6,
    files: 200_000,
    folderDepth: 20,
    textBytes: 256 * MB,
    lines: 3_000_000,
    /** Once unzipped. */
    workbookBytes: 128 * MB,
    /** Rows times columns, empty cells included, over all sheets. */
    workbookCells: 50_000_000,
    pdfBytes: 8 * MB,
    /** Problems past this many are counted, not listed. */
    listedProblems: 1000,
} as const;

export function refuseOversized({deliveries, otherRecords}: {deliveries: number; otherRecords: number}): void {
    if (deliveries > LIMITS.deliveries || otherRecords > LIMITS.otherRecords) {
        const limits = `${formatNumber(LIMITS.deliveries)} coletas ou ${formatNumber(LIMITS.otherRecords)} outros registros`;
        throw new Refusal('too_large', {message: `A importação passa do limite de ${limits}. Importe em partes.`});
    }
}
