export * from './textStyles';
export * from './measures';
export * from './palettes';
export * from './paint';
