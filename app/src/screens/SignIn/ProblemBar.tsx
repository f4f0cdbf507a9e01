import {useEffect, useState, type ReactElement} from 'react';
import {NoticeBar} from '../../components/NoticeBar';
import {signInText} from '../../locales/signIn';
import {useAppSelector} from '../../store/hooks';
import {secondsLeft, type Lock} from '../../store/session/tries';

function Countdown({lock}: {lock: Lock}): ReactElement {
    const [atFirst] = useState(() => secondsLeft(lock, Date.now()));
    const [seconds, setSeconds] = useState(atFirst);
    useEffect(() => {
        const timer = setInterval(() => setSeconds(secondsLeft(lock, Date.now())), 1000);
        return () => clearInterval(timer);
    }, [lock]);

    if (seconds === 0) {
        return <NoticeBar urgent tone="info" message={signInText.lockOver} />;
    }
    // Not "14:59", which reads as a time of day.
    const countdown = `${Math.floor(seconds / 60)} min ${String(seconds % 60).padStart(2, '0')} s`;
    // Announced once, not every second.
    return <NoticeBar urgent={seconds === atFirst} tone="danger" icon="lock" message={signInText.locked(countdown)} />;
}

/** What went wrong with the last sign-in, check or change of password, and what to do next. */
export function ProblemBar(): ReactElement | null {
    const problem = useAppSelector(state => state.session.problem);
    if (!problem) {
        return null;
    }
    switch (problem.kind) {
        case 'locked':
            return <Countdown key={problem.lock.from} lock={problem.lock} />;
        case 'wrongPassword':
            return <NoticeBar urgent tone="danger" message={signInText.wrongPassword(problem.triesLeft)} />;
        default:
            return <NoticeBar urgent tone="warning" message={signInText.problem[problem.kind]} />;
    }
}
