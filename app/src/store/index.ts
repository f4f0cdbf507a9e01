import {configureStore, type Store} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import type {Services} from '../services/types';
import type {SagaContext} from './effects';
import {reducer, type RootState} from './reducer';
import {rootSaga} from './rootSaga';

export interface AppStore extends Store<RootState> {
    /** Stops every saga, as the end of the process would. */
    stop(): void;
}

export function createAppStore(services: Services): AppStore {
    const sagas = createSagaMiddleware<SagaContext>({context: {services, vault: {password: null}}});
    const store = configureStore({
        reducer,
        // Actions carry passwords.
        devTools: false,
        middleware: defaults => defaults({thunk: false, immutableCheck: false, serializableCheck: false}).concat(sagas),
    });
    const task = sagas.run(rootSaga);
    return {...store, stop: () => task.cancel()};
}
