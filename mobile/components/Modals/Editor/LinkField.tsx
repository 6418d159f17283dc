import {completeLink} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '../../Controls/TextField';
import {type DraftText, useEditing} from './editing';

type LinkFieldProps = Omit<TextFieldProps, keyof DraftText> & DraftText;

/** On leaving the box, it shows the https:// that Save would add. */
export const LinkField = (field: LinkFieldProps): ReactElement => {
  const {t} = useTranslation('editor');
  return (
    <TextField
      placeholder={t('linkPlaceholder')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      editable={useEditing().editable}
      onBlur={() => field.onChangeText(completeLink(field.value))}
      {...field}
    />
  );
};
