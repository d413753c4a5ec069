import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from 'app/App';
import { createNativeServices } from 'app/native/nativeServices';

// Created outside React, because Android can mount the root again while a night continues.
const services = createNativeServices();

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
