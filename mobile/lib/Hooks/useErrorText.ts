import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {errorCodeOf} from '../Helpers/errors';

export const useErrorText = (): ((error: unknown) => string) => {
  const {t} = useTranslation();
  return useCallback(error => t(`errors.${errorCodeOf(error)}`), [t]);
};
