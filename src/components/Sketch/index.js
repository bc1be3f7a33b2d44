export * from './canvas/SketchCanvas';
export * from './FaceTabs';
export * from './list/MeasureList';
export * from './LiveFigures';
export * from './panel/SketchPanel';
export * from './PlanThumbnail';
export * from './sheets/SketchSheet';
export {lengthsText, netAreaText} from './wording';
