import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {createQueue} from '../utils/queue';
import {downloadHeaders, fileNameOf, mediaTypeOf} from './documentTypes';
import {TIMING} from './timing';
import type {DocumentRef, DownloadOutcome, Files, Transfer} from './types';

const MAX_SAVED_DOCUMENTS = 60;

// Android shares only from the cache folder.
const ROOT = `${fs.CachesDirectoryPath}/documents`;

function folderOf({path}: DocumentRef): string {
    return `${ROOT}/${path.replace(/\W/g, '-')}`;
}

function fileOf(document: DocumentRef): string {
    return `${folderOf(document)}/${fileNameOf(document)}`;
}

/** The library resolves on an error page and on a cut body, and once stopped it may never settle. */
function fetchTo(toFile: string, fromUrl: string, mediaType: string, transfer: Transfer): Promise<DownloadOutcome> {
    return new Promise((resolve, reject) => {
        let expectedBytes: number | undefined;
        const {jobId, promise} = fs.downloadFile({
            fromUrl,
            toFile,
            headers: downloadHeaders(transfer.token),
            cacheable: false,
            connectionTimeout: TIMING.stalled,
            readTimeout: TIMING.stalled,
            progressInterval: 250,
            begin({contentLength, headers}) {
                const type = Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type')?.[1];
                expectedBytes = type?.startsWith(mediaType) ? contentLength : undefined;
            },
            progress: ({bytesWritten, contentLength}) => transfer.onProgress(bytesWritten / contentLength),
        });
        transfer.signal.addEventListener('abort', () => {
            fs.stopDownload(jobId);
            resolve('broken');
        });
        promise
            .then(async ({statusCode}) => {
                if (statusCode !== 200) {
                    return statusCode;
                }
                return Number((await fs.stat(toFile)).size) === expectedBytes ? 'saved' : 'broken';
            })
            .then(resolve, reject);
    });
}

async function discard(path: string): Promise<void> {
    await fs.unlink(path).catch(() => {});
}

async function keep(partial: string, document: DocumentRef): Promise<void> {
    await discard(folderOf(document));
    await fs.mkdir(folderOf(document));
    await fs.moveFile(partial, fileOf(document));
    const newestFirst = (await fs.readDir(ROOT)).sort((a, b) => Number(b.mtime) - Number(a.mtime));
    const others = newestFirst.filter(entry => entry.path !== folderOf(document));
    await Promise.all(others.slice(MAX_SAVED_DOCUMENTS - 1).map(entry => discard(entry.path)));
}

export function createFiles(serverUrl: string): Files {
    const inTurn = createQueue();
    let downloads = 0;
    return {
        async download(document, transfer) {
            const partial = `${ROOT}/${++downloads}.partial`;
            try {
                await inTurn(() => fs.mkdir(ROOT));
                const outcome = transfer.signal.aborted
                    ? 'broken'
                    : await fetchTo(partial, serverUrl + document.path, mediaTypeOf(document), transfer);
                if (outcome === 'saved' && !transfer.signal.aborted) {
                    await inTurn(() => keep(partial, document));
                }
                return outcome;
            } catch (error) {
                return /ENOSPC|space/i.test(String(error)) ? 'noSpace' : 'broken';
            } finally {
                await discard(partial);
            }
        },
        has: document => fs.exists(fileOf(document)).catch(() => false),
        share: document =>
            Share.open({
                url: `file://${fileOf(document)}`,
                type: mediaTypeOf(document),
                failOnCancel: false,
                // Without these, Android's sheet is headed "Share" in English and offers only apps that send the file on.
                title: fileNameOf(document),
                showAppsToView: true,
            }).then(
                () => true,
                () => false,
            ),
        clear: () => inTurn(() => discard(ROOT)),
    };
}
