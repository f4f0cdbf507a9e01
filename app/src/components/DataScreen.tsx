import {useEffect, type PropsWithChildren, type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator, RefreshControl} from 'react-native';
import {useDispatch} from 'react-redux';
import {commonText} from '../locales/common';
import {useAppSelector} from '../store/hooks';
import {selectOldestPart} from '../store/records/selectors';
import {partViewed, refreshRequested} from '../store/records/slice';
import {colors} from '../styles/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Frame, type FrameProps} from './Frame';
import {Freshness, selectUpdatedText} from './Freshness';
import {LinkBanner, selectCondition} from './LinkBanner';
import {Page} from './Page';

interface Props extends FrameProps {
    /** The saved part that the children show. */
    partKey: string;
    /** Other parts on the screen. It is as old as the oldest. */
    alsoShows?: string[];
    /** These two are shown even while the part is not loaded. */
    above?: ReactNode;
    below?: ReactNode;
}

/** A screen of saved figures: it says how old they are, why they are not newer, and refreshes behind them. */
export function DataScreen({
    partKey,
    alsoShows = [],
    above,
    below,
    children,
    ...frame
}: PropsWithChildren<Props>): ReactElement {
    const dispatch = useDispatch();
    const updated = useAppSelector(state =>
        selectUpdatedText(state, selectOldestPart(state, [partKey, ...alsoShows]) ?? partKey),
    );
    const refreshing = useAppSelector(state => state.records.refreshing === partKey);
    const hindered = useAppSelector(state => selectCondition(state) !== null);
    const refresh = (): void => void dispatch(refreshRequested(partKey));

    useEffect(() => void dispatch(partViewed(partKey)), [dispatch, partKey]);

    return (
        <Frame {...frame}>
            <Page
                refreshControl={
                    <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[colors.primary]} />
                }>
                <LinkBanner />
                {above}
                {updated ? (
                    <>
                        <Freshness updated={updated} refreshing={refreshing} onRefresh={refresh} />
                        {children}
                    </>
                ) : (
                    <EmptyState
                        icon="download-cloud"
                        title={commonText.notLoaded}
                        advice={hindered ? commonText.waitingForSignal : commonText.loading}>
                        {hindered ? (
                            <Button kind="secondary" label={commonText.tryAgain} busy={refreshing} onPress={refresh} />
                        ) : (
                            <ActivityIndicator size="large" color={colors.primary} aria-hidden />
                        )}
                    </EmptyState>
                )}
                {below}
            </Page>
        </Frame>
    );
}
