/** Checks of what comes from the network or from storage. A schema library would cost a slow phone its start-up. */
export type Guard<T> = (value: unknown) => value is T;

export const isText = (value: unknown): value is string => typeof value === 'string';
export const isNumber = (value: unknown): value is number => Number.isFinite(value);
export const isFlag = (value: unknown): value is boolean => typeof value === 'boolean';
export const isObject = (value: unknown): value is Record<string, unknown> =>
    typeof value === 'object' && value !== null;

export function oneOf<const T>(...options: T[]): Guard<T> {
    return (value): value is T => options.includes(value as T);
}

export function orNull<T>(guard: Guard<T>): Guard<T | null> {
    return (value): value is T | null => value === null || guard(value);
}

export function optional<T>(guard: Guard<T>): Guard<T | undefined> {
    return (value): value is T | undefined => value === undefined || guard(value);
}

export function listOf<T>(guard: Guard<T>): Guard<T[]> {
    return (value): value is T[] => Array.isArray(value) && value.every(guard);
}

export function mapOf<T>(guard: Guard<T>): Guard<Record<string, T>> {
    return (value): value is Record<string, T> => isObject(value) && Object.values(value).every(guard);
}

/** Fields that a later server adds are let through. */
export function shape<T>(fields: {[Name in keyof T]-?: Guard<T[Name]>}): Guard<T> {
    const checks = Object.entries<Guard<unknown>>(fields);
    return (value): value is T => isObject(value) && checks.every(([name, guard]) => guard(value[name]));
}
