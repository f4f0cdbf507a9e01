import type {IRouter} from 'express';
import type {Context} from '../context';

export function assistantRoutes(_router: IRouter, _context: Context): void {}
