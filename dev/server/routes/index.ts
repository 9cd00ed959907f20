export { clockRoutes } from './clock';
export { demoLoginRoutes } from './demoLogins';
export { pageRoutes } from './page';
export { pushRoutes } from './pushes';
export { storeRoutes } from './store';
