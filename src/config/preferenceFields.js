export const preferenceFields = {
  lengthUnit: {
    label: 'Lengths in',
    kind: 'segments',
    options: [
      {value: 'm', label: 'Metres'},
      {value: 'mm', label: 'Millimetres'},
    ],
  },
  theme: {
    label: 'Theme',
    kind: 'segments',
    options: [
      {value: 'system', label: 'Automatic'},
      {value: 'light', label: 'Light'},
      {value: 'dark', label: 'Dark'},
    ],
  },
};
