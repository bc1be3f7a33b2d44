export * from './AreasSection';
