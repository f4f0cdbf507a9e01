/** Stands in for AsyncStorage, which can be full, and can fail to read one damaged row. */

export const disk = {
    reset() {
        Object.assign(this, {rows: new Map(), capacity: 6_000_000, unreadable: new Set()});
    },
    used() {
        return [...this.rows.values()].reduce((total, value) => total + value.length, 0);
    },
};
disk.reset();

export default {
    async getItem(key) {
        if (disk.unreadable.has(key)) {
            throw new Error('Row too big to fit into CursorWindow');
        }
        return disk.rows.get(key) ?? null;
    },
    async setItem(key, value) {
        if (disk.used() - (disk.rows.get(key)?.length ?? 0) + value.length > disk.capacity) {
            throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        }
        disk.unreadable.delete(key);
        disk.rows.set(key, value);
    },
    multiRemove: async keys => keys.forEach(key => disk.rows.delete(key)),
    getAllKeys: async () => [...disk.rows.keys()],
};
