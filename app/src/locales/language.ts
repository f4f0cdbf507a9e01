export type Language = 'pt' | 'en';

/** Portuguese, unless the phone is set to English. */
export const language: Language = new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en') ? 'en' : 'pt';
