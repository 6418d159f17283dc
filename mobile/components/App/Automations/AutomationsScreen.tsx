import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {Automation} from '@replywren/contract';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {COUNT_KEYS, queryKeys} from '../../../lib/Hooks/queryKeys';
import {useAccounts} from '../../../lib/Hooks/useAccounts';
import {useAutomations} from '../../../lib/Hooks/useAutomations';
import {useInvalidate} from '../../../lib/Hooks/useInvalidate';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {useOpenAccounts} from '../../../lib/Hooks/useOpenAccounts';
import {usePullToRefresh} from '../../../lib/Hooks/usePullToRefresh';
import {Button} from '../../Controls/Button';
import {columnStyles} from '../../Controls/Column';
import {EmptyState} from '../../Controls/EmptyState';
import {IconButton} from '../../Controls/IconButton';
import {QueryState} from '../../Controls/QueryState';
import {Screen} from '../../Controls/Screen';
import {AutomationCard} from './AutomationCard';
import {AutomationMenu} from './AutomationMenu';
import {Notices} from './Notices';

const CARDS_IN_VIEW = 4;
const SCREENFULS_KEPT = 5;

/** A seller who has no account yet starts on Accounts. */
const useStartOnAccounts = (): void => {
  const navigation = useNavigation();
  const openAccounts = useOpenAccounts();
  const accounts = useAccounts().data;
  const decided = useRef(false);
  useEffect(() => {
    if (!decided.current && accounts?.length === 0 && navigation.isFocused()) {
      openAccounts();
    }
    decided.current = accounts !== undefined;
  }, [accounts, navigation, openAccounts]);
};

export const AutomationsScreen = (): ReactElement => {
  const {t} = useTranslation('automations');
  const navigation = useNavigation();
  const openAccounts = useOpenAccounts();
  const online = useOnline();
  // Reply counts keep changing, and need no redrawing while out of view.
  const automations = useAutomations({subscribed: useIsFocused()});
  const accounts = useAccounts().data;
  const invalidate = useInvalidate();
  const pull = usePullToRefresh(() =>
    invalidate(queryKeys.accounts, ...COUNT_KEYS),
  );
  const [menuFor, setMenuFor] = useState<Automation | null>(null);
  useStartOnAccounts();

  return (
    <Screen
      title={t('title')}
      ground="list"
      actions={
        <IconButton
          icon="chart"
          label={t('insights')}
          onPress={() => navigation.navigate('Insights', {})}
        />
      }
      footer={
        accounts?.length === 0 ? (
          <Button label={t('connectFirst')} onPress={openAccounts} />
        ) : (
          <Button
            icon="plus"
            label={t('new')}
            disabled={!online}
            onPress={() => navigation.navigate('Editor', {})}
          />
        )
      }>
      <QueryState query={automations}>
        {list => (
          <FlatList
            {...pull}
            data={list}
            initialNumToRender={CARDS_IN_VIEW}
            maxToRenderPerBatch={CARDS_IN_VIEW}
            windowSize={SCREENFULS_KEPT}
            renderItem={({item}) => (
              <AutomationCard
                automation={item}
                accounts={accounts}
                online={online}
                onOpenMenu={setMenuFor}
              />
            )}
            ListHeaderComponent={Notices}
            ListEmptyComponent={
              <EmptyState
                icon="bolt"
                title={t('empty.title')}
                text={t('empty.text')}
              />
            }
            contentContainerStyle={[columnStyles.content, styles.list]}
          />
        )}
      </QueryState>
      {menuFor && (
        <AutomationMenu automation={menuFor} onClose={() => setMenuFor(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The header is always there, and the gap after it is the top margin.
  list: {paddingTop: 0},
});
