import type {DocumentRef} from './types';

export function mediaTypeOf({name}: DocumentRef): string {
    return name.endsWith('.xml') ? 'application/xml' : 'application/pdf';
}

/** An invoice's number is the cooperative's text, and must not be able to name another folder. */
export function fileNameOf({name}: DocumentRef): string {
    return name.replace(/[^\w.-]+/g, '-');
}

export function downloadHeaders(token: string): Record<string, string> {
    return {Authorization: `Bearer ${token}`, 'Cache-Control': 'no-store', 'Accept-Encoding': 'identity'};
}
