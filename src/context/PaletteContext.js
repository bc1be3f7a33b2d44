// The current palette, light or dark: the user's choice, or else the device's.
import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {darkPalette, lightPalette} from '~theme';

const PaletteContext = createContext(lightPalette);

export const PaletteProvider = ({theme = 'system', children}) => {
  const deviceScheme = useColorScheme();
  const scheme = theme === 'system' ? deviceScheme : theme;
  return (
    <PaletteContext value={scheme === 'dark' ? darkPalette : lightPalette}>
      {children}
    </PaletteContext>
  );
};

export const usePalette = () => useContext(PaletteContext);
