import './global.css';
import './i18n/i18n';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from './hooks/use-services';
import type { Services } from './services/services';
import { registerAlertHandlers } from './store/alerts/register-alert-handlers';

const routeContext = require.context('./app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  }

  registerAlertHandlers(services);
  registerRootComponent(App);
}
