import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {LoginReturn} from '../../types/navigation';

/** Goes to the Accounts tab from anywhere, closing the modals over it. */
export const useOpenAccounts = (): ((params?: LoginReturn) => void) => {
  const navigation = useNavigation();
  return useCallback(
    (params = {}) =>
      navigation.navigate('Tabs', {screen: 'Accounts', params}, {pop: true}),
    [navigation],
  );
};
