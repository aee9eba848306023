import type {PageSetup} from '../protocol';

const DEVICE_KEY = 'nitpick-dev:device';

export const setup: PageSetup = JSON.parse(
  document.getElementById('setup')!.textContent,
);

// Each browser profile is a device, with its own files as well as its own state.
const device = localStorage.getItem(DEVICE_KEY) ?? crypto.randomUUID();
localStorage.setItem(DEVICE_KEY, device);

export const serverUrl = (route: string, query: Record<string, string> = {}) =>
  `${location.origin}${route}?${new URLSearchParams({...query, device, token: setup.token})}`;

export const openSocket = (route: string, query = {}) =>
  new WebSocket(serverUrl(route, query).replace('http', 'ws'));
