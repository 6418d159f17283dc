import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../Controls/ConfirmDialog';

interface LeaveGuardProps {
  unsaved: boolean;
  /** The automation is saved or deleted, so the editor closes unasked. */
  finished: boolean;
}

/** Asks before any way out of the editor throws changes away. */
export const LeaveGuard = ({
  unsaved,
  finished,
}: LeaveGuardProps): ReactElement | null => {
  const {t} = useTranslation('editor');
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved && !finished, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (finished) {
      navigation.goBack();
    }
  }, [finished, navigation]);

  return (
    leaving && (
      <ConfirmDialog
        title={t('discard.title')}
        text={t('discard.text')}
        cancelLabel={t('discard.keep')}
        onCancel={() => setLeaving(null)}
        confirm={{
          label: t('discard.confirm'),
          danger: true,
          onPress: () => {
            setLeaving(null);
            navigation.dispatch(leaving);
          },
        }}
      />
    )
  );
};
