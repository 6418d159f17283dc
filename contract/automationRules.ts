import * as z from 'zod/mini';
import {type AutomationFields, automationFieldsSchema} from './automation';
import {
  composeMessage,
  composePrompt,
  fillWithin,
  fitsPlatform,
  type Sender,
} from './compose';
import type {FieldProblem} from './errors';
import {LIMITS} from './limits';
import type {PlaceholderValues} from './placeholders';
import {countBytes, countCharacters, isWithin} from './text';

type Field = keyof AutomationFields;
type Problem = [path: [Field, ...(string | number)[]], problem: FieldProblem];
type LimitedText = [field: Field, template: string | null, limit: number];

const missingFields = (draft: AutomationFields): Field[] => {
  const missing: Partial<Record<Field, unknown>> = {
    triggerWords: !draft.anyComment && draft.triggerWords.length === 0,
    postIds: draft.scope === 'selected' && draft.postIds.length === 0,
    buttonLabel: draft.buttonUrl && !draft.buttonLabel,
    buttonUrl: draft.buttonLabel && !draft.buttonUrl,
    publicReplyText: draft.publicReply && !draft.publicReplyText,
  };
  return (Object.keys(missing) as Field[]).filter(field => missing[field]);
};

const textsInUse = (draft: AutomationFields): LimitedText[] => {
  const texts: LimitedText[] = [
    ['message', draft.message, Infinity],
    ['buttonLabel', draft.buttonLabel, LIMITS.buttonLabel],
  ];
  if (draft.requireFollow) {
    texts.push(
      ['followPrompt', draft.followPrompt, LIMITS.followPrompt],
      ['followButtonLabel', draft.followButtonLabel, LIMITS.buttonLabel],
    );
  }
  if (draft.publicReply) {
    texts.push(['publicReplyText', draft.publicReplyText, LIMITS.publicReply]);
    for (const variant of draft.publicReplyVariants) {
      texts.push(['publicReplyVariants', variant, LIMITS.publicReply]);
    }
  }
  return texts;
};

/** What would be wrong with the texts once these values are filled in. */
const filledProblems = (
  draft: AutomationFields,
  sender: Sender,
  values: PlaceholderValues,
): Problem[] => {
  const problems: Problem[] = [];
  for (const [field, template, limit] of textsInUse(draft)) {
    const text = fillWithin(template ?? '', values, limit);
    if (template && !text) {
      problems.push([[field], 'required']);
    } else if (!isWithin(text, limit)) {
      problems.push([[field], 'too_long']);
    }
  }
  // The text form is the longer one, and any account may come to need it.
  const asText = {...sender, values, textOnly: true};
  if (!fitsPlatform(composeMessage(draft, asText), sender.platform)) {
    problems.push([['message'], 'too_long_for_platform']);
  }
  if (
    draft.requireFollow &&
    !fitsPlatform(composePrompt(draft, asText), sender.platform)
  ) {
    problems.push([['followPrompt'], 'too_long_for_platform']);
  }
  return problems;
};

const lengthProblems = (draft: AutomationFields, sender: Sender): Problem[] => {
  const problems = filledProblems(draft, sender, {});
  if (problems.length > 0) {
    return problems;
  }
  // Only their size matters, and thousands of posts have details of a few sizes.
  const fitsBySize = new Map<string, boolean>();
  return draft.postDetails.flatMap((details, index): Problem[] => {
    const size = [details.price ?? '', details.link ?? '']
      .map(text => [countCharacters(text), countBytes(text)])
      .join();
    const fits =
      fitsBySize.get(size) ??
      filledProblems(draft, sender, details).length === 0;
    fitsBySize.set(size, fits);
    return fits ? [] : [[['postDetails', index], 'too_long_with_details']];
  });
};

/** Every rule that Save applies, in the editor and on the server alike. */
export const automationSchemaFor = (
  sender: Sender,
): typeof automationFieldsSchema =>
  automationFieldsSchema.check(
    z.superRefine((draft, context) => {
      const problems = missingFields(draft).map((field): Problem => [
        [field],
        'required',
      ]);
      // A text that is too long as typed could be of any size, so it is not filled in.
      if (context.issues.length === 0) {
        problems.push(...lengthProblems(draft, sender));
      }
      if (draft.requireFollow && sender.platform !== 'instagram') {
        problems.push([['requireFollow'], 'instagram_only']);
      }
      for (const [path, message] of problems) {
        context.addIssue({code: 'custom', path, message});
      }
    }),
  );
