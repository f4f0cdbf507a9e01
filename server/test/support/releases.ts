import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

/** What each release stored, on its server and on one phone. `root` is the project's folder. */
export function storedByReleases(root) {
    const fixtures = join(root, 'test/fixtures');
    return readdirSync(fixtures).map(release => {
        const read = file => readFileSync(join(fixtures, release, file), 'utf8');
        return {release, dump: read('database.sql'), ...JSON.parse(read('clients.json'))};
    });
}
