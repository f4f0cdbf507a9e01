import {lstat, mkdtemp, rename, rm, writeFile} from 'node:fs/promises';
import {basename, dirname, join, parse} from 'node:path';

/** Writes beside `path`, readable by this user alone, and hands the result to `place`. */
async function stage<T>(path: string, content: Buffer, place: (staged: string) => Promise<T>): Promise<T> {
    const folder = await mkdtemp(join(dirname(path), '.dairy-'));
    try {
        const staged = join(folder, basename(path));
        await writeFile(staged, content, {mode: 0o600, flush: true});
        return await place(staged);
    } finally {
        await rm(folder, {recursive: true, force: true});
    }
}

function unwritable(path: string): (error: NodeJS.ErrnoException) => never {
    return error => {
        throw new Error(`Não é possível gravar ${path} (${error.code ?? error.message}).`);
    };
}

export function proveWritable(path: string): Promise<void> {
    return stage(path, Buffer.from('test'), async () => {
        const existing = await lstat(path).catch(() => undefined);
        if (/[/\\]$/.test(path) || (existing && !existing.isFile())) {
            throw new Error('não é um arquivo');
        }
    }).catch(unwritable(path));
}

/** A file already there is kept under another name, which is returned. */
export function writePrivateFile(path: string, content: Buffer): Promise<string | undefined> {
    return stage(path, content, async staged => {
        const {dir, name, ext} = parse(path);
        const existing = await lstat(path).catch(() => undefined);
        const kept = existing && join(dir, `${name}-anterior-${new Date().toISOString().replace(/\D/g, '')}${ext}`);
        if (kept) {
            await rename(path, kept);
        }
        await rename(staged, path);
        return kept;
    }).catch(unwritable(path));
}
