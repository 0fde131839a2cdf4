export * from './cloud-consent';
export * from './delete-all-data';
export * from './schema';
export * from './storage';
