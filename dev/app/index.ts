import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { apiUrl, standInsUrl } from './addresses';
import { createFakeBilling } from './fakeBilling';
import { createFakePush } from './fakePush';

const services = { billing: createFakeBilling(standInsUrl), push: createFakePush(standInsUrl) };

registerRootComponent(() => createElement(App, { apiUrl, services }));
