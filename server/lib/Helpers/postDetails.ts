import {
  neededDetails,
  type Placeholder,
  type PlaceholderValues,
  type PostDetails,
} from '@replywren/contract';
import type {AutomationRecord} from '../../types/records';
import {idKey} from './platformIds';

interface Index {
  needed: Placeholder[];
  byPost: Map<string, PostDetails>;
}

// A shop may price thousands of posts, and every send asks.
const indexes = new WeakMap<AutomationRecord, Index>();

const indexOf = (automation: AutomationRecord): Index => {
  const index = indexes.get(automation) ?? {
    needed: neededDetails(automation),
    byPost: new Map(
      automation.postDetails.map(details => [idKey(details.postId), details]),
    ),
  };
  indexes.set(automation, index);
  return index;
};

export const detailsOf = (
  automation: AutomationRecord,
  postId: string,
): PlaceholderValues => indexOf(automation).byPost.get(idKey(postId)) ?? {};

export const hasNeededDetails = (
  automation: AutomationRecord,
  postId: string,
): boolean =>
  indexOf(automation).needed.every(name => detailsOf(automation, postId)[name]);
