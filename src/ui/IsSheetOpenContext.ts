import { createContext } from 'react';

export const IsSheetOpenContext = createContext(false);
