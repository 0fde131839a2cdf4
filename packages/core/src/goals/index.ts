export * from './lifecycle';
export * from './ordering';
export * from './progress';
export * from './schema';
export * from './storage';
