import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDevicePush } from '@/services/devicePush';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set: build with the server address.');

const services = { billing: null, push: createDevicePush() };

registerRootComponent(() => createElement(App, { apiUrl, services }));
