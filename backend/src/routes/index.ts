export { groupRoutes } from './groups';
export { healthRoutes } from './health';
export { meRoutes } from './me';
