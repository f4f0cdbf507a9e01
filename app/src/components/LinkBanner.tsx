import type {ReactElement} from 'react';
import {View} from 'react-native';
import {commonText} from '../locales/common';
import {useAppSelector} from '../store/hooks';
import type {RootState} from '../store/reducer';
import type {IconName} from './Icon';
import {NoticeBar} from './NoticeBar';

type Condition = keyof typeof commonText.banner;

const ICONS: Record<Condition, IconName> = {
    inactive: 'archive',
    offline: 'wifi-off',
    weakSignal: 'bar-chart',
    serverTrouble: 'cloud-off',
    signInPaused: 'lock',
    unsaved: 'hard-drive',
};

export function selectCondition({session, link, records}: RootState): Condition | null {
    if (session.notice) {
        return 'inactive';
    }
    return link.connected ? (link.trouble ?? (records.unsaved ? 'unsaved' : null)) : 'offline';
}

/** Why the figures are not being refreshed, when they are not. */
export function LinkBanner(): ReactElement {
    const condition = useAppSelector(selectCondition);
    return (
        <View aria-live="polite">
            {condition && <NoticeBar tone="warning" icon={ICONS[condition]} message={commonText.banner[condition]} />}
        </View>
    );
}
