// The kit that every screen is built from.
export * from './ActionButton';
export * from './Card';
export * from './Columns';
export * from './ConfirmHost';
export * from './FigureCard';
export * from './FilterChips';
export * from './ThemedIcon';
export * from './IconButton';
export * from './Layout';
export * from './ListRow';
export * from './MenuSheet';
export * from './MissingRecord';
export * from './EmptyList';
export * from './Notice';
export * from './AfterFirstFrame';
export * from './Pill';
export * from './ProgressBar';
export * from './RecordList';
export * from './ScreenFrame';
export * from './ScrollArea';
export * from './SearchBox';
export * from './Section';
export * from './Segments';
export * from './Sheet';
export * from './StepBar';
export * from './SwitchRow';
export * from './Tappable';
export * from './TickRow';
export * from './ToastHost';
export * from './TotalRows';
export * from './usePress';
export * from './ThemedText';
export * from './form/ChoiceField';
export * from './form/DayField';
export * from './form/Field';
export * from './form/FieldFrame';
export * from './form/LiveField';
export * from './form/PickerField';
export * from './form/TextField';
export * from './form/useFields';
export * from './form/useLeaveGuard';
export * from './useBottomInset';
export {useConfirm} from '~context/ConfirmContext';
export {usePalette} from '~context/PaletteContext';
export {
  PinnedText,
  useIsCramped,
  useIsLargeText,
  useTextScale,
} from '~context/TextScaleContext';
