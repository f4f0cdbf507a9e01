import type {Operation} from './operation';

export const deletionOperations: Operation[] = [];
