import type {Shelf} from '../../services/storage';
import type {Saga} from '../effects';

export function* privacySaga(_shelf?: Shelf): Saga {}
