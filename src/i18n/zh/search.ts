export const search = {
  title: '搜索',
  placeholder: '商品、往来单位或单据',
  promptTitle: '查找任何内容',
  promptMessage: '输入名称、电话或单号，或扫码查看价格和库存。',
  scanForPrice: '扫码查价',
  noResults: '没有与“{{text}}”匹配的内容。',
  goods: '商品',
  contacts: '往来单位',
  documents: '单据',
  inStock: '库存 {{quantity}}',
  noPrice: '未定价',
  wholesalePrice: '批发价 {{amount}}',
};
