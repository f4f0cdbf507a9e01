import {useEffect, type ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {NoticeBar} from '../../components/NoticeBar';
import {issuanceText as text} from '../../locales/issuance';
import {useAppSelector} from '../../store/hooks';
import {problemDismissed} from '../../store/issuance/slice';

/** Why the last request about a draft or a record failed, and whether the phone is failing to keep what is typed. */
export function TaskNotices({taskKey}: {taskKey: string}): ReactElement {
    const dispatch = useDispatch();
    const task = useAppSelector(state => state.issuance.tasks[taskKey]);
    const unsaved = useAppSelector(state => state.issuance.unsaved);
    useEffect(() => () => void dispatch(problemDismissed(taskKey)), [dispatch, taskKey]);
    return (
        <>
            {task && task !== 'working' && <NoticeBar urgent tone="danger" message={text.problem[task]} />}
            {unsaved && <NoticeBar urgent tone="warning" icon="hard-drive" message={text.unsaved} />}
        </>
    );
}
