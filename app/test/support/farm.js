import {daysOf, lastDayOf, monthsBetween} from '../../../domain/calendar';

export const YESTERDAY = [
    {date: '2026-12-31', shift: 'morning', liters: 120, tempC: 3.8},
    {date: '2026-12-31', shift: 'afternoon', liters: 95, tempC: 8},
];

export const NOVEMBER = {
    month: '2026-11',
    liters: 3000,
    pricePerLiter: 2.5,
    closed: true,
    paymentDate: '2026-12-15',
    discounts: [
        {label: 'Funrural', amount: 112.5},
        {label: 'Frete', amount: 37.5},
    ],
};

/** The figures of the spec's acceptance checks. */
export const SMALL_FARM = {
    deliveries: [{date: '2026-11-10', shift: 'morning', liters: 3000, tempC: 4}, ...YESTERDAY],
    statements: [NOVEMBER],
    invoices: [{number: '4512', issuedAt: '2026-11-30', value: 7500}],
};

/** Two pickups a day from `first` through December 2026. Each pickup of the nth month has 100 + n liters. */
export function farmSince(first) {
    const months = monthsBetween(first, '2026-12').map((month, index) => {
        const pickups = daysOf(month).flatMap(date =>
            ['morning', 'afternoon'].map(shift => ({date, shift, liters: 100 + index, tempC: 4})),
        );
        return {month, pickups, number: String(1000 + index), liters: pickups.length * (100 + index)};
    });
    return {
        deliveries: months.flatMap(({pickups}) => pickups),
        statements: months.map(({month, liters}) => ({month, liters, pricePerLiter: 2, closed: true})),
        invoices: months.map(({month, number, liters}) => ({
            number,
            issuedAt: lastDayOf(month),
            value: liters * 2,
        })),
    };
}
