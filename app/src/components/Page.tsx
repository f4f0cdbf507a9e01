import {createContext, useCallback, useContext, useEffect, useRef, type ReactElement, type RefObject} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {space} from '../styles/theme';

/** Long enough for a new message to be laid out. Of several that appear together, the first is shown. */
const SETTLE_MS = 60;

type Target = RefObject<View | null>;

const RevealContext = createContext<(target: Target) => void>(() => {});

const styles = StyleSheet.create({
    viewport: {flex: 1},
    content: {flexGrow: 1},
});

/** A ref for a view that is scrolled into sight whenever `reason` changes to something true. */
export function useReveal(reason: unknown, sameViewAs?: Target): Target {
    const reveal = useContext(RevealContext);
    const own = useRef<View>(null);
    const ref = sameViewAs ?? own;
    useEffect(() => {
        if (reason) {
            reveal(ref);
        }
    }, [reason, ref, reveal]);
    return ref;
}

/** The scrolling part of a screen. */
export function Page({children, ...props}: ScrollViewProps): ReactElement {
    const viewport = useRef<View>(null);
    const scroller = useRef<ScrollView>(null);
    const offset = useRef(0);
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
    const revealed = useRef<Target>(undefined);

    // Also when the page changes size, since the keyboard opens after its field was brought into sight.
    const scrollToRevealed = useCallback(() => {
        viewport.current?.measureInWindow((_left, top, _width, height) =>
            revealed.current?.current?.measureInWindow((_x, y, _targetWidth, targetHeight) => {
                const belowBottom = Math.max(0, y + targetHeight + space.s - (top + height));
                const distance = Math.min(belowBottom, y - top - space.s);
                if (distance !== 0) {
                    scroller.current?.scrollTo({y: offset.current + distance});
                }
            }),
        );
    }, []);
    const reveal = useCallback(
        (target: Target) => {
            timer.current ??= setTimeout(() => {
                timer.current = undefined;
                revealed.current = target;
                scrollToRevealed();
            }, SETTLE_MS);
        },
        [scrollToRevealed],
    );
    useEffect(() => () => clearTimeout(timer.current), []);

    return (
        <View ref={viewport} collapsable={false} onLayout={scrollToRevealed} style={styles.viewport}>
            <ScrollView
                ref={scroller}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                scrollEventThrottle={16}
                onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
                {...props}>
                <RevealContext value={reveal}>{children}</RevealContext>
            </ScrollView>
        </View>
    );
}
