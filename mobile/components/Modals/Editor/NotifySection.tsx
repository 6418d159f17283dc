import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Option} from './Option';

export const NotifySection = (): ReactElement => {
  const {t} = useTranslation('editor');
  return (
    <Option name="notify" label={t('notify.toggle')} hint={t('notify.hint')} />
  );
};
