import {createContext, useCallback, useContext, useEffect, useRef, type ReactElement, type RefObject} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';
import {space} from '../styles/theme';

/** Long enough for a new message to be laid out. Of several that appear together, the first is shown. */
const SETTLE_MS = 60;

const RevealContext = createContext<(target: RefObject<View | null>) => void>(() => {});

const styles = StyleSheet.create({
    viewport: {flex: 1},
    content: {flexGrow: 1},
});

/** A ref for a view that is scrolled into sight whenever `reason` changes to something true. */
export function useReveal(reason: unknown): RefObject<View | null> {
    const reveal = useContext(RevealContext);
    const ref = useRef<View>(null);
    useEffect(() => {
        if (reason) {
            reveal(ref);
        }
    }, [reason, reveal]);
    return ref;
}

/** The scrolling part of a screen. */
export function Page({children, ...props}: ScrollViewProps): ReactElement {
    const viewport = useRef<View>(null);
    const scroller = useRef<ScrollView>(null);
    const offset = useRef(0);
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

    const reveal = useCallback((target: RefObject<View | null>) => {
        timer.current ??= setTimeout(() => {
            timer.current = undefined;
            viewport.current?.measureInWindow((_left, top, _width, height) =>
                target.current?.measureInWindow((_x, y, _targetWidth, targetHeight) => {
                    const belowBottom = Math.max(0, y + targetHeight + space.s - (top + height));
                    scroller.current?.scrollTo({y: offset.current + Math.min(belowBottom, y - top - space.s)});
                }),
            );
        }, SETTLE_MS);
    }, []);
    useEffect(() => () => clearTimeout(timer.current), []);

    return (
        <View ref={viewport} collapsable={false} style={styles.viewport}>
            <ScrollView
                ref={scroller}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                scrollEventThrottle={100}
                onScroll={event => (offset.current = event.nativeEvent.contentOffset.y)}
                {...props}>
                <RevealContext value={reveal}>{children}</RevealContext>
            </ScrollView>
        </View>
    );
}
