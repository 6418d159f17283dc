import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAutomations} from '../../../lib/Hooks/useAutomations';
import {useInsights} from '../../../lib/Hooks/useInsights';
import {useOnline} from '../../../lib/Hooks/useOnline';
import type {ScreenProps} from '../../../types/navigation';
import {AppText} from '../../Controls/AppText';
import {Chip} from '../../Controls/Chip';
import {ChipRow} from '../../Controls/ChipRow';
import {Column} from '../../Controls/Column';
import {IconButton} from '../../Controls/IconButton';
import {ModalScreen} from '../../Controls/ModalScreen';
import {QueryState} from '../../Controls/QueryState';
import {Report} from './Report';

const RANGES = [7, 30, 90];

export const InsightsModal = ({
  route,
}: ScreenProps<'Insights'>): ReactElement => {
  const {automationId} = route.params;
  const {t} = useTranslation(['insights', 'common']);
  const [days, setDays] = useState(30);
  const insights = useInsights(automationId, days);
  const automation = useAutomations().data?.find(({id}) => id === automationId);
  const online = useOnline();

  return (
    <ModalScreen
      title={t('title')}
      ground="list"
      actions={
        <IconButton
          icon="refresh"
          label={t('common:refresh')}
          busy={insights.isRefetching}
          disabled={!online}
          onPress={insights.refetch}
        />
      }>
      <Column>
        <View>
          <AppText variant="title">
            {automationId ? automation?.name : t('overall')}
          </AppText>
          <ChipRow role="radiogroup" aria-label={t('range')}>
            {RANGES.map(range => (
              <Chip
                key={range}
                role="radio"
                label={t('common:time.days', {count: range})}
                selected={range === days}
                onPress={() => setDays(range)}
              />
            ))}
          </ChipRow>
        </View>
        <QueryState flush query={insights}>
          {data => <Report insights={data} />}
        </QueryState>
      </Column>
    </ModalScreen>
  );
};
