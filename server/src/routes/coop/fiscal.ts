import type {Operation} from './operation';

export const fiscalOperations: Operation[] = [];
