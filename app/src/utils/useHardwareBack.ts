import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Takes over Android's back button. Only for a screen that opens no other: a covered screen would still take it. */
export function useHardwareBack(onBack: () => void): void {
    const handle = useEffectEvent(() => {
        onBack();
        return true;
    });
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
        return () => subscription.remove();
    }, []);
}
