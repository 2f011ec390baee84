import { defineConfig } from 'drizzle-kit';

// Usage: DATABASE=catalog npm run db:generate
const databaseName = process.env.DATABASE ?? 'user';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  casing: 'snake_case',
  schema: `./src/db/${databaseName}/schema*.ts`,
  out: `./drizzle/${databaseName}`,
});
