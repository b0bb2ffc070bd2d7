import type {PersistedState} from 'redux-persist';

/** The format version of every persisted slice. Raising it requires a migration step below. */
export const STATE_VERSION = 1;

const getTypeName = (value: unknown): string => {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
};

/** Rejects a stored slice that this release cannot use, so that it is backed up and not loaded. */
export const migrateStoredSlice = (
  stored: PersistedState,
  initialState: object,
): PersistedState => {
  if (stored === undefined) {
    return undefined;
  }
  const {version} = stored._persist;
  if (version !== STATE_VERSION) {
    throw new Error(
      `No migration from state version ${version} to ${STATE_VERSION}`,
    );
  }
  const storedFields: Record<string, unknown> = stored;
  for (const [field, initialValue] of Object.entries(initialState)) {
    const expectedType = getTypeName(initialValue);
    const storedType = getTypeName(storedFields[field]);
    const isComparable = expectedType !== 'null' && storedType !== 'undefined';
    if (isComparable && storedType !== expectedType) {
      throw new Error(
        `Stored field ${field} has type ${storedType}, expected ${expectedType}`,
      );
    }
  }
  return stored;
};
