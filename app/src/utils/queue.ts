export type Queue = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs jobs one after another, so that a wipe is never overtaken by a write that was asked for before it. */
export function createQueue(): Queue {
    let last: Promise<unknown> = Promise.resolve();
    return work => {
        const result = last.then(work);
        last = result.catch(() => {});
        return result;
    };
}
