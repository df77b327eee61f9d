import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.join(__dirname, '../../app');

const routeKeys = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file.replaceAll(path.sep, '/')}`);

/** The real route files, in the shape that Metro's `require.context` gives them. */
export const routeContext = Object.assign(
  (key: string) => jest.requireActual(path.join(ROUTE_DIRECTORY, key)),
  { keys: () => routeKeys, resolve: (key: string) => key, id: ROUTE_DIRECTORY },
);
