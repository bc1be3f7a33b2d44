// A list that draws only the rows in view.
export {FlashList as LongList} from '@shopify/flash-list';
