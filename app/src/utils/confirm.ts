import {Alert} from 'react-native';
import {commonText} from '../locales/common';
import {unlessLockedSince} from './navigation';

interface Question {
    title: string;
    message: string;
    /** The destructive button's label. */
    action: string;
}

export function confirmFirst({title, message, action}: Question, onConfirm: () => void): void {
    Alert.alert(title, message, [
        {text: commonText.cancel, style: 'cancel'},
        {text: action, style: 'destructive', onPress: unlessLockedSince(onConfirm)},
    ]);
}
