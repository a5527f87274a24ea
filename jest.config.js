const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

// Tests assert formatted dates.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = ['@reduxjs/toolkit', 'immer', 'react-redux', 'uuid', 'd3-', 'internmap'];
const SCRIPT_PATTERN = '\\.[jt]sx?$';

const sharedConfig = {
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`)
    ),
};

/** Screen tests (*.test.tsx) run once per platform. */
function createScreenProject(platform) {
    return {
        ...sharedConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
        transform: { '\\.mjs$': transform[SCRIPT_PATTERN] },
        setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
    };
}

module.exports = {
    // The first render of a run transforms the whole app.
    testTimeout: 180_000,
    // Each screen test file adds about 350 MB of heap, and a large worker exits too slowly for Jest.
    workerIdleMemoryLimit: '600MB',
    projects: [
        {
            ...sharedConfig,
            displayName: 'logic',
            transform: { '\\.m?[jt]sx?$': 'babel-jest' },
            testMatch: ['<rootDir>/{src,test,dev,plugins}/**/*.test.ts'],
        },
        createScreenProject('ios'),
        createScreenProject('android'),
    ],
};
