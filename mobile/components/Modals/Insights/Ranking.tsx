import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {type ColorName, SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Meter} from '../../Controls/Meter';
import {Panel} from './Panel';

interface RankingProps {
  title: string;
  entries: {key: string; label: ReactElement; count: number}[];
  color?: ColorName;
}

export const Ranking = ({
  title,
  entries,
  color,
}: RankingProps): ReactElement | null => {
  const formats = useFormats();
  const most = Math.max(...entries.map(({count}) => count));
  return entries.length > 0 ? (
    <Panel title={title}>
      {entries.map(({key, label, count}) => (
        <View key={key} accessible style={styles.entry}>
          <View style={styles.line}>
            <View style={styles.label}>{label}</View>
            <AppText bold>{formats.number(count)}</AppText>
          </View>
          <Meter share={count / most} color={color} />
        </View>
      ))}
    </Panel>
  ) : null;
};

const styles = StyleSheet.create({
  entry: {gap: SPACE.xs, paddingBottom: SPACE.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACE.sm},
  label: {flex: 1},
});
