import {z} from 'zod';
import {MB} from '../limits';
import {decodeText} from './csv';
import {readUpTo} from './documents';
import {Illegible} from './findings';
import {COLUMN_NAMES, type Mapping} from './headers';
import {headingKey} from './headings';

const mappingSchema = z.record(z.string(), z.string().nullable());

function keyOfOurs(name: string): string {
    if (!COLUMN_NAMES.map(headingKey).includes(headingKey(name))) {
        throw new Illegible(`cita a coluna "${name}", que não existe. As colunas são: ${COLUMN_NAMES.join(', ')}`);
    }
    return headingKey(name);
}

/** Reads a JSON object from a system's own column names to ours, or to null for a column to leave out. */
export function readMapping(path?: string): Mapping {
    try {
        const pairs = path ? Object.entries(mappingSchema.parse(JSON.parse(decodeText(readUpTo(MB, path))))) : [];
        return new Map(pairs.map(([theirs, ours]) => [headingKey(theirs), ours ? keyOfOurs(ours) : '']));
    } catch (error) {
        const cause = error instanceof Illegible ? error.message : 'precisa ser um JSON como {"Volume": "litros"}';
        throw new Error(`O mapa de colunas ${path} ${cause}.`);
    }
}
