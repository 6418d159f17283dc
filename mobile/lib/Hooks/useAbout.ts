import {type About, LEGAL_PATHS} from '@replywren/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {queryKeys} from './queryKeys';
import {useServices} from './useServices';
import {useBackend} from './useSession';
import {useToast} from './useToast';

export const useAbout = (): UseQueryResult<About> =>
  useQuery({queryKey: queryKeys.about, queryFn: useBackend().getAbout});

interface OutsideLinks {
  openLegal(page: keyof typeof LEGAL_PATHS): void;
  writeTo(email: string): void;
}

export const useOutsideLinks = (): OutsideLinks => {
  const {t} = useTranslation();
  const {apiUrl, links} = useServices();
  const toast = useToast();
  // A phone may have no mail app. The address is then shown, to use elsewhere.
  const open = (url: string, address = url): void => {
    links.openPage(url).catch(() => toast.show(t('cannotOpen', {address})));
  };
  return {
    openLegal: page => open(apiUrl.replace(/\/$/, '') + LEGAL_PATHS[page]),
    writeTo: email => open(`mailto:${email}`, email),
  };
};
