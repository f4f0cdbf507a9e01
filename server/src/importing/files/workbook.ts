import {unzipSync} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {LIMITS, MB} from '../limits';
import {Illegible} from './findings';
import type {Cell, Sheet} from './sheets';

function unzippedSize(bytes: Buffer): number {
    let total = 0;
    unzipSync(bytes, {
        filter({originalSize}) {
            total += originalSize;
            return false;
        },
    });
    return total;
}

export async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
    try {
        if (unzippedSize(bytes) > LIMITS.workbookBytes) {
            throw new Illegible(
                `descompactada, a planilha passa do limite de ${LIMITS.workbookBytes / MB} MB; salve como CSV`,
            );
        }
        const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
        return sheets.map(({sheet, data}) => ({
            name: sheet,
            *rows() {
                for (const [index, cells] of data.entries()) {
                    yield {line: index + 1, cells: cells as Cell[]};
                }
            },
        }));
    } catch (error) {
        throw error instanceof Illegible
            ? error
            : new Illegible('a planilha está corrompida ou não é um .xlsx; salve de novo como .xlsx ou CSV');
    }
}
