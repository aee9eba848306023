import {createContext, useContext, type Context} from 'react';
import type {Navigator} from './Navigator';
import type {Services} from './Services';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const NavigatorContext = createContext<Navigator | undefined>(undefined);

const useHandedIn = <Value>(context: Context<Value | undefined>) => {
  const value = useContext(context);
  if (!value) {
    throw new Error('This component is not inside a registered screen');
  }
  return value;
};

export const useServices = () => useHandedIn(ServicesContext);
export const useNavigator = () => useHandedIn(NavigatorContext);
