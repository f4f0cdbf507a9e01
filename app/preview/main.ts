import {language} from '../src/locales/language';
import {createServices} from '../src/services';
import {startApp} from '../src/startApp';

document.documentElement.lang = language === 'pt' ? 'pt-BR' : 'en';
// Fetched now, since a font first needed after the connection is gone would never come.
document.fonts.forEach(font => font.load());
startApp(createServices());
