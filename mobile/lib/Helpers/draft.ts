import {
  type Automation,
  type AutomationFields,
  completeLink,
  type ConnectedAccount,
  isWithin,
  LIMITS,
} from '@replywren/contract';
import {addWords} from './words';

export type WordList = 'triggerWords' | 'excludedWords';

/** An automation as the editor holds it, which may not be valid yet. */
export interface Draft extends AutomationFields {
  hasButton: boolean;
  hasDetails: boolean;
  /** What is in each word box and has not become a chip yet. */
  typed: Record<WordList, string>;
}

const draftFrom = (fields: AutomationFields): Draft => ({
  ...fields,
  hasButton: fields.buttonUrl !== null,
  hasDetails: fields.postDetails.length > 0,
  typed: {triggerWords: '', excludedWords: ''},
});

/** A lone account is chosen already. Among several, the seller says which. */
export const blankDraft = ([first, second]: ConnectedAccount[]): Draft =>
  draftFrom({
    accountId: first && !second ? first.id : '',
    scope: 'all',
    postIds: [],
    triggerWords: [],
    excludedWords: [],
    anyComment: false,
    name: null,
    message: '',
    buttonLabel: null,
    buttonUrl: null,
    countClicks: false,
    postDetails: [],
    requireFollow: false,
    followPrompt: null,
    followButtonLabel: null,
    publicReply: false,
    publicReplyText: null,
    publicReplyVariants: [],
    notify: false,
    active: true,
  });

/** A name that is only the first word counts as none, so it follows that word. */
export const draftOf = ({name, ...automation}: Automation): Draft =>
  draftFrom({
    ...automation,
    name: name === automation.triggerWords[0] ? null : name,
  });

export const copyOf = (automation: Automation, name: string): Draft => ({
  ...draftOf(automation),
  name: isWithin(name, LIMITS.name) ? name : automation.name,
  active: true,
});

/** Posts belong to one account, and only Instagram can check a follow. */
export const moveToAccount = (
  draft: Draft,
  account: ConnectedAccount,
): Partial<Draft> =>
  account.id === draft.accountId
    ? {}
    : {
        accountId: account.id,
        postIds: [],
        postDetails: [],
        requireFollow: draft.requireFollow && account.platform === 'instagram',
      };

/** Whether anything under "More options" is in use, the name aside. */
export const usesExtras = (draft: Draft): boolean =>
  draft.hasDetails ||
  draft.anyComment ||
  draft.countClicks ||
  draft.scope === 'next' ||
  draft.excludedWords.length > 0 ||
  (draft.publicReply && draft.publicReplyVariants.length > 0) ||
  (draft.requireFollow && draft.followButtonLabel !== null);

const wordsOf = (draft: Draft, list: WordList): string[] =>
  addWords(draft[list], draft.typed[list]);

/** What the draft would save, before the schema checks and tidies it. */
export const fieldsOf = (draft: Draft): AutomationFields => ({
  ...draft,
  triggerWords: wordsOf(draft, 'triggerWords'),
  excludedWords: wordsOf(draft, 'excludedWords'),
  postIds: draft.scope === 'selected' ? draft.postIds : [],
  message: draft.message.trim(),
  buttonLabel: draft.hasButton ? draft.buttonLabel : null,
  buttonUrl: draft.hasButton ? completeLink(draft.buttonUrl ?? '') : null,
  postDetails: draft.hasDetails ? draft.postDetails : [],
  publicReplyVariants: draft.publicReplyVariants.filter(text => text.trim()),
});

/**
 * An option that is off keeps the texts that it was opened with. They are there
 * when it is switched on again, and a field out of sight never blocks Save.
 */
export const withoutHiddenEdits = (draft: Draft, opened: Draft): Draft => {
  const follow = draft.requireFollow ? draft : opened;
  const reply = draft.publicReply ? draft : opened;
  return {
    ...draft,
    followPrompt: follow.followPrompt,
    followButtonLabel: follow.followButtonLabel,
    publicReplyText: reply.publicReplyText,
    publicReplyVariants: reply.publicReplyVariants,
  };
};

/**
 * Only what the seller changed. The rest may have moved on since the editor
 * opened, as "my next post" does once that post is published.
 */
export const changedFields = (
  opened: AutomationFields,
  edited: AutomationFields,
): Partial<AutomationFields> => {
  const changes = Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(opened[field as keyof AutomationFields]),
    ),
  );
  return 'triggerWords' in changes ? {...changes, name: edited.name} : changes;
};
