import type {Shelf} from '../../services/storage';
import type {Saga} from '../effects';

export function* issuanceSaga(_shelf?: Shelf): Saga {}
