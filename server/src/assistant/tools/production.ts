import {divide} from '../../../../domain/amounts';
import {daysOf} from '../../../../domain/calendar';
import type {Pickup} from '../../../../domain/entities';
import {formatDate} from '../../../../domain/format';
import {litersOf, summarizeProduction} from '../../../../domain/production';
import {differingLiters} from '../../../../domain/statement';
import {holds, isOneMonth, type Period} from '../period';
import {extremes, passes, type Finding, type Inquiry, type Tool} from './tool';

export function pickupsIn(period: Period, {books, shift}: Inquiry): Pickup[] {
    return books
        .monthsIn(period)
        .flatMap(records => records.pickups)
        .filter(pickup => holds(period, pickup.date) && (!shift || pickup.shift === shift));
}

export function counted(text: string, value: number): Finding {
    return {text, figure: {value, format: String, adds: true}, none: value === 0};
}

function breakdown(pickups: Pickup[], {per, say}: Inquiry): string[] {
    if (per === 'shift') {
        return (['morning', 'afternoon'] as const).flatMap(shift => {
            const ofShift = pickups.filter(pickup => pickup.shift === shift);
            return ofShift.length > 0 ? `${say.liters(litersOf(ofShift))} ${say.shift[shift]}` : [];
        });
    }
    if (per === 'pickup') {
        return pickups.map(pickup => `${say.liters(pickup.liters)} ${say.on(pickup.date)} ${say.shift[pickup.shift]}`);
    }
    return per === 'day'
        ? summarizeProduction(pickups).days.map(day => `${say.liters(day.liters)} ${say.on(day.date)}`)
        : [];
}

/** A longer list cannot be read in a bubble, or listened to. */
const LONGEST_BREAKDOWN = 16;

export const liters: Tool = (period, inquiry) => {
    const {books, say, statistic, per, shift, threshold} = inquiry;
    const pickups = pickupsIn(period, inquiry);
    const {days, liters: total, dailyAverage} = summarizeProduction(pickups);
    const found = (text: string, value: number): Finding => ({
        text,
        figure: {value, format: say.liters, adds: !statistic},
    });
    const [month] = isOneMonth(period) && !(shift ?? statistic ?? threshold) ? books.monthsIn(period) : [];
    const stated = month && differingLiters(month) !== null ? month.statement!.liters : undefined;

    if (dailyAverage === null) {
        return stated === undefined ? undefined : found(say.statedOnly(say.liters(stated)), stated);
    }
    if (threshold) {
        const passing = days.filter(day => passes(threshold, day.liters));
        const dates = passing.length > LONGEST_BREAKDOWN ? [] : passing.map(day => formatDate(day.date));
        return counted(
            say.daysBeyond(passing.length, threshold.side, say.liters(threshold.value)) + say.details(dates),
            passing.length,
        );
    }
    const details = breakdown(pickups, inquiry);
    // "Litros por dia" asks some for each day's figure and others for the average.
    if (statistic === 'average' || (!statistic && details.length > (per === 'day' ? 1 : LONGEST_BREAKDOWN))) {
        const perPickup = per === 'pickup' || per === 'shift';
        const average = perPickup ? divide(total, pickups.length) : dailyAverage;
        const text = perPickup
            ? say.pickupAverage(say.liters(average), say.liters(total), pickups.length)
            : say.dailyAverage(say.liters(average), say.liters(total), days.length);
        const listed = statistic || details.length > LONGEST_BREAKDOWN ? [] : details;
        return {text: text + say.details(listed), figure: {value: average, format: say.liters, adds: false}};
    }
    if (statistic) {
        const bestOf = (entries: Pick<Pickup, 'date' | 'liters'>[], words: typeof say.extremeDay): Finding => {
            const best = extremes(entries, entry => entry.liters, statistic === 'lowest');
            return found(
                words(statistic, say.dates(best.map(entry => entry.date)), say.liters(best[0]!.liters)),
                best[0]!.liters,
            );
        };
        // "My largest delivery" is one pickup to some and a whole day to others.
        const [day, pickup] = [bestOf(days, say.extremeDay), bestOf(pickups, say.extremePickup)];
        return per === 'pickup' ? {...pickup, text: `${pickup.text}; ${day.text}`} : day;
    }
    const note = stated === undefined ? '' : `. ${say.statementDiffers(say.liters(stated))}`;
    return found(say.delivered(say.liters(total)) + say.details(details) + note, total);
};

export const pickupCount: Tool = (period, inquiry) => {
    const {say} = inquiry;
    const pickups = pickupsIn(period, inquiry);
    const {days, liters: total} = summarizeProduction(pickups);
    const details = (days.length === 1 ? pickups : []).map(
        pickup => `${say.liters(pickup.liters)} ${pickup.time ? say.at(pickup.time) : say.shift[pickup.shift]}`,
    );
    const text = say.pickups(pickups.length, days.length, say.liters(total)) + say.details(details);
    return pickups.length > 0 ? counted(text, pickups.length) : undefined;
};

/** Only months that have pickups are looked at, and not today: its pickup may be yet to come. */
export const missedDays: Tool = (period, inquiry) => {
    const {books, say} = inquiry;
    const collected = new Set(pickupsIn(period, inquiry).map(pickup => pickup.date));
    const dates = books
        .monthsIn(period)
        .flatMap(records => (records.pickups.length > 0 ? daysOf(records.month) : []))
        .filter(date => holds(period, date) && date < books.today);
    const missed = dates.filter(date => !collected.has(date));
    const text = say.missedDays(missed.length) + (missed.length > 0 ? `: ${say.dates(missed)}` : '');
    return dates.length > 0 ? counted(text, missed.length) : undefined;
};
