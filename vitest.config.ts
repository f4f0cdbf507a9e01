import {defineConfig, type TestProjectConfiguration} from 'vitest/config';

function project(name: string, include: string[], timeout: number): TestProjectConfiguration {
    return {test: {name, include, testTimeout: timeout, hookTimeout: timeout}};
}

export default defineConfig({
    test: {
        projects: [
            project('server', ['domain/test/**/*.test.ts', 'server/test/**/*.test.ts'], 120_000),
            project('browser', ['test/browser/**/*.test.ts'], 300_000),
            project('native', ['test/native/**/*.test.ts'], 600_000),
            project('package', ['test/package/**/*.test.ts'], 900_000),
        ],
    },
});
