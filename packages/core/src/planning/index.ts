export * from './local-prompt';
export * from './plan-request';
export * from './plan-response';
export * from './request-plan';
export type * from './schema';
