import { createContext } from 'react';

export const PhotoActionsContext = createContext(null);
