export * from './counts';
export * from './photo-cleanup';
export * from './schema';
