import {LIMITS} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {typedUsage} from '../../../lib/Helpers/textUsage';
import {CountedField} from './CountedField';
import {useDraftText} from './editing';
import {LinkField} from './LinkField';
import {Option} from './Option';

export const ButtonSection = (): ReactElement => {
  const {t} = useTranslation('editor');
  const label = useDraftText('buttonLabel');
  return (
    <Option name="hasButton" label={t('button.toggle')} hint={t('button.hint')}>
      <CountedField
        {...label}
        label={t('button.label')}
        placeholder={t('button.placeholder')}
        usage={typedUsage(label.value, LIMITS.buttonLabel)}
      />
      <LinkField {...useDraftText('buttonUrl')} label={t('button.link')} />
    </Option>
  );
};
