import {useNavigation} from '@react-navigation/native';
import {
  type Automation,
  type ConnectedAccount,
  displayHandle,
} from '@replywren/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useActiveSwitch} from '../../../lib/Hooks/useAutomations';
import {SPACE, TOUCH_TARGET, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Card} from '../../Controls/Card';
import {Icon} from '../../Controls/Icon';
import {IconButton} from '../../Controls/IconButton';
import {Tag} from '../../Controls/Tag';
import {Toggle} from '../../Controls/Toggle';
import {Touchable} from '../../Controls/Touchable';

interface AutomationCardProps {
  automation: Automation;
  /** Undefined until they have been read. */
  accounts: ConnectedAccount[] | undefined;
  online: boolean;
  onOpenMenu: (automation: Automation) => void;
}

export const AutomationCard = memo(
  ({
    automation,
    accounts,
    online,
    onOpenMenu,
  }: AutomationCardProps): ReactElement => {
    const {id, name, accountId, anyComment, triggerWords, scope, postIds} =
      automation;
    const {t} = useTranslation(['automations', 'common']);
    const navigation = useNavigation();
    const colors = useColors();
    const [active, setActive] = useActiveSwitch(automation);
    const account = accounts?.find(candidate => candidate.id === accountId);
    const disconnected = accounts !== undefined && !account;

    return (
      <Card flush>
        <Touchable
          onPress={() => navigation.navigate('Editor', {automationId: id})}
          style={styles.summary}>
          <AppText variant="row" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <View style={styles.words}>
            {anyComment ? (
              <Tag tint="neutral" label={t('common:anyComment')} />
            ) : (
              triggerWords.map(word => (
                <Tag key={word} tint="info" label={word} />
              ))
            )}
          </View>
          <View style={styles.line}>
            {accounts && (
              <Icon
                name={account?.platform ?? 'unlink'}
                size={20}
                color="textSecondary"
              />
            )}
            <AppText
              variant="small"
              color="textSecondary"
              numberOfLines={1}
              style={styles.fill}>
              {account && displayHandle(account.platform, account.name)}
              {disconnected && t('disconnected')}
            </AppText>
            <AppText
              variant="small"
              color="muted"
              align="right"
              style={styles.scope}>
              {t(`scope.${scope}`, {count: postIds.length})}
            </AppText>
          </View>
        </Touchable>
        <View style={styles.menuButton}>
          <IconButton
            icon="more"
            color="muted"
            label={t('menuFor', {name})}
            onPress={() => onOpenMenu(automation)}
          />
        </View>
        <View style={[styles.line, styles.foot, {borderColor: colors.rule}]}>
          <Toggle
            label={t('toggle', {name})}
            value={active}
            onChange={setActive}
            disabled={!online || disconnected}
            switchFirst>
            <AppText variant="small" bold color={active ? 'text' : 'muted'}>
              {t(active ? 'active' : 'paused')}
            </AppText>
          </Toggle>
          <AppText
            variant="small"
            color="muted"
            align="right"
            style={styles.count}>
            {t('replies', {count: automation.repliesThisMonth})}
          </AppText>
        </View>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  summary: {gap: SPACE.sm, padding: SPACE.md},
  name: {marginRight: TOUCH_TARGET - SPACE.sm},
  words: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs},
  line: {flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm},
  fill: {flex: 1},
  scope: {maxWidth: '55%'},
  menuButton: {position: 'absolute', top: SPACE.xs, right: SPACE.xs},
  count: {flexGrow: 1, flexShrink: 1},
  foot: {
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
  },
});
