import {readFileSync, realpathSync, statSync} from 'node:fs';
import {isAbsolute, relative, resolve, sep} from 'node:path';
import {LIMITS, MB} from '../limits';
import {isPdf} from '../records';
import {Illegible} from './findings';

const CAUSES: Record<string, string> = {ENOENT: 'não foi encontrado', EACCES: 'não tem permissão de leitura'};

/** Runs a call to the file system, and words its failure for staff. */
export function onDisk<T>(call: () => T): T {
    try {
        return call();
    } catch (error) {
        const {code = 'erro'} = error as NodeJS.ErrnoException;
        throw new Illegible(CAUSES[code] ?? `não pôde ser lido (${code})`);
    }
}

export function readUpTo(limit: number, path: string): Buffer {
    const stats = onDisk(() => statSync(path));
    if (!stats.isFile()) {
        throw new Illegible('não é um arquivo');
    }
    if (stats.size > limit) {
        throw new Illegible(`passa do limite de ${limit / MB} MB`);
    }
    return onDisk(() => readFileSync(path));
}

function confine(folder: string, path: string): string {
    const way = relative(folder, path);
    if (way.split(sep)[0] === '..' || isAbsolute(way)) {
        throw new Illegible('fica fora da pasta da tabela; o PDF precisa estar nela ou em uma subpasta');
    }
    return path;
}

/** The real path of a PDF that a table names. Neither the name nor a link may lead out of the table's folder. */
export function locatePdf(folder: string, name: string): string {
    const named = confine(folder, resolve(folder, name.replaceAll('\\', '/')));
    const path = confine(
        realpathSync(folder),
        onDisk(() => realpathSync(named)),
    );
    if (!isPdf(readUpTo(LIMITS.pdfBytes, path))) {
        throw new Illegible('não é um PDF');
    }
    return path;
}
