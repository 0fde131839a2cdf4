export * from './calendar-date';
export * from './local-time';
export * from './month-grid';
