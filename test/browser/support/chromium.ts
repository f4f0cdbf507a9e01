import {execSync} from 'node:child_process';
import {chromium} from 'playwright-core';

/** The browser named by CHROMIUM, or else the `chromium` on the PATH. */
export function launchChromium() {
    return chromium.launch({
        executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', {encoding: 'utf8'}).trim(),
        args: ['--disable-background-networking', '--disable-component-update', '--no-pings'],
    });
}

/** A producer's fingers and eyes, on the screen that is on top, or on the alert that covers it. */
export function drive(page) {
    const top = page.locator('dialog[open], body:not(:has(dialog[open])) section:not([hidden])');
    return {
        top,
        tap: name => top.getByRole('button', {name, exact: true}).first().click(),
        type: (label, text) => top.getByLabel(label, {exact: true}).fill(text),
        see: text => top.getByText(text, {exact: true}).first().waitFor(),
    };
}
