import {z} from 'zod';

export interface Tally {
  passed: number;
  failed: number;
}

export interface Runner {
  /** The script to run with Node, and its arguments. */
  command: (reportFile: string) => string[];
  env?: (reportFile: string) => NodeJS.ProcessEnv;
  report: z.ZodType<Tally>;
}

const jest: Runner = {
  command: reportFile => [
    require.resolve('jest/bin/jest'),
    '--passWithNoTests',
    // More than two cores' worth, since tests wait on the emulator's locks.
    '--maxWorkers=3',
    '--json',
    `--outputFile=${reportFile}`,
  ],
  report: z
    .object({
      numPassedTests: z.number(),
      numFailedTests: z.number(),
      numRuntimeErrorTestSuites: z.number(),
    })
    .transform(report => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    })),
};

const playwright: Runner = {
  command: () => [
    require.resolve('@playwright/test/cli'),
    'test',
    '--pass-with-no-tests',
    '--reporter=list,json',
  ],
  env: reportFile => ({PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile}),
  report: z
    .object({stats: z.object({expected: z.number(), unexpected: z.number()})})
    .transform(({stats}) => ({
      passed: stats.expected,
      failed: stats.unexpected,
    })),
};

export const runners = [jest, playwright];
