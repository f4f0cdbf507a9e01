/** In milliseconds. */
export const TIMING = {
    /** A read that nobody is waiting for. */
    background: 60_000,
    /** Something that the producer tapped. */
    action: 30_000,
    /** Asking the server about a password that the phone already believes to be wrong. */
    secondOpinion: 12_000,
    /** After this long without an answer, the banner says that the signal is weak. */
    slow: 8_000,
    /** A download with no new bytes. */
    stalled: 45_000,
    keystore: 4_000,
    firstRetry: 2_000,
    longestRetry: 60_000,
    /** A share sheet takes a moment to cover the screen, and a second one would orphan the first. */
    shareSheet: 1_500,
    /** Between questions about a pending invoice. */
    poll: 4_000,
    /** Between looks at the clock, for the turn of the day. */
    tick: 20_000,
};

export type Timing = typeof TIMING;
