import {language} from './language';

/** A feature's wording in the phone's language. The types hold the two catalogues to the same keys. */
export function translated<Wording>(catalogues: {pt: Wording; en: NoInfer<Wording>}): Wording {
    return catalogues[language];
}
