import type {SpeechLanguage} from './speechTypes';

export const SPEECH_LOCALES: Record<SpeechLanguage, string> = {pt: 'pt-BR', en: 'en-US'};
