import {useNavigation} from '@react-navigation/native';
import type {Automation} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {MenuRow} from '../../Controls/MenuRow';
import {PickerCard} from '../../Controls/PickerCard';

interface AutomationMenuProps {
  automation: Automation;
  onClose: () => void;
}

export const AutomationMenu = ({
  automation: {id: automationId, name},
  onClose,
}: AutomationMenuProps): ReactElement => {
  const {t} = useTranslation('automations');
  const {navigate} = useNavigation();
  const online = useOnline();
  const entries = [
    {key: 'edit', icon: 'edit', open: () => navigate('Editor', {automationId})},
    {
      key: 'comments',
      icon: 'comments',
      open: () => navigate('RecentComments', {automationId}),
    },
    {
      key: 'insights',
      icon: 'chart',
      open: () => navigate('Insights', {automationId}),
    },
    {
      key: 'duplicate',
      icon: 'copy',
      open: () => navigate('Editor', {duplicateOf: automationId}),
    },
  ] as const;

  return (
    <PickerCard title={name} onClose={onClose}>
      {entries.map(({key, icon, open}) => (
        <MenuRow
          key={key}
          icon={icon}
          label={t(`menu.${key}.label`)}
          hint={t(`menu.${key}.hint`)}
          disabled={!online}
          onPress={() => {
            onClose();
            open();
          }}
        />
      ))}
    </PickerCard>
  );
};
