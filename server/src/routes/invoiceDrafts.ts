import type {IRouter} from 'express';
import type {Context} from '../context';

export function invoiceDraftRoutes(_router: IRouter, _context: Context): void {}
