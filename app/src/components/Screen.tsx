import type {PropsWithChildren, ReactElement} from 'react';
import {Frame, type FrameProps} from './Frame';
import {Page} from './Page';

export function Screen({children, ...frame}: PropsWithChildren<FrameProps>): ReactElement {
    return (
        <Frame {...frame}>
            <Page>{children}</Page>
        </Frame>
    );
}
