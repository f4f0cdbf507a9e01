import {createServices} from './src/services';
import {startApp} from './src/startApp';

startApp(createServices());
