import {contentHash} from './hashing';

export type FileKind = 'statement' | 'invoice' | 'xml' | 'income';

/**
 * The path of a document. Its last part follows the content, so that a phone never takes an old saved copy for the
 * corrected document. The server ignores that part and always serves the current one.
 */
export function filePath(kind: FileKind, id: string, content: unknown): string {
    return `/files/${kind}.${id}.${contentHash(content)}`;
}

export function parseFileId(fileId: string): {kind: FileKind; id: string} | undefined {
    const [, kind, id] = /^(statement|invoice|xml|income)\.([\da-f-]+)\.[\w-]+$/.exec(fileId) ?? [];
    return id ? {kind: kind as FileKind, id} : undefined;
}
