import {createContext, useContext} from 'react';

export const InFrontContext = createContext(true);

/** False while a sheet or another screen covers this one. */
export const useIsInFront = () => useContext(InFrontContext);
