import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';

import { App } from '@/App';

import { apiUrl, standInsUrl } from './addresses';
import { createFakeBilling } from './fakeBilling';
import { FakeNotificationBanner } from './FakeNotificationBanner';
import { createFakePush } from './fakePush';

const services = { billing: createFakeBilling(standInsUrl), push: createFakePush(standInsUrl) };

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(App, { apiUrl, services }),
    createElement(FakeNotificationBanner),
  ),
);
