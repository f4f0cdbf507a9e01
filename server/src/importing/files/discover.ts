import {readdirSync, realpathSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {formatNumber} from '../../../../domain/format';
import {LIMITS} from '../limits';
import {onDisk} from './documents';
import {Illegible, illegible} from './findings';

/** Hidden files, and what Office and macOS leave beside real ones. */
const LITTER = /^(\.|~\$|__MACOSX$)/;

export interface FoundFile {
    file: string;
    size: number;
    /** Given on the command line, rather than met in a folder. */
    named: boolean;
    fault?: Illegible;
}

/** Every file in and below the paths, once each. */
export function discover(paths: string[]): FoundFile[] {
    const files: FoundFile[] = [];
    const seen = new Set<string>();

    function visit(file: string, depth: number): void {
        if (files.length >= LIMITS.files) {
            throw new Error(
                `A importação passa do limite de ${formatNumber(LIMITS.files)} arquivos. Importe em partes.`,
            );
        }
        try {
            const [real, stats] = onDisk(() => [realpathSync.native(file), statSync(file)] as const);
            if (seen.has(real)) {
                return;
            }
            seen.add(real);
            if (!stats.isDirectory()) {
                files.push({file, size: stats.size, named: depth === 0});
            } else if (depth > LIMITS.folderDepth) {
                throw new Illegible(`passa do limite de ${LIMITS.folderDepth} níveis de pastas`);
            } else {
                const names = onDisk(() => readdirSync(file)).filter(name => !LITTER.test(name));
                names.sort().forEach(name => visit(join(file, name), depth + 1));
            }
        } catch (error) {
            files.push({file, size: 0, named: depth === 0, fault: illegible(error)});
        }
    }

    paths.forEach(path => visit(path, 0));
    return files;
}
