import type {Insights} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {axisTop} from '../../../lib/Helpers/chart';
import {useFormats} from '../../../lib/Hooks/useLanguage';
import {SPACE, TYPE, useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';

const HEIGHT = 140;
/** A bar's share of its day's width. */
const BAR_WIDTH = 0.7;
/** So that one reply still shows beside a day of thousands. */
const LEAST_HEIGHT = 2;
const GRID_SHARES = [1, 0.5, 0];

interface DailyChartProps {
  days: Insights['days'];
}

/** Replies per day. It is drawn one unit to a day, and stretched to fit. */
export const DailyChart = ({days}: DailyChartProps): ReactElement => {
  const {t} = useTranslation('insights');
  const colors = useColors();
  const formats = useFormats();
  const best = days.reduce((most, day) => (day.sent >= most.sent ? day : most));
  const top = axisTop(best.sent);
  const heightOf = (sent: number): number =>
    sent && Math.max((HEIGHT * sent) / top, LEAST_HEIGHT);
  const dates = [0, Math.floor(days.length / 2), -1].flatMap(
    index => days.at(index)?.date ?? [],
  );
  const activeDays = days.filter(({sent}) => sent > 0).length;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('chart.summary', {activeDays, days: days.length})}
        style={styles.chart}>
        <View style={styles.counts}>
          {GRID_SHARES.map(share => (
            <AppText key={share} variant="caption" color="muted" align="right">
              {formats.number(share * top)}
            </AppText>
          ))}
        </View>
        <View style={styles.plot}>
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${days.length} ${HEIGHT}`}
            preserveAspectRatio="none">
            {GRID_SHARES.map(share => (
              <Rect
                key={share}
                y={Math.round(share * (HEIGHT - 1))}
                width={days.length}
                height={1}
                fill={colors.rule}
              />
            ))}
            {days.map(({date, sent}, index) => (
              <Rect
                key={date}
                x={index + (1 - BAR_WIDTH) / 2}
                y={HEIGHT - heightOf(sent)}
                width={BAR_WIDTH}
                height={heightOf(sent)}
                fill={colors.primary}
              />
            ))}
          </Svg>
          <View style={styles.dates}>
            {dates.map(date => (
              <AppText key={date} variant="caption" color="muted">
                {formats.day(date)}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      {best.sent > 0 && (
        <AppText variant="small" color="muted">
          {t('chart.best', {day: formats.day(best.date), count: best.sent})}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: SPACE.sm},
  // Half a line above and below, so that each count is centred on its rule.
  counts: {
    height: HEIGHT + TYPE.caption.lineHeight,
    justifyContent: 'space-between',
  },
  plot: {flex: 1, gap: SPACE.xs, paddingTop: TYPE.caption.lineHeight / 2},
  dates: {flexDirection: 'row', justifyContent: 'space-between'},
});
