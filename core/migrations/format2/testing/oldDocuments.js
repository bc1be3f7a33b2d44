const SINCE_FORMAT_2 = [
  'addsTo',
  'statedDeposits',
  'changeId',
  'retentionPercent',
  'releaseDays',
  'exchangeRate',
  'share',
  'credited',
  'quoteIds',
  'agreedNet',
  'difference',
  'differenceInMaterials',
  'materialsTypedOver',
  'settles',
];

/** A quote or an invoice as 0.1.0 would have frozen it. */
export const asOld = document =>
  Object.fromEntries(
    Object.entries(document).filter(([name]) => !SINCE_FORMAT_2.includes(name)),
  );
