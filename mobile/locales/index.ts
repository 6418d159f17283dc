import type {Language} from '@replywren/contract';
import {createInstance, type i18n} from 'i18next';
import * as en from './en';
import * as es from './es';
import * as ptBR from './pt-BR';

const resources: Record<Language, typeof en> = {en, es, 'pt-BR': ptBR};

export const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
};
