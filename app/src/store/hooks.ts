import {useSelector} from 'react-redux';
import type {RootState} from './reducer';

export const useAppSelector = useSelector.withTypes<RootState>();
