export * from './catalog';
export * from './template';
