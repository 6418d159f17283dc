import {LOGO} from '../mobile/styles/logo';

const {size, cornerRadius, tileFrom, tileTo, wrenColor, wrenPath} = LOGO;

/** The logo's side on both launch screens, in points. */
export const LAUNCH_LOGO_SIDE = 120;

const roundedSquare = (radius: number): string => {
  const turn = `A${radius} ${radius} 0 0 1`;
  const far = size - radius;
  return `M${far} 0${turn} ${size} ${radius}V${far}${turn} ${far} ${size}H${radius}${turn} 0 ${far}V${radius}${turn} ${radius} 0Z`;
};

const tile = (outline: string): string => `
        <path android:pathData="${outline}">
            <aapt:attr xmlns:aapt="http://schemas.android.com/aapt" name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startColor="${tileFrom}" android:startX="0" android:startY="0"
                    android:endColor="${tileTo}" android:endX="${size}" android:endY="${size}" />
            </aapt:attr>
        </path>`;

const WREN = `
        <path android:fillColor="${wrenColor}" android:pathData="${wrenPath}" />`;

const resource = (root: string, rest: string): string =>
  `<!-- Made by \`npm run icons\`. -->
<${root} xmlns:android="http://schemas.android.com/apk/res/android"${rest}
</${root}>
`;

/** A drawable of `canvasDp`, with the logo's square at `logoDp` in its centre. */
const vector = (canvasDp: number, logoDp: number, paths: string): string => {
  const viewport = (size * canvasDp) / logoDp;
  const margin = (viewport - size) / 2;
  return resource(
    'vector',
    `
    android:width="${canvasDp}dp" android:height="${canvasDp}dp"
    android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
    <group android:translateX="${margin}" android:translateY="${margin}">${paths}
    </group>`,
  );
};

const ADAPTIVE_ICON = resource(
  'adaptive-icon',
  `>
    <background android:drawable="@drawable/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />`,
);

/** Android's XML icons, by their path under `res`. */
export const VECTOR_DRAWABLES: Record<string, string> = {
  'mipmap-anydpi-v26/ic_launcher.xml': ADAPTIVE_ICON,
  'mipmap-anydpi-v26/ic_launcher_round.xml': ADAPTIVE_ICON,
  // A launcher shows the middle 72 dp of each 108 dp layer, cut to its own shape.
  'drawable/ic_launcher_background.xml': vector(
    108,
    72,
    tile(`M${-size} ${-size}H${2 * size}V${2 * size}H${-size}Z`),
  ),
  'drawable/ic_launcher_foreground.xml': vector(108, 67.5, WREN),
  'drawable/ic_notification.xml': vector(24, 30, WREN),
  'drawable/launch_logo.xml': vector(
    288,
    LAUNCH_LOGO_SIDE,
    tile(roundedSquare(cornerRadius)) + WREN,
  ),
};
