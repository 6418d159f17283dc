import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextUsage} from '../../../lib/Helpers/textUsage';
import {TextField, type TextFieldProps} from '../../Controls/TextField';
import {useEditing} from './editing';

interface CountedFieldProps extends TextFieldProps {
  usage: TextUsage;
}

/** It never cuts a text short: going over turns the counter red. */
export const CountedField = ({
  usage: {used, limit},
  ...field
}: CountedFieldProps): ReactElement => {
  const {t} = useTranslation('editor');
  return (
    <TextField
      editable={useEditing().editable}
      counter={t('counter', {used, limit})}
      overLimit={used > limit}
      {...field}
    />
  );
};
