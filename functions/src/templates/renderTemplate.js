import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Liquid } from 'liquidjs';

import { COURTS, DARK_PALETTE, LIGHT_PALETTE, SPORT_COLORS } from '../../domain/index.js';

const engine = new Liquid({
  root: dirname(fileURLToPath(import.meta.url)),
  extname: '.liquid',
  cache: true,
  jsTruthy: true,
  outputEscape: 'escape',
  strictFilters: true,
  globals: { light: LIGHT_PALETTE, dark: DARK_PALETTE, sportColors: SPORT_COLORS, courts: COURTS },
});

/** Returns the HTML of the template `name` in this directory. Every value of `model` is escaped. */
export function renderTemplate(name, model) {
  return engine.renderFileSync(name, model);
}
