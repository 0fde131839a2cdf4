export * from './fitted-layout';
export * from './random';
export * from './spline';
