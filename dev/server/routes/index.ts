export { clockRoutes } from './clock';
export { storeRoutes } from './store';
