export { clockRoutes } from './clock';
export { storeRoutes } from './store';
export { demoLoginRoutes } from './demoLogins';
export { pageRoutes } from './page';
export { pushRoutes } from './pushes';
