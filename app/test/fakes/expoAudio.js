/** Stands in for expo-audio. It has no recorder, so code that tried to record would fail. */

export const microphone = {
    reset() {
        Object.assign(this, {
            /** 'undetermined', 'granted' or 'denied'. */
            permission: 'undetermined',
            /** What the user taps in the prompt; a promise keeps the prompt open. */
            answer: 'granted',
            requests: 0,
        });
    },
};
microphone.reset();

export async function getRecordingPermissionsAsync() {
    const status = microphone.permission;
    return {status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never'};
}

export async function requestRecordingPermissionsAsync() {
    microphone.requests += 1;
    if (microphone.permission === 'undetermined') {
        microphone.permission = await microphone.answer;
    }
    return getRecordingPermissionsAsync();
}
