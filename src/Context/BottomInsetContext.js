import { createContext, useContext } from 'react';

export const BottomInsetContext = createContext(0);

/** The height of the screen's body that lies beneath the home indicator or the navigation bar. */
export const useBottomInset = () => useContext(BottomInsetContext);
