import type {Verdict} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VerdictGroup} from '../../../lib/Helpers/verdictGroups';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {SPACE, type Tint, TOUCH_TARGET, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Button} from '../../Controls/Button';
import {Tag} from '../../Controls/Tag';

const TINTS: Record<Verdict, Tint> = {
  match: 'info',
  near_miss: 'warning',
  no_match: 'neutral',
  answered: 'success',
};

interface GroupHeadingProps {
  group: VerdictGroup;
  allTicked: boolean;
  onToggle: () => void;
}

export const GroupHeading = ({
  group: {verdict, comments},
  allTicked,
  onToggle,
}: GroupHeadingProps): ReactElement => {
  const {t} = useTranslation('comments');
  const colors = useColors();
  const formats = useFormats();
  const title = t(`verdicts.${verdict}`);
  const action = t(allTicked ? 'untickAll' : 'tickAll');
  return (
    <View
      style={[
        styles.heading,
        {backgroundColor: colors.list, borderColor: colors.rule},
      ]}>
      <View accessible role="heading" style={styles.title}>
        <AppText bold style={styles.name}>
          {title}
        </AppText>
        <View>
          <Tag tint={TINTS[verdict]} label={formats.number(comments.length)} />
        </View>
      </View>
      {verdict !== 'answered' && (
        <Button
          kind="text"
          label={action}
          accessibilityLabel={`${action}: ${title}`}
          onPress={onToggle}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderTopWidth: 1,
  },
  title: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  name: {flexShrink: 1},
});
