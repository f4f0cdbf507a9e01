import type {DocumentRef} from '../services/types';

/** The name is what the bank or the accountant sees, so it is Portuguese whatever the phone's language. */
export function invoiceDocument(number: string, path: string, extension: 'pdf' | 'xml' = 'pdf'): DocumentRef {
    return {path, name: `nota-${number}.${extension}`};
}
