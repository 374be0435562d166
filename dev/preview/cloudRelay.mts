import { memoize } from 'es-toolkit';
import { json as readJson } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { createMemoryCloud } from '../standIns/cloud';
import { CLOUD_RELAY_PATH, type CloudCall } from './remoteCloud';

/** Hosts the in-memory cloud in the development process, where all simulated devices reach it. */
export const createCloudRelayPlugin = (): Plugin => {
  const getCloud = memoize((_cloudId: string) => createMemoryCloud());

  const handleCall: Connect.NextHandleFunction = async (request, response, next) => {
    try {
      const { cloudId, deviceId, method, args } = (await readJson(request)) as CloudCall;
      const device = getCloud(cloudId).connectDevice(deviceId);
      const methods = { ...device, ...device.nativeModule };
      response.end(await Reflect.apply(methods[method], undefined, args));
    } catch (error) {
      next(error);
    }
  };

  const addMiddleware = ({ middlewares }: { middlewares: Connect.Server }) => {
    middlewares.use(CLOUD_RELAY_PATH, handleCall);
  };
  return {
    name: 'cloud-relay',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
};
