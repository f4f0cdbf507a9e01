import {yearOf} from '../../../../domain/calendar';
import {formatMoney} from '../../../../domain/format';
import type {Period} from '../period';
import {money} from './payment';
import type {Finding, Inquiry} from './tool';

export async function income(year: Period, {books, say, subject}: Inquiry): Promise<Finding | undefined> {
    const {months, total, gross, deductions} = await books.incomeOf(yearOf(year.first));
    const text = say.income(formatMoney(total), formatMoney(gross), formatMoney(deductions));
    return months.some(month => month.statements.length > 0)
        ? money(text, subject === 'gross' ? gross : total)
        : undefined;
}
