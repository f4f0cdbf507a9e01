import {put} from 'typed-redux-saga';
import type {Catalog} from '../../../../domain/api';
import type {Customer, Product} from '../../../../domain/entities';
import {CATALOG_KEY} from '../../../../domain/sync';
import {isCustomer, isProduct} from '../../factories/catalog';
import {oneOf, shape, type Guard} from '../../factories/shapes';
import {refusalCode, type Result} from '../../services/api';
import {getState, type Saga} from '../effects';
import {amendPart} from '../records/periods';
import {selectCatalog} from '../records/selectors';
import {syncRequested} from '../records/slice';
import {callServer} from '../session/renewal';
import {issuanceProblemOf} from './problems';
import {formDropped, keyOf, taskEnded, taskFailed, taskStarted, type RecordRef, type recordSubmitted} from './slice';

type Registration = Customer | Product;

const GUARDS: Record<RecordRef['kind'], Guard<Registration>> = {customers: isCustomer, products: isProduct};

function pathOf({kind, id}: RecordRef): string {
    return `/${kind}/${encodeURIComponent(id)}`;
}

/** After a lost reply, or a change from another phone, this one is wrong about whether the record exists. */
function* save({kind, id}: RecordRef, fields: object): Saga<Result<Registration>> {
    const request = {body: {id, ...fields}, expect: GUARDS[kind]};
    const create = {...request, method: 'POST', path: `/${kind}`} as const;
    const replace = {...request, method: 'PUT', path: pathOf({kind, id})} as const;
    const exists = selectCatalog(yield* getState())?.[kind].some(record => record.id === id);
    const result = yield* callServer(exists ? replace : create);
    const mistaken = refusalCode(result) === (exists ? 'not_found' : 'conflict');
    return mistaken ? yield* callServer(exists ? create : replace) : result;
}

function* remove(ref: RecordRef): Saga<Result<null>> {
    const expect = shape<{id: string}>({id: oneOf(ref.id)});
    const result = yield* callServer({method: 'DELETE', path: pathOf(ref), expect});
    return result.kind === 'ok' || refusalCode(result) === 'not_found' ? {kind: 'ok', data: null} : result;
}

export function* submitRecord({payload: {fields, ...ref}}: ReturnType<typeof recordSubmitted>): Saga {
    const key = keyOf(ref);
    if ((yield* getState()).issuance.tasks[key] === 'working') {
        return;
    }
    yield* put(taskStarted(key));
    const result = fields ? yield* save(ref, fields) : yield* remove(ref);
    if (result.kind !== 'ok') {
        yield* put(taskFailed({key, problem: issuanceProblemOf(result)}));
        yield* put(syncRequested());
        return;
    }
    yield* amendPart<Catalog>(CATALOG_KEY, catalog => {
        const others = catalog[ref.kind].filter(record => record.id !== ref.id);
        return {...catalog, [ref.kind]: result.data ? [result.data, ...others] : others};
    });
    yield* put(formDropped(key));
    yield* put(taskEnded(key));
}
