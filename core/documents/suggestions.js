// Starting points that Branding offers. None is used until the owner takes it.
import {DEFAULT_BRAND_COLOUR} from '../records/types/business.js';

export const BRAND_COLOURS = [
  {value: DEFAULT_BRAND_COLOUR, label: 'Bottle green'},
  {value: '#5F7355', label: 'Sage'},
  {value: '#0E7490', label: 'Teal'},
  {value: '#1D4ED8', label: 'Cobalt'},
  {value: '#1E2A4A', label: 'Midnight'},
  {value: '#5B3374', label: 'Plum'},
  {value: '#7A2E2E', label: 'Oxblood'},
  {value: '#B5532A', label: 'Terracotta'},
  {value: '#F2B705', label: 'Ochre'},
  {value: '#2B2F33', label: 'Charcoal'},
];

export const SUGGESTED_WORDING = {
  intro:
    'Thank you for asking us to quote. Here is our price for the work that we talked about.',
  terms: [
    'The price is for the work and the areas shown. Anything more, or anything hidden that we find, is priced and agreed with you before we carry on.',
    'Please clear the rooms before we start, and let us use water and power.',
    'Tiles can vary in shade from batch to batch, so please check them before they are laid.',
    'New floors must not be walked on until we say that they have set.',
    'Nothing here affects your legal rights.',
  ].join('\n'),
  signOff: 'With thanks.',
};
