import {LIMITS} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {typedUsage} from '../../../lib/Helpers/textUsage';
import {useDraftText, useEditing} from './editing';
import {Option} from './Option';
import {WordingField} from './WordingField';

export const PublicReplySection = (): ReactElement => {
  const {t} = useTranslation('editor');
  const {change} = useEditing();
  const reply = useDraftText('publicReplyText');
  return (
    <Option
      name="publicReply"
      label={t('publicReply.toggle')}
      hint={t('publicReply.hint')}
      onTurnOn={() =>
        change({publicReplyText: reply.value || t('publicReply.suggestion')})
      }>
      <WordingField
        {...reply}
        label={t('publicReply.label')}
        usage={typedUsage(reply.value, LIMITS.publicReply)}
      />
    </Option>
  );
};
