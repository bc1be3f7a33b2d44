import {QuoteEditor} from '~screens/quotes/QuoteEditor';
import {SignQuote} from '~screens/quotes/SignQuote';

export const quoteScreens = {QuoteEditor, SignQuote};
