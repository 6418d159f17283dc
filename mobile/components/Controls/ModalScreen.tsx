import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {Screen, type ScreenFrameProps} from './Screen';

/** Close goes back, so `usePreventRemove` guards it like Android's back button. */
export const ModalScreen = (props: ScreenFrameProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      {...props}
      closeButton={
        <IconButton
          icon="close"
          label={t('close')}
          onPress={navigation.goBack}
        />
      }
    />
  );
};
