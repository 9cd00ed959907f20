export { clockRoutes } from './clock';
