import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {type IconName, ICONS} from '../../styles/icons';
import {type ColorName, useColors} from '../../styles/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(
  ({name, size = 24, color = 'primary'}: IconProps): ReactElement => (
    <View aria-hidden>
      <FontAwesomeIcon
        icon={ICONS[name]}
        size={size}
        color={useColors()[color]}
      />
    </View>
  ),
);
