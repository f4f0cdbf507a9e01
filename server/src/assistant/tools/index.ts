import {isYear, type Period} from '../period';
import type {Subject} from '../request';
import {income} from './income';
import {invoices} from './invoices';
import {monthByMonth} from './monthByMonth';
import {gross, lines, net, paymentDate, price, statement} from './payment';
import {liters, missedDays, pickupCount} from './production';
import {purchases} from './purchases';
import {temperature, warmDays} from './temperature';
import type {Finding, Inquiry, Tool} from './tool';

const TOOLS: Record<Exclude<Subject, 'income' | 'overview'>, Tool> = {
    liters,
    pickups: pickupCount,
    missedDays,
    temperature,
    warmDays,
    price,
    gross,
    net,
    discounts: lines,
    bonuses: lines,
    paymentDate,
    statement,
    purchases,
    invoices,
};

export async function lookUp(period: Period, inquiry: Inquiry): Promise<Finding | undefined> {
    const {subject, per} = inquiry;
    if (subject === 'overview') {
        const both = [
            await lookUp(period, {...inquiry, subject: 'liters'}),
            await lookUp(period, {...inquiry, subject: 'net'}),
        ];
        const text = both.flatMap(finding => finding?.text ?? []).join('; ');
        return text ? {text} : undefined;
    }
    // A year's earnings are those of the income statement, which goes by the date of payment.
    if (
        subject === 'income' ||
        (isYear(period) && per !== 'month' && ['net', 'gross', 'statement'].includes(subject))
    ) {
        return income(period, inquiry);
    }
    return (per === 'month' ? monthByMonth(TOOLS[subject]) : TOOLS[subject])(period, inquiry);
}
