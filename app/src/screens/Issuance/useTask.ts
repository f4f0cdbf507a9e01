import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useAppSelector} from '../../store/hooks';
import {problemDismissed, type Task} from '../../store/issuance/slice';

/** The request about a draft or a record. Once its failure has been shown, leaving puts it away. */
export function useTask(key: string): Task | undefined {
    const dispatch = useDispatch();
    useEffect(() => () => void dispatch(problemDismissed(key)), [dispatch, key]);
    return useAppSelector(state => state.issuance.tasks[key]);
}
