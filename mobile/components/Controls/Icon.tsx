import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {type IconName, ICONS} from '../../styles/icons';
import {type ColorName, useColors} from '../../styles/theme';

/** Font Awesome draws some icons this far above and below their box. */
const OVERHANG = 32;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(
  ({name, size = 24, color = 'primary'}: IconProps): ReactElement => {
    const colors = useColors();
    const [width, height, , , outline] = ICONS[name].icon;
    return (
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`0 ${-OVERHANG} ${width} ${height + 2 * OVERHANG}`}
        style={styles.icon}>
        <Path d={String(outline)} fill={colors[color]} />
      </Svg>
    );
  },
);

const styles = StyleSheet.create({
  icon: {flexShrink: 0},
});
