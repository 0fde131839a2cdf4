export * from './colors';
export * from './icons';
export * from './metrics';
export * from './typography';
