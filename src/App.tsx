import { ServicesContext, type Services } from '@/platform/services';

export function App({ services }: { services: Services }) {
  return <ServicesContext.Provider value={services} />;
}
