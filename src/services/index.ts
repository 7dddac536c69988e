import type {Backend} from './api/backend';
import type {DeviceServices} from './device/types';

/** All that the app needs from outside. Each entry point builds its own. */
export type Services = {backend: Backend; device: DeviceServices};

let provided: Services | undefined;

export function provideServices(services: Services) {
  provided = services;
}

function services() {
  if (!provided) throw new Error('<App> has not been given its services.');
  return provided;
}

export const backend = () => services().backend;
export const device = () => services().device;
