import {addDays, monthOf, yearOf} from '../../../../domain/calendar';
import type {IsoDate} from '../../../../domain/entities';
import {formatDate} from '../../../../domain/format';
import {holds, isOneMonth, isWholeMonths, isYear, type Period} from '../period';
import type {Wording} from './portuguese';

function nameOfSpan(period: Period, say: Wording): string {
    const {first, last} = period;
    if (isYear(period) || isOneMonth(period)) {
        return say.inMonth(isYear(period) ? String(yearOf(first)) : say.month(monthOf(first)));
    }
    return isWholeMonths(period)
        ? say.fromTo(say.month(monthOf(first)), say.month(monthOf(last)))
        : say.fromTo(formatDate(first), formatDate(last));
}

/** The period as the answer repeats it: always with its dates, so that a misreading shows. */
export function periodName(period: Period, today: IsoDate, say: Wording): string {
    const {first, last} = period;
    if (first !== last) {
        return nameOfSpan(period, say) + (holds(period, today) ? ` (${say.soFar})` : '');
    }
    const word = {[today]: say.today, [addDays(today, -1)]: say.yesterday}[first];
    return word ? `${word} (${formatDate(first)})` : say.on(first);
}
