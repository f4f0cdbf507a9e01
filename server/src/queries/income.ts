import type {IncomeStatement, IsoDate} from '../../../domain/entities';
import {incomeOfYear} from '../../../domain/income';
import type {Sql} from '../database/database';
import {filePath} from '../filePaths';
import {listInvoices} from './invoices';
import {listStatementsTouching} from './statements';

export async function readIncome(sql: Sql, producerId: string, year: number, today: IsoDate): Promise<IncomeStatement> {
    const statements = await listStatementsTouching(sql, producerId, year);
    const [first, last] = [statements[0], statements.at(-1)];
    const invoices = first && last ? await listInvoices(sql, producerId, first.month, last.month) : [];
    const figures = incomeOfYear(year, statements, invoices, today);
    const id = `${producerId}-${year}`;
    const anyPayment = figures.months.some(month => month.statements.length > 0);
    return {id, producerId, ...figures, pdfPath: anyPayment ? filePath('income', id, figures) : null};
}
