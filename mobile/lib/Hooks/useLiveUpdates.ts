import type {ReplyEvent} from '@replywren/contract';
import {useIsRestoring} from '@tanstack/react-query';
import {createContext, useEffect, useEffectEvent, useState} from 'react';
import type {EventChanges} from '../Helpers/eventPages';
import {throttle} from '../Helpers/throttle';
import {COUNT_KEYS, queryKeys} from './queryKeys';
import {useInvalidate} from './useInvalidate';
import {useProvided} from './useProvided';
import {useServices} from './useServices';
import {useSession} from './useSession';

/** A viral post sends 100 events a second. Screens hear of them in batches. */
const BATCH_MS = 500;
const RECOUNT_MS = 2000;

type Audience = Set<(changes: EventChanges) => void>;

export const AudienceContext = createContext<Audience | null>(null);

/** Listens to the server while signed in. Returns the value for `AudienceContext`. */
export const useLiveUpdates = (): Audience => {
  const {realtime} = useServices();
  const {token} = useSession();
  const restoring = useIsRestoring();
  const invalidate = useInvalidate();
  const [audience] = useState<Audience>(() => new Set());

  useEffect(() => {
    // The offline copy goes on screen first.
    if (token === null || restoring) {
      return;
    }
    let batch = new Map<string, ReplyEvent>();
    const announce = throttle(() => {
      const changes = batch;
      batch = new Map();
      audience.forEach(listener => listener(changes));
    }, BATCH_MS);
    const recount = throttle(() => invalidate(...COUNT_KEYS), RECOUNT_MS);

    const stopListening = realtime.listen(token, {
      connect: () => {
        invalidate(
          queryKeys.accounts,
          queryKeys.everyEventList,
          queryKeys.everyEvent,
        );
        recount.request();
      },
      'reply:event': event => {
        batch.set(event.id, event);
        announce.request();
        recount.request();
      },
      'account:status': () => {
        invalidate(queryKeys.accounts);
        recount.request();
      },
    });
    return () => {
      stopListening();
      announce.stop();
      recount.stop();
    };
  }, [audience, invalidate, realtime, restoring, token]);

  return audience;
};

/** Hears each batch of new and changed events. */
export const useEventChanges = (
  listener: (changes: EventChanges) => void,
): void => {
  const audience = useProvided(AudienceContext);
  const onChanges = useEffectEvent(listener);
  useEffect(() => {
    const member = (changes: EventChanges): void => onChanges(changes);
    audience.add(member);
    return () => {
      audience.delete(member);
    };
  }, [audience]);
};
