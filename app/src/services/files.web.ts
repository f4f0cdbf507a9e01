import {downloadHeaders, fileNameOf, mediaTypeOf} from './documentTypes';
import type {Files} from './types';

/** In a browser, documents last as long as the page, and sharing one saves it to Downloads. */
export function createFiles(serverUrl: string): Files {
    const saved = new Map<string, string>();
    return {
        async download(wanted, {token, signal}) {
            try {
                const response = await fetch(serverUrl + wanted.path, {signal, headers: downloadHeaders(token)});
                if (!response.ok) {
                    return response.status;
                }
                const content = await response.blob();
                if (!content.type.startsWith(mediaTypeOf(wanted))) {
                    return 'broken';
                }
                saved.set(wanted.path, URL.createObjectURL(content));
                return 'saved';
            } catch {
                return 'broken';
            }
        },
        has: async ({path}) => saved.has(path),
        async share(wanted) {
            Object.assign(document.createElement('a'), {
                href: saved.get(wanted.path),
                download: fileNameOf(wanted),
            }).click();
            return true;
        },
        async clear() {
            saved.forEach(url => URL.revokeObjectURL(url));
            saved.clear();
        },
    };
}
