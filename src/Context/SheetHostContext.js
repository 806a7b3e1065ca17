import { createContext, useContext } from 'react';

export const SheetHostContext = createContext(null);

/** Returns a function that records an open sheet and returns the function that removes the record. */
export const useRegisterOpenSheet = () => useContext(SheetHostContext);
