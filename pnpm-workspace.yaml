packages:
  - apps/*
  - lib/*
  - e2e
  - bench

catalog:
  '@electric-sql/pglite': 0.6.4
  '@playwright/test': ^1.66.1
  '@types/express': ^5.0.6
  '@types/pg': ^8.23.1
  axios: ^1.23.0
  dayjs: ^1.11.23
  drizzle-orm: ^0.45.4
  express: ^5.3.0
  fast-check: ^4.11.1
  jose: ^6.3.3
  pg: ^8.23.1
  zod: ^4.7.3

onlyBuiltDependencies:
  - esbuild
