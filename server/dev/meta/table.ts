import {idKey} from '../../lib/Helpers/platformIds';
import type {Row} from './records';

/** Rows by id, and in groups that are kept oldest first. */
export class Table<Item extends Row, Index extends string = never> {
  private readonly rows = new Map<string, Item>();
  private readonly groups = new Map<string, Item[]>();

  /** A row is left out of an index that gives it no key. */
  constructor(
    private readonly indexes: Record<Index, (row: Item) => string | null>,
  ) {}

  add(row: Item): Item {
    this.rows.set(idKey(row.id), row);
    for (const index in this.indexes) {
      const key = this.indexes[index](row);
      if (key !== null) {
        const group = this.groups.get(`${index} ${key}`) ?? [];
        const older = group.findLastIndex(
          other => other.createdAt <= row.createdAt,
        );
        group.splice(older + 1, 0, row);
        this.groups.set(`${index} ${key}`, group);
      }
    }
    return row;
  }

  find(id: string): Item | undefined {
    return this.rows.get(idKey(id));
  }

  get(id: string): Item {
    const row = this.find(id);
    if (!row) {
      throw new Error(`The Meta stand-in has no record ${id}`);
    }
    return row;
  }

  by(index: Index, key: string): readonly Item[] {
    return this.groups.get(`${index} ${key}`) ?? [];
  }

  all(): Item[] {
    return [...this.rows.values()];
  }
}
