import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addMonths, daysOf, isIsoDate, wallTime} from '../calendar';

test.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2026-04-31', false],
    ['2026-13-01', false],
    ['2026-12-00', false],
    ['2026-12-1', false],
])('%s is a date: %s', (text, expected) => {
    expect(isIsoDate(text)).toBe(expected);
});

test("months step, and hold their days, as the system's calendar has them", () => {
    const agrees = steps => {
        const lastDay = new Date(Date.UTC(2027, steps + 1, 0));
        const days = daysOf(addMonths('2027-01', steps));
        expect(days).toHaveLength(lastDay.getUTCDate());
        expect(days.at(-1)).toBe(lastDay.toISOString().slice(0, 10));
    };
    fc.assert(fc.property(fc.integer({min: -600, max: 600}), agrees), {seed: 2027});
});

test("the cooperative's day turns at its own midnight", () => {
    const now = Date.parse('2027-01-01T03:00:00Z');
    expect(wallTime({now, utcOffsetMinutes: -180})).toEqual({date: '2027-01-01', time: '00:00'});
    expect(wallTime({now, utcOffsetMinutes: -240})).toEqual({date: '2026-12-31', time: '23:00'});
});
