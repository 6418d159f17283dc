import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Card} from '../../Controls/Card';

interface PanelProps {
  title: string;
  /** The one number that sums the panel up. */
  figure?: string;
  children: ReactNode;
}

export const Panel = ({title, figure, children}: PanelProps): ReactElement => (
  <Card role="group" aria-label={title}>
    <View style={styles.header}>
      <AppText role="heading" bold style={styles.title}>
        {title}
      </AppText>
      {figure ? (
        <AppText variant="title" color="primary">
          {figure}
        </AppText>
      ) : null}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm},
  title: {flex: 1},
});
