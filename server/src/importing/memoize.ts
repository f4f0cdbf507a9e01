const MAX_REMEMBERED = 100_000;

/** For work on values that a table repeats on row after row: taxpayer numbers, dates, liters. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
    const known = new Map<Key, Value>();
    let last: {key: Key; value: Value} | undefined;
    return key => {
        // Comparing a text just read is much cheaper than hashing it.
        if (last && last.key === key) {
            return last.value;
        }
        let value = known.get(key);
        if (value === undefined) {
            if (known.size >= MAX_REMEMBERED) {
                known.clear();
            }
            value = compute(key);
            known.set(key, value);
        }
        last = {key, value};
        return value;
    };
}
