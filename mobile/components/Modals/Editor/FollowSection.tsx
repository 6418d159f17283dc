import {defaultFollowPrompt} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {sentUsage} from '../../../lib/Helpers/textUsage';
import {Banner} from '../../Controls/Banner';
import {useDraftField, useEditing} from './editing';
import {Option} from './Option';
import {WordingField} from './WordingField';

export const FollowSection = (): ReactElement => {
  const {t} = useTranslation('editor');
  const {fields, sender} = useEditing();
  const {field, error} = useDraftField('followPrompt');
  const unavailable = sender.platform !== 'instagram';
  // Saved as null, the default keeps up with the account's name and language.
  const standard = defaultFollowPrompt(sender.language, sender.accountName);
  const followPrompt = field.value ?? standard;

  return (
    <Option
      name="requireFollow"
      label={t('follow.toggle')}
      hint={t(unavailable ? 'problems.instagram_only' : 'follow.hint')}
      unavailable={unavailable}>
      <Banner tint="neutral" text={t('follow.caution')} />
      <WordingField
        ref={field.ref}
        label={t('follow.prompt')}
        placeholder={standard}
        hint={followPrompt ? undefined : t('follow.blank')}
        error={error}
        usage={sentUsage('followPrompt', {...fields, followPrompt}, sender)}
        value={followPrompt}
        onChangeText={text => field.onChange(text === standard ? null : text)}
      />
    </Option>
  );
};
