import moment from 'moment';
import 'moment/locale/pt-br';
import type {IsoDate, Month} from '../../../domain/entities';
import type {Language} from './language';
import {translated} from './translated';

const FORMATS = {
    pt: {locale: 'pt-br', month: 'MMMM [de] YYYY'},
    en: {locale: 'en', month: 'MMMM YYYY'},
};
const formats = translated(FORMATS);

function format(value: IsoDate | Month, pattern: string): string {
    return moment.utc(value).locale(formats.locale).format(pattern);
}

export function capitalized(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "dezembro de 2026" */
export function monthLabel(month: Month): string {
    return format(month, formats.month);
}

/** "dezembro" */
export function monthName(month: Month): string {
    return format(month, 'MMMM');
}

/** "Dez" */
export function shortMonthName(month: Month): string {
    return capitalized(format(month, 'MMM'));
}

/** "31 de dezembro de 2026", in a language that need not be the phone's. */
export function fullDate(date: IsoDate, language: Language): string {
    return moment.utc(date).locale(FORMATS[language].locale).format('LL');
}

/** "qui, 31/12" */
export function dayLabel(date: IsoDate): string {
    return format(date, 'ddd, DD/MM');
}
