import type {Shelf} from '../../services/storage';
import type {Saga} from '../effects';

export function* assistantSaga(_shelf?: Shelf): Saga {}
