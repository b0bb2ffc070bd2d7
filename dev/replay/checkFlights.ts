import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import uniqWith from 'lodash/uniqWith';
import {getDistanceM} from '../../src/domain/geo';
import {UserFacingError} from '../../src/utils/errors';
import {
  type CheckResult,
  compareFlight,
  compareTrack,
  type ExpectedLog,
  findTrack,
  POSITION_TOLERANCE_M,
} from './compareWithExpected';
import {replayLogFiles} from './replayLogFiles';
import {resolveArgumentPath, runCommand} from './runCommand';
import {
  checkPredictionTargets,
  type ScoredFlight,
  scorePredictions,
} from './scorePredictions';

const USAGE =
  'Usage: npm run test:flights -- DIRECTORY (a directory that holds expected.json)';
/** expected.json has no entry for a log that must be refused. */
const CORRUPT_LOG_FILES = ['itzamna/blue-raven-low-rate.csv'];

const reportResults = (title: string, results: CheckResult[]): void => {
  console.log(title);
  for (const {isPassed, description} of results) {
    console.log(`  ${isPassed ? 'pass' : 'FAIL'}  ${description}`);
    if (!isPassed) {
      process.exitCode = 1;
    }
  }
};

/** Resolves with the error of a refused file in place of a result. */
const replayOrRefuse = (filePaths: string[]) =>
  replayLogFiles(filePaths).catch((error: unknown) => {
    if (error instanceof UserFacingError) {
      return error;
    }
    throw error;
  });

/** A Blue Raven low-rate log is replayed together with its high-rate log. */
const listLogPaths = (path: string): string[] => {
  const highRatePath = path.replace(/low-rate(?=\.csv$)/, 'high-rate');
  return highRatePath !== path && existsSync(highRatePath)
    ? [path, highRatePath]
    : [path];
};

const checkLog = async (
  directory: string,
  expected: ExpectedLog,
): Promise<ScoredFlight[]> => {
  const result = await replayOrRefuse(
    listLogPaths(join(directory, expected.file)),
  );
  if (result instanceof UserFacingError) {
    reportResults(expected.file, [
      {isPassed: false, description: `refused: ${result.message}`},
    ]);
    return [];
  }
  const track = expected.track && findTrack(result.tracks, expected.track);
  reportResults(expected.file, [
    ...compareFlight(result.flights[0], expected),
    ...(expected.track ? compareTrack(track, expected.track) : []),
  ]);
  return track && expected.track
    ? [{track, landing: expected.track.landing}]
    : [];
};

const checkRefusal = async (directory: string, file: string): Promise<void> => {
  const result = await replayOrRefuse([join(directory, file)]);
  reportResults(file, [
    result instanceof UserFacingError
      ? {
          isPassed: /corrupt/i.test(result.message),
          description: `refused: ${result.message}`,
        }
      : {isPassed: false, description: 'accepted, but it is corrupt'},
  ]);
};

runCommand(async () => {
  const directory = resolveArgumentPath(process.argv[2] ?? '.');
  const expectedPath = join(directory, 'expected.json');
  if (!existsSync(expectedPath)) {
    throw new UserFacingError(USAGE);
  }
  const scoredFlights: ScoredFlight[] = [];
  for (const expected of JSON.parse(
    readFileSync(expectedPath, 'utf8'),
  ) as ExpectedLog[]) {
    scoredFlights.push(...(await checkLog(directory, expected)));
  }
  for (const file of CORRUPT_LOG_FILES.filter(name =>
    existsSync(join(directory, name)),
  )) {
    await checkRefusal(directory, file);
  }
  // Two logs with the same landing recorded the same flight.
  const distinctFlights = uniqWith(
    scoredFlights,
    (a, b) => getDistanceM(a.landing, b.landing) <= POSITION_TOLERANCE_M,
  );
  const score = scorePredictions(distinctFlights);
  if (score.sampleCount > 0) {
    reportResults(
      `Landing prediction: ${distinctFlights.length} flights, ${score.sampleCount} samples`,
      checkPredictionTargets(score),
    );
  }
});
