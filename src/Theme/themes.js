import { createTheme } from '@rneui/themed';
import { darkPalette, lightPalette } from './palettes';

const palettes = { lightColors: lightPalette, darkColors: darkPalette };

const themes = {
  light: createTheme({ ...palettes, mode: 'light' }),
  dark: createTheme({ ...palettes, mode: 'dark' }),
};

export default themes;
