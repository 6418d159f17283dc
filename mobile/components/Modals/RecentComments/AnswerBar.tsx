import {LIMITS} from '@replywren/contract';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../lib/Hooks/useMe';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {useAnswerComments} from '../../../lib/Hooks/useRecentComments';
import {useToast} from '../../../lib/Hooks/useToast';
import {Banner} from '../../Controls/Banner';
import {Button} from '../../Controls/Button';
import {ConfirmDialog} from '../../Controls/ConfirmDialog';
import {FieldNote} from '../../Controls/FieldNote';

interface AnswerBarProps {
  automationId: string;
  commentIds: string[];
  onAnswered: () => void;
}

/** Messages cannot be taken back, so the count is confirmed first. */
export const AnswerBar = ({
  automationId,
  commentIds,
  onAnswered,
}: AnswerBarProps): ReactElement => {
  const {t} = useTranslation('comments');
  const answering = useAnswerComments(automationId);
  const me = useMe().data;
  const online = useOnline();
  const toast = useToast();
  const [confirming, setConfirming] = useState(false);
  const count = commentIds.length;
  const repliesLeft = Math.max(
    (me?.repliesLimit ?? Infinity) - (me?.repliesUsed ?? 0),
    0,
  );

  const answer = (): void =>
    answering.mutate(commentIds, {
      onSuccess: ({queued}) => {
        setConfirming(false);
        toast.show(t('queued', {count: queued}));
        onAnswered();
      },
    });

  return (
    <>
      {count >= LIMITS.answersAtOnce && <FieldNote hint={t('atMost')} />}
      <Button
        label={t('answer', {count})}
        disabled={count === 0 || !online}
        onPress={() => {
          answering.reset();
          setConfirming(true);
        }}
      />
      {confirming && (
        <ConfirmDialog
          title={t('confirm.title', {count})}
          text={t('confirm.text')}
          error={answering.error}
          onCancel={() => setConfirming(false)}
          confirm={{
            label: t('confirm.send'),
            busy: answering.isPending,
            onPress: answer,
          }}>
          {count > repliesLeft && (
            <Banner
              tint="warning"
              text={t('confirm.quota', {count: repliesLeft})}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
};
