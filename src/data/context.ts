import { createContext, use } from 'react';
import type { ServiceContext } from '@src/services/context';

export const Services = createContext<ServiceContext | null>(null);

export const useServiceContext = (): ServiceContext => {
    const context = use(Services);
    if (!context) throw new Error('Data hooks work only inside the app root.');
    return context;
};

export const useService = <T>(create: (context: ServiceContext) => T): T =>
    useServiceContext().resolve(create);
