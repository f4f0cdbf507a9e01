import {useEffect, useState, type ReactElement} from 'react';
import {useDispatch} from 'react-redux';
import {formatMoney} from '../../../../domain/format';
import {Button} from '../../components/Button';
import {Headline} from '../../components/Headline';
import {NoticeBar} from '../../components/NoticeBar';
import {Screen} from '../../components/Screen';
import type {Draft} from '../../factories/unsent';
import {issuanceText as text} from '../../locales/issuance';
import {useAppSelector} from '../../store/hooks';
import {selectMayIssue} from '../../store/issuance/selectors';
import {sendRequested} from '../../store/issuance/slice';
import {selectCatalog} from '../../store/records/selectors';
import {useHardwareBack} from '../../utils/useHardwareBack';
import {Contents} from './Contents';
import {previewOf} from './preview';
import {TaskNotices} from './TaskNotices';
import {useTask} from './useTask';

/** Send takes the place of Review, so it waits out the second half of a double tap. */
const DOUBLE_TAP_MS = 600;

export function Review({draft, onBack}: {draft: Draft; onBack: () => void}): ReactElement {
    const dispatch = useDispatch();
    const {customer, lines, value, problem} = previewOf(draft, useAppSelector(selectCatalog));
    const mayIssue = useAppSelector(selectMayIssue);
    const task = useTask(draft.id);
    const [justOpened, setJustOpened] = useState(true);
    const unanswered = draft.sendId !== null && task !== 'working';
    const send = (): void => void dispatch(sendRequested(draft.id));

    useHardwareBack(onBack);
    useEffect(() => {
        const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Screen
            title={text.review}
            onBack={onBack}
            footer={
                mayIssue &&
                !unanswered &&
                !problem && (
                    <Button icon="send" label={text.send} inert={justOpened} busy={task === 'working'} onPress={send} />
                )
            }>
            <TaskNotices task={task} />
            {unanswered && <NoticeBar urgent tone="warning" icon="clock" message={text.frozen} />}
            {!mayIssue && !task && <NoticeBar tone="danger" message={text.problem.moduleOff} />}
            {problem && !task && !unanswered && <NoticeBar tone="danger" message={text.incomplete[problem]} />}
            <Headline label={text.total} value={formatMoney(value)} />
            <Contents customer={customer} lines={lines} />
        </Screen>
    );
}
