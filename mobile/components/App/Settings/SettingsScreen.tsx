import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {usageFigures} from '../../../lib/Helpers/quota';
import {useAbout, useOutsideLinks} from '../../../lib/Hooks/useAbout';
import {useMe} from '../../../lib/Hooks/useMe';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {version} from '../../../package.json';
import {AppText} from '../../Controls/AppText';
import {Card} from '../../Controls/Card';
import {Column} from '../../Controls/Column';
import {MenuRow} from '../../Controls/MenuRow';
import {Screen} from '../../Controls/Screen';
import {DeletionDialog} from './DeletionDialog';
import {NotificationsRow} from './NotificationsRow';
import {SignOutRow} from './SignOutRow';

const HelpCard = (): ReactElement => {
  const {t} = useTranslation(['settings', 'common']);
  const {openLegal, writeTo} = useOutsideLinks();
  const supportEmail = useAbout().data?.supportEmail;
  const outward = {role: 'link', trailingIcon: 'external'} as const;
  return (
    <Card flush>
      {supportEmail ? (
        <>
          <MenuRow
            {...outward}
            icon="mail"
            label={t('support')}
            hint={supportEmail}
            onPress={() => writeTo(supportEmail)}
          />
          <Divider bold />
        </>
      ) : null}
      <MenuRow
        {...outward}
        icon="shield"
        label={t('common:legal.privacy')}
        onPress={() => openLegal('privacy')}
      />
      <Divider bold />
      <MenuRow
        {...outward}
        icon="document"
        label={t('common:legal.terms')}
        onPress={() => openLegal('terms')}
      />
    </Card>
  );
};

/** Needs nothing from the server to show, so Sign out is always in reach. */
export const SettingsScreen = (): ReactElement => {
  const {t} = useTranslation(['settings', 'plan', 'common']);
  const navigation = useNavigation();
  const online = useOnline();
  const me = useMe().data;
  const [deleting, setDeleting] = useState(false);

  return (
    <Screen title={t('common:tabs.settings')} ground="list">
      <Column>
        <Card flush>
          <MenuRow
            icon="plan"
            label={t('plan:title')}
            hint={
              me &&
              `${t(`plan:tiers.${me.tier}`)} · ${t('plan:used', usageFigures(me))}`
            }
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate('Plan')}
          />
          <Divider bold />
          <NotificationsRow />
        </Card>
        <HelpCard />
        <Card flush>
          <SignOutRow />
          <Divider bold />
          <MenuRow
            icon="trash"
            label={t('deletion.action')}
            danger
            disabled={!online}
            onPress={() => setDeleting(true)}
          />
        </Card>
        <AppText variant="caption" color="muted" align="center">
          Replywren {version}
        </AppText>
      </Column>
      {deleting && <DeletionDialog onCancel={() => setDeleting(false)} />}
    </Screen>
  );
};
