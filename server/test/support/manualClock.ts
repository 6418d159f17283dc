import type {Clock} from '../../types/adapters';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that stands still until a test moves it. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  /** `idle` resolves once the work that a timer started is over. */
  constructor(
    private time: number,
    private readonly idle: () => Promise<void> = async () => {},
  ) {}

  now = () => this.time;

  after = (ms: number, callback: () => void) => {
    const timer = {dueAt: this.time + Math.max(ms, 0), callback};
    this.timers.add(timer);
    if (ms <= 0) {
      setImmediate(() => this.fire(timer));
    }
    return () => {
      this.timers.delete(timer);
    };
  };

  /** Moves on timer by timer, letting each one's work end before the next. */
  advance = async (ms: number) => {
    const end = this.time + ms;
    await this.idle();
    for (let timer; (timer = this.firstDueBy(end)); await this.idle()) {
      this.time = Math.max(this.time, timer.dueAt);
      this.fire(timer);
    }
    this.time = end;
  };

  /** Moves in one step, as a machine that slept does. Due timers fire at the end. */
  jump = async (ms: number) => {
    await this.idle();
    this.time += ms;
    await this.advance(0);
  };

  private firstDueBy(time: number) {
    return [...this.timers]
      .filter(timer => timer.dueAt <= time)
      .sort((one, other) => one.dueAt - other.dueAt)[0];
  }

  private fire(timer: Timer) {
    if (this.timers.delete(timer)) {
      timer.callback();
    }
  }
}
