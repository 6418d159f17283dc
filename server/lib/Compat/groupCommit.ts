import type {Database as Connection} from 'better-sqlite3';

/** A transaction takes no more writes after this long, so that others get a turn. */
const TRANSACTION_BUDGET_MS = 15;
const MOST_TURNS_GATHERED = 3;

interface Write {
  work: () => unknown;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

export interface GroupCommit {
  /**
   * Runs `work` atomically and resolves once it is on disk. Writes that arrive
   * together share a commit, those asked for during it included.
   */
  write<Result>(work: () => Result): Promise<Result>;
  /** A write for each item, in order, that takes turns with everyone else's writes. */
  writeEach<Item, Result>(
    items: Item[],
    work: (item: Item) => Result,
  ): Promise<Result[]>;
  /** From inside a write: runs `effect` if and when that write is committed. */
  afterCommit(effect: () => void): void;
  /** From inside a write: runs `undo` if that write is rolled back. */
  onRollback(undo: () => void): void;
}

export const createGroupCommit = (connection: Connection): GroupCommit => {
  let waiting: Write[] = [];
  let taken = 0;
  let effects: (() => void)[] = [];
  const undos: (() => void)[] = [];

  const undoFrom = (index: number): void =>
    undos.splice(index).forEach(undo => undo());

  // Inside a transaction, better-sqlite3 makes this a savepoint.
  const atomically = connection.transaction((work: Write['work']) => work());

  const runWrite = ({work, resolve, reject}: Write): void => {
    const effectsBefore = effects.length;
    const undosBefore = undos.length;
    try {
      const result = atomically(work);
      effects.push(() => resolve(result as never));
    } catch (error) {
      // A full disk makes SQLite give up the whole transaction.
      if (!connection.inTransaction) {
        throw error;
      }
      effects.length = effectsBefore;
      undoFrom(undosBefore);
      reject(error);
    }
  };

  const runWaiting = connection.transaction(() => {
    const deadline = performance.now() + TRANSACTION_BUDGET_MS;
    for (const next of waiting) {
      taken += 1;
      runWrite(next);
      if (performance.now() > deadline) {
        break;
      }
    }
  });

  const commit = (): void => {
    taken = 0;
    undos.length = 0;
    try {
      runWaiting.immediate();
    } catch (error) {
      undoFrom(0);
      taken = waiting.length;
      effects = waiting.map(
        ({reject}) =>
          () =>
            reject(error),
      );
    }
    waiting = waiting.slice(taken);
    if (waiting.length > 0) {
      setImmediate(gather);
    }
    effects.splice(0).forEach(effect => effect());
  };

  /** A commit costs much the same for one write or thirty, so it waits while more arrive. */
  const gather = (seen = 0, turns = 0): void => {
    if (waiting.length > seen && turns < MOST_TURNS_GATHERED) {
      setImmediate(gather, waiting.length, turns + 1);
    } else {
      commit();
    }
  };

  const write: GroupCommit['write'] = work =>
    new Promise((resolve, reject) => {
      if (waiting.push({work, resolve, reject}) === 1) {
        setImmediate(gather);
      }
    });

  const writeEach = async <Item, Result>(
    items: Item[],
    work: (item: Item) => Result,
  ): Promise<Result[]> => {
    const writes: Promise<Result>[] = [];
    // Each write asks for the next, which so joins the line behind any newcomer.
    const askForNext = (): void => {
      const item = items[writes.length];
      if (item !== undefined) {
        writes.push(
          write(() => {
            askForNext();
            return work(item);
          }),
        );
      }
    };
    askForNext();
    for (const asked of writes) {
      await Promise.allSettled([asked]);
    }
    return Promise.all(writes);
  };

  return {
    write,
    writeEach,
    afterCommit: effect => effects.push(effect),
    onRollback: undo => undos.push(undo),
  };
};
