import {countCharacters} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {starterIn} from '../../../lib/Helpers/starters';
import {sentUsage} from '../../../lib/Helpers/textUsage';
import {useDraftText, useEditing} from './editing';
import {MissingDetails} from './MissingDetails';
import {Starters} from './Starters';
import {WordingField} from './WordingField';

/** From this share of the limit on, it matters how the counter counts. */
const NEAR_LIMIT = 0.8;

export const MessageSection = (): ReactElement => {
  const {t} = useTranslation('editor');
  const {draft, fields, sender} = useEditing();
  const usage = sentUsage('message', fields, sender);
  const countsExtra =
    usage.used > NEAR_LIMIT * usage.limit &&
    usage.used > countCharacters(fields.message);
  // A starter never replaces anything that the seller wrote.
  const unwritten = draft.message === '' || starterIn(draft, t);

  return (
    <>
      <WordingField
        {...useDraftText('message')}
        label={t('message.label')}
        placeholder={t('message.placeholder')}
        hint={t(
          countsExtra ? `message.counting.${sender.platform}` : 'message.hint',
        )}
        usage={usage}
        shortcuts={unwritten ? <Starters /> : undefined}
      />
      <MissingDetails />
    </>
  );
};
