export { groupRoutes } from './groups';
export { healthRoutes } from './health';
export { meRoutes } from './me';
export { memberRoutes } from './members';
export { themeRoutes } from './themes';
export { notificationRoutes } from './notifications';
export { searchRoutes } from './search';
export { appLinkRoutes } from './appLinks';
