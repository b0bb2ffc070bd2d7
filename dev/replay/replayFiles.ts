import {statSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {UserFacingError} from '../../src/utils/errors';
import {replayLogFiles} from './replayLogFiles';
import {resolveArgumentPath, runCommand} from './runCommand';

const USAGE = 'Usage: npm run --silent replay -- [--export DIRECTORY] FILE...';

runCommand(async () => {
  const {values, positionals} = parseArgs({
    options: {export: {type: 'string'}},
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    throw new UserFacingError(USAGE);
  }
  const filePaths = positionals.map(resolveArgumentPath);
  const missingPath = filePaths.find(
    path => !statSync(path, {throwIfNoEntry: false})?.isFile(),
  );
  if (missingPath !== undefined) {
    throw new UserFacingError(`There is no file at ${missingPath}.`);
  }
  const result = await replayLogFiles(
    filePaths,
    values.export && resolveArgumentPath(values.export),
  );
  console.log(JSON.stringify(result));
});
