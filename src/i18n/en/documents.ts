export const documents = {
  itemCount_one: '{{count, number}} item',
  itemCount_other: '{{count, number}} items',
  row: {
    return: 'Return',
    due: '{{amount}} due',
    adjustedBy: 'Adjusted {{quantity}}',
    adjusted_one: '{{count, number}} adjusted',
    adjusted_other: '{{count, number}} adjusted',
  },
};
