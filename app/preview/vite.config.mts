import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
    root: here('.'),
    logLevel: 'error',
    define: {__DEV__: 'false', global: 'globalThis'},
    resolve: {
        extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS, '.json'],
        alias: [
            {find: /^react-native$/, replacement: here('standIns/reactNative.tsx')},
            {find: /^react-native-navigation$/, replacement: here('standIns/navigation.tsx')},
            {find: /^react-native-keychain$/, replacement: here('standIns/keychain.ts')},
            {find: /^react-native-config$/, replacement: here('standIns/config.ts')},
            {find: /^expo-font$/, replacement: here('standIns/expoFont.ts')},
            // Otherwise the Portuguese locale registers itself with a second copy.
            {find: /^moment$/, replacement: 'moment/moment.js'},
        ],
    },
    build: {outDir: here('../../dist/web'), emptyOutDir: true},
});
