import {divide, sum} from './amounts';
import type {IsoDate, Pickup} from './entities';

export const MAX_TANK_TEMPERATURE = 7;

export interface ProductionDay {
    date: IsoDate;
    liters: number;
    warm: boolean;
    pickups: Pickup[];
}

export interface Production {
    /** Only days that have a pickup, oldest first. */
    days: ProductionDay[];
    liters: number;
    /** Over the days that have a pickup: many farms are collected every 48 hours. */
    dailyAverage: number | null;
}

export function isWarm({tempC}: Pick<Pickup, 'tempC'>): boolean {
    return tempC !== null && tempC > MAX_TANK_TEMPERATURE;
}

export function litersOf(pickups: readonly Pickup[]): number {
    return sum(pickups.map(pickup => pickup.liters));
}

export function summarizeProduction(pickups: readonly Pickup[]): Production {
    const byDate = new Map<IsoDate, Pickup[]>();
    for (const pickup of pickups) {
        byDate.set(pickup.date, [...(byDate.get(pickup.date) ?? []), pickup]);
    }
    const days = Array.from(byDate, ([date, ofDay]) => ({
        date,
        liters: litersOf(ofDay),
        warm: ofDay.some(isWarm),
        pickups: ofDay,
    })).sort((a, b) => (a.date < b.date ? -1 : 1));
    const liters = litersOf(pickups);
    return {days, liters, dailyAverage: days.length > 0 ? divide(liters, days.length) : null};
}
