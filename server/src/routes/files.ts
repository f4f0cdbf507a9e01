import type {IRouter} from 'express';
import type {Context} from '../context';
import {found} from '../errors';
import {parseFileId} from '../filePaths';
import {readingSession} from '../http/signedIn';
import {createThrottle} from '../http/throttle';

export const FILES_PER_MINUTE = 300;

export function fileRoutes(router: IRouter, context: Context): void {
    const throttle = createThrottle(FILES_PER_MINUTE, 60);

    router.get('/files/:id', async (req, res) => {
        const session = await readingSession(context, req);
        await throttle(session.producerId);
        const {kind, id} = found(parseFileId(req.params.id));
        const {findDocument} = await import('../documents/find');
        const document = await context.db.snapshot(sql => findDocument[kind](sql, session, id, context.now()));
        const content = await document.content();
        // Never compressed: the phone checks the bytes that it saved against this length.
        res.writeHead(200, {
            'Content-Type': `application/${document.type}`,
            'Content-Length': content.length,
            'Content-Disposition': `attachment; filename="${document.name.replace(/\W+/g, '-')}.${document.type}"`,
            'Cache-Control': 'no-store',
        });
        res.end(content);
    });
}
