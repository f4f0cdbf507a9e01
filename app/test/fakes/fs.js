/**
 * Stands in for react-native-fs. Like the real one, a download resolves on any status, leaves a partial file
 * when it is cut, and never settles once it is stopped.
 */
import http from 'node:http';

export const CachesDirectoryPath = '/caches';

export const folder = {
    reset() {
        /** `entries` maps a path to `{content, mtime}`. A folder has no content. */
        Object.assign(this, {entries: new Map(), full: false});
    },
    files() {
        return [...this.entries].filter(([, entry]) => entry.content).map(([path]) => path);
    },
};
folder.reset();

const jobs = [];
let writes = 0;

function write(path, content) {
    folder.entries.set(path, {content, mtime: new Date(++writes)});
}

function entryAt(path) {
    if (!folder.entries.has(path)) {
        throw new Error(`ENOENT: ${path}`);
    }
    return folder.entries.get(path);
}

const parentOf = path => path.slice(0, path.lastIndexOf('/'));

export const exists = async path => folder.entries.has(path);
export const mkdir = async path => write(path);
export const stat = async path => ({size: entryAt(path).content.length});
export const readDir = async parent =>
    [...folder.entries].filter(([path]) => parentOf(path) === parent).map(([path, {mtime}]) => ({path, mtime}));

export async function unlink(removed) {
    entryAt(removed);
    [...folder.entries.keys()]
        .filter(path => `${path}/`.startsWith(`${removed}/`))
        .forEach(path => folder.entries.delete(path));
}

export async function moveFile(from, to) {
    entryAt(parentOf(to));
    write(to, entryAt(from).content);
    folder.entries.delete(from);
}

export function downloadFile({fromUrl, toFile, headers, begin, progress}) {
    const job = {stopped: false};
    const promise = new Promise((resolve, reject) => {
        job.request = http.get(fromUrl, {headers, agent: false}, response => {
            const {statusCode} = response;
            const contentLength = Number(response.headers['content-length'] ?? -1);
            let content = Buffer.alloc(0);
            begin({statusCode, contentLength, headers: response.headers});
            write(toFile, content);
            response.on('data', chunk => {
                if (folder.full) {
                    return reject(new Error('ENOSPC (No space left on device)'));
                }
                write(toFile, (content = Buffer.concat([content, chunk])));
                progress({contentLength, bytesWritten: content.length});
            });
            response.on('close', () => job.stopped || resolve({statusCode, bytesWritten: content.length}));
        });
        job.request.on('error', error => job.stopped || reject(error));
    });
    return {jobId: jobs.push(job) - 1, promise};
}

export function stopDownload(jobId) {
    jobs[jobId].stopped = true;
    jobs[jobId].request.destroy();
}
