import type {ComponentProps} from 'react';
import {Keyboard, Platform} from 'react-native';
import {Navigation, type Options} from 'react-native-navigation';
import type {SCREENS} from '../screens';
import {colors} from '../styles/theme';

export type ScreenName = keyof typeof SCREENS;

export interface ScreenProps {
    componentId: string;
}

type PassedProps<Name extends ScreenName> = Omit<
    ComponentProps<ReturnType<(typeof SCREENS)[Name]>['default']>,
    'componentId'
>;

const FADE_MS = 150;

// Android's default slides a screen up. Its safe area is measured where it is drawn, so the header would jump on arrival.
const ANDROID_ANIMATIONS: Options['animations'] = {
    push: {content: {enter: {alpha: {from: 0, to: 1, duration: FADE_MS}}}},
    pop: {content: {exit: {alpha: {from: 1, to: 0, duration: FADE_MS}}}},
};

// Native titles ignore the font scale, so every screen draws its own header.
export const DEFAULT_OPTIONS: Options = {
    topBar: {visible: false},
    layout: {orientation: ['portrait'], componentBackgroundColor: colors.page},
    statusBar: {style: 'light', drawBehind: true, backgroundColor: 'transparent'},
    ...(Platform.OS === 'android' && {animations: ANDROID_ANIMATIONS}),
};

/** Screens that are opening another. A second tap meanwhile would open it twice. */
const leaving = new Set<string>();

export function goTo<Name extends ScreenName>(from: string, name: Name, passProps?: PassedProps<Name>): void {
    if (!leaving.has(from)) {
        leaving.add(from);
        // On Android the library would leave it open over the new screen.
        Keyboard.dismiss();
        const arrived = (): boolean => leaving.delete(from);
        Navigation.push(from, {component: {name, passProps}}).then(arrived, arrived);
    }
}

export function goBack(from: string): void {
    // It rejects when the screen is already gone, as after a double tap.
    Navigation.pop(from).catch(() => {});
}

let rootsShown = 0;

export function startAt(name: ScreenName): void {
    rootsShown++;
    void Navigation.setRoot({root: {stack: {children: [{component: {name}}]}}});
}

/** For a button of a system alert, which stays up when the app locks under it. */
export function unlessLockedSince(action: () => void): () => void {
    const root = rootsShown;
    return () => {
        if (root === rootsShown) {
            action();
        }
    };
}
