import { createContext, useContext } from 'react';

export const FooterHeightContext = createContext(0);

export const useFooterHeight = () => useContext(FooterHeightContext);
