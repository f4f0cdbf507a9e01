import type {ReactElement} from 'react';
import {NoticeBar} from '../../components/NoticeBar';
import {issuanceText as text} from '../../locales/issuance';
import {useAppSelector} from '../../store/hooks';
import type {Task} from '../../store/issuance/slice';

/** Why the last request failed, and whether the phone is failing to keep what is typed. */
export function TaskNotices({task}: {task: Task | undefined}): ReactElement {
    const unsaved = useAppSelector(state => state.issuance.unsaved);
    return (
        <>
            {task && task !== 'working' && <NoticeBar urgent tone="danger" message={text.problem[task]} />}
            {unsaved && <NoticeBar urgent tone="warning" icon="hard-drive" message={text.unsaved} />}
        </>
    );
}
