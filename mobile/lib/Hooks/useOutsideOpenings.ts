import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {readLoginReturn} from '../Helpers/loginReturn';
import {useOpenAccounts} from './useOpenAccounts';
import {useServices} from './useServices';

/** Takes a returning login, or a tapped notification, to its screen. */
export const useOutsideOpenings = (): void => {
  const {links, push} = useServices();
  const navigation = useNavigation();
  const openAccounts = useOpenAccounts();

  useEffect(
    () =>
      links.onLink(link => {
        const loginReturn = readLoginReturn(link);
        if (loginReturn) {
          openAccounts(loginReturn);
        }
      }),
    [links, openAccounts],
  );

  useEffect(
    () =>
      push?.onNotification(({target}) => {
        switch (target.screen) {
          case 'reply':
            return navigation.navigate('Reply', {eventId: target.eventId});
          case 'plan':
            return navigation.navigate('Plan');
          case 'accounts':
            return openAccounts();
        }
      }),
    [navigation, openAccounts, push],
  );
};
