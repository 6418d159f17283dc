import type {Language} from '@replywren/contract';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormats, type Formats} from '../Helpers/formats';
import {languageOf} from '../Helpers/language';
import {useServices} from './useServices';

export const useLanguage = (): Language => languageOf(useServices().locale);

export const useFormats = (): Formats => {
  const language = useLanguage();
  const {t} = useTranslation();
  return useMemo(() => createFormats(language, t), [language, t]);
};
