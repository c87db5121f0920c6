/** With E2E_DEV_SERVERS=1 the tests use a running `npm run dev` and start nothing. */
export const USES_DEVELOPMENT_SERVERS = Boolean(process.env.E2E_DEV_SERVERS);

// dev/environment.py and dev/serve_e2e.py have the same ports.
const PORTS = USES_DEVELOPMENT_SERVERS
  ? { api: 8000, standIns: 8900, app: 8081 }
  : { api: 18000, standIns: 18900, app: 18081 };

export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const STAND_INS_URL = `http://127.0.0.1:${PORTS.standIns}`;
export const APP_URL = `http://127.0.0.1:${PORTS.app}`;
