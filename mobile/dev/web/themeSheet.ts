import {type AppTheme, DARK_THEME, LIGHT_THEME} from '../../styles/theme';

const variablesOf = ({colors}: AppTheme): string =>
  Object.entries(colors)
    .filter(([, value]) => typeof value === 'string')
    .map(([name, value]) => `--${name}: ${value};`)
    .join('');

/** Gives the page's CSS the app's own colours, as variables. */
export const adoptTheme = (): void => {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root {
      color-scheme: light dark;
      ${variablesOf(LIGHT_THEME)}
      @media (prefers-color-scheme: dark) { ${variablesOf(DARK_THEME)} }
    }`);
  document.adoptedStyleSheets.push(sheet);
};
