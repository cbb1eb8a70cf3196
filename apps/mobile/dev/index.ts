import { registerRootComponent } from 'expo';
import { createElement, Suspense } from 'react';

import { createDevServices } from './createDevServices';
import { DevApp } from './DevApp';

const servicesPromise = createDevServices();

registerRootComponent(() =>
  createElement(Suspense, null, createElement(DevApp, { servicesPromise })),
);
