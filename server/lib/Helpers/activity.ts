/** The work under way in the background, which a stop waits for. */
export interface Activity {
  /** Aborted once the server is stopping, so that no new work starts. */
  signal: AbortSignal;
  track(work: Promise<unknown>): void;
  idle(): Promise<void>;
}

export const createActivity = (
  signal: AbortSignal,
  onError: (error: unknown) => void,
): Activity => {
  const underWay = new Set<Promise<unknown>>();
  return {
    signal,
    track: work => {
      const tracked: Promise<unknown> = work
        .catch(onError)
        .then(() => underWay.delete(tracked));
      underWay.add(tracked);
    },
    idle: async () => {
      while (underWay.size > 0) {
        await Promise.all(underWay);
      }
    },
  };
};
