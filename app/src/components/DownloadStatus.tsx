import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'react-redux';
import {commonText} from '../locales/common';
import {documentText} from '../locales/documents';
import {documentRequested, downloadDismissed, type DocumentRef} from '../store/documents/slice';
import {useAppSelector} from '../store/hooks';
import type {RootState} from '../store/reducer';
import {colors, space} from '../styles/theme';
import {Button} from './Button';
import {NoticeBar} from './NoticeBar';
import {useReveal} from './Page';
import {Text} from './Text';

const styles = StyleSheet.create({
    status: {paddingHorizontal: space.l, paddingVertical: space.s, gap: space.s},
    track: {height: space.m, backgroundColor: colors.divider},
    done: {height: '100%', backgroundColor: colors.primary},
});

/** Under whatever starts a download: its progress, or why it failed, with the saved copy if there is one. */
export function DownloadStatus({document}: {document: DocumentRef}): ReactElement | null {
    const {dispatch, getState} = useStore<RootState>();
    const {path} = document;
    const download = useAppSelector(({documents}) => (documents.download?.path === path ? documents.download : null));
    const ref = useReveal(download?.stage);

    // Leaving cancels, so that no share sheet opens later over another screen.
    useEffect(
        () => () => {
            if (getState().documents.download?.path === path) {
                dispatch(downloadDismissed());
            }
        },
        [dispatch, getState, path],
    );

    if (!download) {
        return null;
    }
    return (
        <View ref={ref} collapsable={false} style={styles.status}>
            {download.stage === 'fetching' ? (
                <>
                    <View
                        accessible
                        role="progressbar"
                        aria-label={documentText.downloading(download.percent)}
                        style={styles.track}>
                        <View style={[styles.done, {width: `${download.percent}%`}]} />
                    </View>
                    <Text centered aria-hidden>
                        {documentText.downloading(download.percent)}
                    </Text>
                    <Button kind="secondary" label={commonText.cancel} onPress={() => dispatch(downloadDismissed())} />
                </>
            ) : (
                <>
                    <NoticeBar urgent tone="danger" message={documentText.problem[download.problem]} />
                    {download.savedCopy && (
                        <Button
                            kind="secondary"
                            icon="file"
                            label={documentText.savedCopy}
                            onPress={() => dispatch(documentRequested({...document, savedCopy: true}))}
                        />
                    )}
                </>
            )}
        </View>
    );
}
