const MAX_REMEMBERED = 100_000;

/** For work on values that a table repeats on row after row: taxpayer numbers, dates, liters. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
    const known = new Map<Key, Value>();
    return key => {
        let value = known.get(key);
        if (value === undefined) {
            if (known.size >= MAX_REMEMBERED) {
                known.clear();
            }
            value = compute(key);
            known.set(key, value);
        }
        return value;
    };
}
