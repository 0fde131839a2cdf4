export * from './axis-ticks';
export * from './band-layout';
export * from './goal-order';
export * from './goal-selection';
export * from './time-scale';
