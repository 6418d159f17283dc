import type {TrialResult} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {addWords, wordToAdd} from '../../../lib/Helpers/words';
import {Banner} from '../../Controls/Banner';
import {useEditing} from './editing';

interface TrialVerdictProps {
  result: TrialResult;
}

export const TrialVerdict = ({result}: TrialVerdictProps): ReactElement => {
  const {t} = useTranslation('editor');
  const {draft, fields, editable, change} = useEditing();
  const {verdict, word, excludedBy, winner} = result;

  if (winner) {
    const text = winner.onSomePosts ? 'trial.sharedWith' : 'trial.lostTo';
    return <Banner tint="warning" text={t(text, {name: winner.name})} />;
  }
  if (verdict === 'match') {
    const text = word ? t('trial.match', {word}) : t('trial.matchAny');
    return <Banner tint="success" text={text} />;
  }

  const outcome = t('trial.unanswered');
  if (excludedBy) {
    return (
      <Banner
        tint="neutral"
        title={t('trial.excluded', {word: excludedBy})}
        text={outcome}
      />
    );
  }
  const addable = wordToAdd(result, fields.triggerWords);
  return addable ? (
    <Banner
      tint="warning"
      title={t('trial.nearMiss', {word: addable})}
      text={outcome}
      action={{
        label: t('words.add', {word: addable}),
        disabled: !editable,
        onPress: () =>
          change({triggerWords: addWords(draft.triggerWords, addable)}),
      }}
    />
  ) : (
    <Banner tint="neutral" title={t('trial.noMatch')} text={outcome} />
  );
};
