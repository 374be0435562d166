import { Suspense, use } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createSimulatorServices } from './createSimulatorServices';

const servicesPromise = createSimulatorServices();

const SimulatorApp = () => <App services={use(servicesPromise)} />;

const Root = () => (
  <Suspense>
    <SimulatorApp />
  </Suspense>
);

AppRegistry.registerComponent(appName, () => Root);
