import { fileURLToPath } from 'node:url';

// This file and the bundle that holds it both sit one folder below backend/.
export const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));
export const browserAppFolder = fileURLToPath(new URL('../../frontend/dist', import.meta.url));
export const lanternFile = fileURLToPath(new URL('../assets/lantern.png', import.meta.url));
