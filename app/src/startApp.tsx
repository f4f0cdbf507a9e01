import type {ComponentType, ReactElement} from 'react';
import {Navigation, type Options} from 'react-native-navigation';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {SCREENS} from './screens';
import type {Services} from './services/types';
import {createAppStore, type AppStore} from './store';
import {selectStage, type Stage} from './store/session/selectors';
import {locked} from './store/session/slice';
import {DEFAULT_OPTIONS, startAt, type ScreenName} from './utils/navigation';

type ScreenComponent = ComponentType<object> & {route: string; options?: Options};

const ROOTS: Record<Stage, ScreenName> = {
    starting: 'Start',
    signIn: 'SignIn/Form',
    choosePassword: 'SignIn/Password',
    notice: 'SignIn/Notice',
    open: 'Home/Overview',
};

/** Each screen is a React root of its own. */
function withProviders(Content: ScreenComponent, store: AppStore): ComponentType<object> {
    function Root(props: object): ReactElement {
        return (
            <Provider store={store}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <Content {...props} />
                </SafeAreaProvider>
            </Provider>
        );
    }
    return Object.assign(Root, {displayName: Content.route, options: Content.options});
}

export function startApp(services: Services): AppStore {
    const store = createAppStore(services);
    for (const [name, load] of Object.entries(SCREENS)) {
        Navigation.registerComponent(name, () => withProviders(load().default as ScreenComponent, store));
    }

    let shown: Stage | undefined;
    function showStage(): void {
        shown = selectStage(store.getState());
        startAt(ROOTS[shown]);
    }
    store.subscribe(() => shown && shown !== selectStage(store.getState()) && showStage());

    // On Android this fires again when the app is reopened while the store is still alive.
    Navigation.events().registerAppLaunchedListener(() => {
        shown = undefined;
        store.dispatch(locked());
        Navigation.setDefaultOptions(DEFAULT_OPTIONS);
        showStage();
    });
    return store;
}
