import type {ReactElement} from 'react';
import {type RefCallBack, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {problemIn} from '../../../lib/Helpers/draftProblems';
import {
  type Detail,
  DETAILS,
  lackingDetails,
  withDetail,
} from '../../../lib/Helpers/postDetails';
import {Card} from '../../Controls/Card';
import {FieldNote} from '../../Controls/FieldNote';
import {Tag} from '../../Controls/Tag';
import {TextField} from '../../Controls/TextField';
import {PostSummary} from '../PostPicker/PostSummary';
import {usePostTitle} from '../PostPicker/usePostTitle';
import {type DraftText, useEditing} from './editing';
import {LinkField} from './LinkField';

interface DetailsRowProps {
  postId: string;
  /** Given the box that most needs attention. */
  focusRef: RefCallBack | undefined;
}

export const DetailsRow = ({
  postId,
  focusRef,
}: DetailsRowProps): ReactElement => {
  const {t} = useTranslation('editor');
  const {control, draft, fields, editable, change} = useEditing();
  const index = draft.postDetails.findIndex(other => other.postId === postId);
  const details = draft.postDetails[index];
  const problems = useFormState({control}).errors.postDetails?.[index];
  const [lacking] = lackingDetails(fields, details);
  const faulty = DETAILS.find(detail => problems?.[detail]);
  const problem = problemIn(problems);
  const error = problem && t(`problems.${problem}`);

  const box = (detail: Detail): DraftText => ({
    ref: detail === (faulty ?? lacking ?? 'price') ? focusRef : undefined,
    value: details?.[detail] ?? '',
    error: detail === faulty ? error : undefined,
    onChangeText: text =>
      change({
        postDetails: withDetail(draft.postDetails, postId, detail, text),
      }),
  });

  return (
    <Card role="group" aria-label={usePostTitle(draft.accountId, postId)}>
      <PostSummary accountId={draft.accountId} postId={postId}>
        {lacking && (
          <Tag tint="warning" label={t(`details.lacking.${lacking}`)} />
        )}
      </PostSummary>
      <TextField
        {...box('price')}
        hideLabel
        icon="tag"
        label={t('placeholders.price')}
        placeholder={t('placeholders.price')}
        editable={editable}
      />
      <LinkField
        {...box('link')}
        hideLabel
        icon="link"
        label={t('placeholders.link')}
        placeholder={t('placeholders.link')}
      />
      {!faulty && <FieldNote error={error} />}
    </Card>
  );
};
