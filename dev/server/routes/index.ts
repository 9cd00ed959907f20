export { clockRoutes } from './clock';
export { storeRoutes } from './store';
export { demoLoginRoutes } from './demoLogins';
