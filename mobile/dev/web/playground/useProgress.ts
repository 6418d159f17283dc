import type {
  Automation,
  ConnectedAccount,
  Page,
  ReplyEvent,
} from '@replywren/contract';
import {API_PATH} from '@replywren/contract/dev/playground';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import axios from 'axios';
import {phoneState} from '../phoneState';
import {useStored} from './useStored';

/** The first thing that a newcomer has yet to do. */
export type Progress =
  | {step: 'signIn' | 'connect' | 'automate' | 'done'}
  | {step: 'comment'; word?: string; failure?: string | null};

/** Each look spends four of the seller's 600 calls a minute. */
const POLL_MS = 1500;

const readProgress = async (token: string): Promise<Progress> => {
  if (token === '') {
    return {step: 'signIn'};
  }
  const headers = {Authorization: `Bearer ${token}`};
  const list = async <Item>(path: string): Promise<Item[]> =>
    (await axios.get<Page<Item>>(API_PATH + path, {headers})).data.items;

  const [accounts, automations, sent, [latest]] = await Promise.all([
    list<ConnectedAccount>('/accounts'),
    list<Automation>('/automations'),
    list<ReplyEvent>('/events?status=sent&limit=1'),
    list<ReplyEvent>('/events?limit=1'),
  ]);
  if (sent.length > 0) {
    return {step: 'done'};
  }
  if (!accounts.some(({status}) => status === 'connected')) {
    return {step: 'connect'};
  }
  const running = automations.find(({active}) => active);
  return running
    ? {
        step: 'comment',
        word: running.triggerWords[0],
        failure: latest?.failureText,
      }
    : {step: 'automate'};
};

/** Asks the server as the signed-in seller, so the app needs no hook for it. */
export const useProgress = (): Progress | undefined => {
  const token = useStored(phoneState.sessionToken);
  return useQuery({
    queryKey: ['progress', token],
    queryFn: () => readProgress(token),
    placeholderData: keepPreviousData,
    refetchInterval: ({state}) => state.data?.step !== 'done' && POLL_MS,
    retry: false,
  }).data;
};
