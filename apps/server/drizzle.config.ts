/** Tells `npm run migration` where the table definitions and the migrations are. */
import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/models/*.ts',
  out: './migrations',
  casing: 'snake_case',
});
