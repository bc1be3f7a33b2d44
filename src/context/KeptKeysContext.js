// The keys of the kept values that one screen has used, which its boundary holds through a crash.
import {createContext} from 'react';

export const KeptKeysContext = createContext(new Set());
