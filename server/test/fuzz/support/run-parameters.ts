import { crc32 } from 'node:zlib';

const BASE_TIMEOUT_MS = 120_000;
const runFactor = Number(process.env.FUZZ_RUN_FACTOR ?? 1);

export const PROPERTY_TIMEOUT_MS = BASE_TIMEOUT_MS * runFactor;

/** FUZZ_SEED selects other inputs, and FUZZ_RUN_FACTOR multiplies `runCount`. */
export function getRunParameters(runCount: number) {
  return {
    // With one seed for all tests, every route would get the same few invalid values.
    seed: crc32(
      `${process.env.FUZZ_SEED ?? ''}${expect.getState().currentTestName}`,
    ),
    numRuns: runCount * runFactor,
    // A run changes the database, so a shrunk input would not meet the same state.
    endOnFailure: true,
    includeErrorInReport: true,
  };
}
