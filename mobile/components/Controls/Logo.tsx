import {type ReactElement, useId} from 'react';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {LOGO} from '../../styles/logo';

interface LogoProps {
  size: number;
}

export const Logo = ({size}: LogoProps): ReactElement => {
  const gradientId = useId();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}
      aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={LOGO.tileFrom} />
          <Stop offset="1" stopColor={LOGO.tileTo} />
        </LinearGradient>
      </Defs>
      <Rect
        width={LOGO.size}
        height={LOGO.size}
        rx={LOGO.cornerRadius}
        fill={`url(#${gradientId})`}
      />
      <Path d={LOGO.wrenPath} fill={LOGO.wrenColor} />
    </Svg>
  );
};
