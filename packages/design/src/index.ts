export * from './colors';
export * from './menu';
export * from './metrics';
export * from './type';
