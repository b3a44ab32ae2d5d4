const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { readMigrationFiles } = require('drizzle-orm/migrator');
const path = require('node:path');

const migrations = readMigrationFiles({ migrationsFolder: path.join(__dirname, 'drizzle') });

const config = getSentryExpoConfig(__dirname);
// Babel inlines the SQL into drizzle/migrations.js, so Metro does not see it as a dependency.
config.cacheVersion = migrations.map((migration) => migration.hash).join();
config.resolver.sourceExts.push('sql');
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();

module.exports = config;
