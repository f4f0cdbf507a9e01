import type {ServerClock} from '../../../../domain/api';
import {DAY_MS} from '../../../../domain/calendar';

/** The server's clock at its last reply, and what the phone's said at that moment. */
export interface ClockReading extends ServerClock {
    phoneNow: number;
}

const BRASILIA_OFFSET_MINUTES = -180;
const WILDLY_WRONG_MS = 60 * DAY_MS;

/** The best guess at the true time. It is never earlier than the last reply. */
export function correctClock(reading: ClockReading | null, phoneNow: number): ServerClock {
    if (!reading) {
        return {now: phoneNow, utcOffsetMinutes: BRASILIA_OFFSET_MINUTES};
    }
    const skew = reading.now - reading.phoneNow;
    // A clock that was wildly wrong may have been put right since, and the old correction would now spoil it.
    const guesses = Math.abs(skew) > WILDLY_WRONG_MS ? [phoneNow + skew, phoneNow] : [phoneNow + skew];
    const possible = guesses.filter(guess => guess >= reading.now);
    return {now: possible.length > 0 ? Math.min(...possible) : reading.now, utcOffsetMinutes: reading.utcOffsetMinutes};
}
