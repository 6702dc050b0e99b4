export const editor = {
  line: {
    priceEach: '{{price}} each',
    pricePerUnit: '{{price}} / {{unit}}',
    new: 'New',
    noPrice: 'No price',
  },
};
