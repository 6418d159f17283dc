import {
  type Automation,
  EVENT_STATUSES,
  type EventFilters,
  type EventStatus,
} from '@replywren/contract';
import {hashKey} from '@tanstack/react-query';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {useAutomations} from '../../../lib/Hooks/useAutomations';
import {useDebounced} from '../../../lib/Hooks/useDebounced';
import {useExport} from '../../../lib/Hooks/useExport';
import {useOnline} from '../../../lib/Hooks/useOnline';
import {SPACE} from '../../../styles/theme';
import {Button} from '../../Controls/Button';
import {EmptyState} from '../../Controls/EmptyState';
import {IconButton} from '../../Controls/IconButton';
import {Screen} from '../../Controls/Screen';
import {TextField} from '../../Controls/TextField';
import {EventList, type EventListHandle} from './EventList';
import {FilterChip, type FilterOption} from './FilterChip';

/** Leaves the reply counts out, so that a recount does not redraw the screen. */
const asOptions = (automations: Automation[]): FilterOption<string>[] =>
  automations.map(({id, name}) => ({value: id, label: name}));

export const ActivityScreen = (): ReactElement => {
  const {t} = useTranslation(['activity', 'common']);
  const online = useOnline();
  const automations = useAutomations({select: asOptions}).data ?? [];
  const exportCsv = useExport();
  const list = useRef<EventListHandle>(null);
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<EventStatus>();
  const [automationId, setAutomationId] = useState<string>();

  const filters: EventFilters = {
    status,
    // The chosen automation may since have been deleted.
    automationId: automations.find(({value}) => value === automationId)?.value,
    search: useDebounced(typed.trim()) || undefined,
  };
  const clearFilters = (): void => {
    setTyped('');
    setStatus(undefined);
    setAutomationId(undefined);
  };

  return (
    <Screen
      title={t('common:tabs.activity')}
      actions={
        <>
          <IconButton
            icon="download"
            label={t('export')}
            busy={exportCsv.isPending}
            disabled={!online}
            onPress={() => exportCsv.mutate(filters)}
          />
          <IconButton
            icon="refresh"
            label={t('common:refresh')}
            disabled={!online}
            onPress={() => list.current?.refresh()}
          />
        </>
      }>
      <View style={styles.filters}>
        <TextField
          label={t('search')}
          placeholder={t('search')}
          hideLabel
          icon="search"
          value={typed}
          onChangeText={setTyped}
          maxLength={100}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            typed !== '' && (
              <IconButton
                icon="close"
                color="muted"
                label={t('clearSearch')}
                onPress={() => setTyped('')}
              />
            )
          }
        />
        <View style={styles.chips}>
          <FilterChip
            title={t('filter.status')}
            allLabel={t('filter.allStatuses')}
            options={EVENT_STATUSES.map(value => ({
              value,
              label: t(`common:statuses.${value}`),
            }))}
            value={filters.status}
            onChange={setStatus}
          />
          <FilterChip
            title={t('filter.automation')}
            allLabel={t('filter.allAutomations')}
            options={automations}
            value={filters.automationId}
            onChange={setAutomationId}
          />
        </View>
      </View>
      <Divider bold />
      <EventList
        key={hashKey([filters])}
        ref={list}
        filters={filters}
        empty={
          Object.values(filters).some(Boolean) ? (
            <EmptyState icon="search" title={t('noMatch')}>
              <Button
                kind="text"
                label={t('filter.clear')}
                onPress={clearFilters}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="send"
              title={t('empty.title')}
              text={t('empty.text')}
            />
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm},
});
