import {configure, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';

configure({asyncUtilTimeout: 20_000});

/** Queries on the screen that is on top. Covered screens stay mounted. */
export function visible() {
    return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

export function textOf(node) {
    return typeof node === 'string' ? node.replaceAll('\u00a0', ' ') : node.children.map(textOf).join('');
}

/** Every text on the screen, in reading order. */
export function texts() {
    return visible().queryAllByText(/./).map(textOf);
}

/** Retries `check` until it stops throwing. A failure shows what was on the screen. */
export function eventually(check) {
    const onTimeout = error => new Error(`${error.message.split('<View')[0]}\nOn screen: ${texts().join(' | ')}`);
    return waitFor(check, {interval: 15, onTimeout});
}

/** Waits until these texts, strings or patterns, stand one after another. */
export function see(...wanted) {
    const fits = (text, want) => (want instanceof RegExp ? want.test(text ?? '') : text === want);
    return eventually(() => {
        const shown = texts();
        if (!shown.some((_, start) => wanted.every((want, index) => fits(shown[start + index], want)))) {
            throw new Error(`Not on screen: ${wanted.join(' | ')}`);
        }
    });
}

export function shows(text) {
    return visible().queryAllByText(text).length > 0;
}

export async function tap(name) {
    fireEvent.press(await eventually(() => visible().getByRole('button', {name, disabled: false})));
}

export function field(label) {
    return visible().getByLabelText(label);
}

export async function type(label, text) {
    fireEvent.changeText(await eventually(() => field(label)), text);
}
