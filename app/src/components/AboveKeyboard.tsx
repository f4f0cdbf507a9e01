import type {PropsWithChildren, ReactNode} from 'react';

/** On Android the navigation library already shrinks the screen, and a keyboard provider would fight it. */
export function AboveKeyboard({children}: PropsWithChildren): ReactNode {
    return children;
}
