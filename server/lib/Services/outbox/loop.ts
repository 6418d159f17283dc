import type {Adapters} from '../../../types/adapters';
import type {Job, Settle, Step} from '../../../types/jobs';
import type {Database} from '../../Compat/database';
import type {Activity} from '../../Helpers/activity';
import {remembered} from '../../Helpers/collections';
import {MINUTE, SECOND} from '../../Helpers/time';
import {createTimers} from '../../Helpers/timers';
import {findClaimedJob, findFirstInLine, saveJob} from '../../Store/outbox';

const CALLS_PER_QUEUE = 8;
/** A long run of jobs that need no call is spread over several transactions. */
const CLAIM_BUDGET_MS = 10;
const WRITE_RETRY = SECOND;
const STUCK_AFTER = MINUTE;

export interface Outbox {
  /** Has a queue looked at. From inside a write, that shares its commit. */
  wake(queue: string): void;
  isStuck(): boolean;
}

interface Parts extends Pick<Adapters, 'clock' | 'logger'> {
  db: Database;
  activity: Activity;
}

interface Queue {
  name: string;
  callsInFlight: number;
  isWoken: boolean;
}

/** Claim, call, settle. What a job means is wholly up to `handle`. */
export const createOutbox = (
  {db, clock, logger, activity}: Parts,
  handle: (job: Job) => Step,
): Outbox => {
  const queues = new Map<string, Queue>();
  const awaitingCallEnd = new Set<string>();
  const failingSince = new Map<() => void, number>();
  const setTimer = createTimers(clock, activity.signal);

  /** An outcome must not be dropped because the disk was full for a moment. */
  const writeUntilDone = (work: () => void): void =>
    activity.track(
      db.write(work).then(
        () => failingSince.delete(work),
        (err: unknown) => {
          if (!failingSince.has(work)) {
            failingSince.set(work, clock.now());
            logger.error({err}, 'The outbox cannot write, and keeps trying');
          }
          setTimer(work, clock.now() + WRITE_RETRY, () => writeUntilDone(work));
        },
      ),
    );

  const makeCall = async (
    queue: Queue,
    jobId: number,
    call: () => Promise<Settle>,
  ): Promise<void> => {
    // Calls end in a value. One that throws leaves its job claimed until a restart.
    const settle = await call().catch((error: unknown) => {
      failingSince.set(call, clock.now());
      throw error;
    });
    queue.callsInFlight -= 1;
    writeUntilDone(() => {
      // The job is gone if its user or event was erased during the call.
      const job = findClaimedJob(db, jobId);
      if (job) {
        settle(job);
      }
      wake(queue.name);
      awaitingCallEnd.forEach(wake);
    });
  };

  /** Claims what can go now, and returns when the queue next needs a look. */
  const claim = (queue: Queue, now: number): number => {
    awaitingCallEnd.delete(queue.name);
    const deadline = performance.now() + CLAIM_BUDGET_MS;
    let nextLookAt = Infinity;
    let lane = 0;
    while (queue.callsInFlight < CALLS_PER_QUEUE) {
      const job = findFirstInLine(db, queue.name, lane);
      if (!job) {
        break;
      }
      const step: Step =
        job.dueAt > now ? {kind: 'blocked', until: job.dueAt} : handle(job);
      if (step.kind === 'blocked') {
        lane = job.lane + 1;
        nextLookAt = Math.min(nextLookAt, step.until);
        if (step.orCallEnds) {
          awaitingCallEnd.add(queue.name);
        }
      } else if (step.kind === 'call') {
        queue.callsInFlight += 1;
        db.onRollback(() => (queue.callsInFlight -= 1));
        saveJob(db, {...job, ...step.marks, claimed: 1, placeInLine: null});
        db.afterCommit(() =>
          activity.track(makeCall(queue, job.id, step.call)),
        );
      } else if (performance.now() > deadline) {
        return now;
      } else {
        // The handler may have put work in a lane that was already passed.
        lane = 0;
      }
    }
    return nextLookAt;
  };

  const wake = (name: string): void => {
    const queue = remembered(queues, name, (): Queue => ({
      name,
      callsInFlight: 0,
      isWoken: false,
    }));
    if (queue.isWoken) {
      return;
    }
    queue.isWoken = true;
    writeUntilDone(() => {
      const nextLookAt = activity.signal.aborted
        ? Infinity
        : claim(queue, clock.now());
      queue.isWoken = false;
      db.afterCommit(() =>
        nextLookAt <= clock.now()
          ? wake(name)
          : setTimer(queue, nextLookAt, () => wake(name)),
      );
    });
  };

  return {
    wake,
    isStuck: () =>
      [...failingSince.values()].some(
        since => clock.now() - since >= STUCK_AFTER,
      ),
  };
};
