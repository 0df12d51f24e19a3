import { readFileSync, readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { SCREENS } from './catalogue';

const ROUTE_PATTERN = /<\w+\.Screen\s[^>]*?name="(\w+)"/g;

const listRegisteredRoutes = () =>
  readdirSync('src', { recursive: true })
    .filter(path => path.endsWith('.js'))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .flatMap(source => Array.from(source.matchAll(ROUTE_PATTERN)))
    .map(([, route]) => route);

test('the catalogue has exactly the routes that the navigators register', () => {
  const cataloguedRoutes = SCREENS.flatMap(({ route }) => route.split('/'));

  expect(new Set(cataloguedRoutes)).toEqual(new Set(listRegisteredRoutes()));
});
