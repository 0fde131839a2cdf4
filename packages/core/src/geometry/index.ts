export * from './axis-layout';
export * from './diagonal-layout';
export * from './random';
export * from './spline';
export * from './spline-samples';
