import type {ComponentProps} from 'react';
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

// Native titles ignore the font scale, so every screen draws its own header.
export const DEFAULT_OPTIONS: Options = {
    topBar: {visible: false},
    layout: {orientation: ['portrait'], componentBackgroundColor: colors.page},
    statusBar: {style: 'light', drawBehind: true, backgroundColor: 'transparent'},
};

/** Screens that are opening another. A second tap meanwhile would open it twice. */
const leaving = new Set<string>();

export function goTo<Name extends ScreenName>(from: string, name: Name, passProps?: PassedProps<Name>): void {
    if (!leaving.has(from)) {
        leaving.add(from);
        const arrived = (): boolean => leaving.delete(from);
        Navigation.push(from, {component: {name, passProps}}).then(arrived, arrived);
    }
}

export function goBack(from: string): void {
    // It rejects when the screen is already gone, as after a double tap.
    Navigation.pop(from).catch(() => {});
}

export function startAt(name: ScreenName): void {
    void Navigation.setRoot({root: {stack: {children: [{component: {name}}]}}});
}
