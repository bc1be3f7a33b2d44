export * from './lettering';
export * from './measures';
export * from './palettes';
export * from './paint';
