import {UserFacingError} from '../../utils/errors';

export interface CsvColumn {
  name: string;
  index: number;
}

/** Ignores case, white space, underscores and a leading `#`. */
const normalizeName = (name: string): string =>
  name.toLowerCase().replace(/[\s_]/g, '').replace(/^#/, '');

export class CsvHeader {
  private readonly normalizedNames: string[];

  constructor(readonly cells: string[]) {
    this.normalizedNames = cells.map(normalizeName);
  }

  /** `occurrence` is the zero-based index among columns of the same name. */
  findColumn(name: string, occurrence = 0): CsvColumn | null {
    const normalizedName = normalizeName(name);
    let index = this.normalizedNames.indexOf(normalizedName);
    for (let count = 0; count < occurrence && index >= 0; count++) {
      index = this.normalizedNames.indexOf(normalizedName, index + 1);
    }
    return index < 0 ? null : {name, index};
  }

  requireColumn(name: string, occurrence = 0): CsvColumn {
    const column = this.findColumn(name, occurrence);
    if (column === null) {
      throw new UserFacingError(`This log has no "${name}" column.`);
    }
    return column;
  }
}
