import {resolve} from 'node:path';
import {UserFacingError} from '../../src/utils/errors';

/** npm runs a script in the package root, and passes the caller's directory as INIT_CWD. */
export const resolveArgumentPath = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '.', path);

/** Exits with 1 when `main` rejects. A UserFacingError prints its message alone. */
export const runCommand = (main: () => Promise<void>): void => {
  main().catch((error: unknown) => {
    console.error(error instanceof UserFacingError ? error.message : error);
    process.exitCode = 1;
  });
};
