import { type ReactElement, use } from 'react';

import { App } from '../App';
import { DevMenu } from './menu/DevMenu';
import { PreviewLocale } from './preview/PreviewLocale';
import type { Services } from '../src/services/services';

export function DevApp({ servicesPromise }: { servicesPromise: Promise<Services> }): ReactElement {
  const services = use(servicesPromise);
  return (
    <>
      <PreviewLocale>
        <App services={services} />
      </PreviewLocale>
      <DevMenu services={services} />
    </>
  );
}
