import {addDays, addMonths, dateIn, DAY_MS, dayOf, lastDayOf, monthOf, monthsBetween} from '../../../domain/calendar';
import type {IsoDate, Month} from '../../../domain/entities';

/** Both ends included. */
export interface Period {
    first: IsoDate;
    last: IsoDate;
}

export function dayPeriod(first: IsoDate, days = 1): Period {
    return {first, last: addDays(first, days - 1)};
}

export function monthPeriod(first: Month, months = 1): Period {
    return {first: dateIn(first, 1), last: lastDayOf(addMonths(first, months - 1))};
}

export function yearPeriod(year: number): Period {
    return monthPeriod(`${year}-01`, 12);
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: IsoDate): number {
    return new Date(date).getUTCDay() || 7;
}

export function weekPeriod(date: IsoDate): Period {
    return dayPeriod(addDays(date, 1 - weekdayOf(date)), 7);
}

export function lengthOf({first, last}: Period): number {
    return (Date.parse(last) - Date.parse(first)) / DAY_MS + 1;
}

export function holds({first, last}: Period, date: IsoDate): boolean {
    return first <= date && date <= last;
}

export function monthsTouched({first, last}: Period): Month[] {
    return monthsBetween(monthOf(first), monthOf(last));
}

export function isWholeMonths({first, last}: Period): boolean {
    return dayOf(first) === 1 && last === lastDayOf(monthOf(last));
}

export function isOneMonth(period: Period): boolean {
    return isWholeMonths(period) && monthsTouched(period).length === 1;
}

export function isYear(period: Period): boolean {
    return period.first.endsWith('-01-01') && period.last === period.first.replace('-01-01', '-12-31');
}

/** The period of the same size that ends where this one starts. */
export function periodBefore(period: Period): Period {
    const months = monthsTouched(period).length;
    return isWholeMonths(period)
        ? monthPeriod(addMonths(monthOf(period.first), -months), months)
        : dayPeriod(addDays(period.first, -lengthOf(period)), lengthOf(period));
}

/** This day, week, month or year, to set against an earlier one. */
export function currentLike(period: Period, today: IsoDate): Period | undefined {
    if (isYear(period)) {
        return monthPeriod(`${today.slice(0, 4)}-01`, 12);
    }
    if (isOneMonth(period)) {
        return monthPeriod(monthOf(today));
    }
    return {1: dayPeriod(today), 7: weekPeriod(today)}[lengthOf(period)];
}

export function overlap(periods: readonly Period[]): boolean {
    return periods.some(period => periods.some(other => other !== period && holds(other, period.first)));
}
