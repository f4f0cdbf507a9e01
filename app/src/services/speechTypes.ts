export type SpeechLanguage = 'pt' | 'en';

export type DictationProblem =
    /** Silence, or the button was released before the microphone opened. */
    | 'nothingHeard'
    | 'permissionDenied'
    /** The device cannot recognise this language without sending the audio away. */
    | 'unsupported'
    /** It could, once the language is added in the system's settings. */
    | 'languageMissing'
    | 'failed';

export type DictationOutcome = {kind: 'text'; text: string} | {kind: 'cancelled'} | {kind: DictationProblem};

export interface Dictation {
    /**
     * Call when the button goes down. Resolves once, after the microphone is released, and never rejects.
     * It can resolve before `stop`, as recognisers end at a long silence. A use still in progress is cancelled.
     */
    start(language: SpeechLanguage, onListening?: () => void): Promise<DictationOutcome>;
    /** Call when the button is released. */
    stop(): void;
    /** Discards what was heard. */
    cancel(): void;
}

export type ReadAloudOutcome = 'finished' | 'stopped' | 'noVoice' | 'failed';

export interface ReadAloud {
    /** Stops any earlier reading. Resolves when this one is over, and never rejects. */
    speak(text: string, language: SpeechLanguage): Promise<ReadAloudOutcome>;
    stop(): void;
}
