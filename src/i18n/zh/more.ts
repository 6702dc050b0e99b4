export const more = {
  title: '更多',
  shopDetails: '店铺资料、税和包装',
  signOut: '退出登录',
  roles: {
    owner: '店主',
    staff: '员工',
  },
  sections: {
    selling: '销售',
    stock: '库存',
    account: '设置',
  },
  items: {
    priceLevels: {
      title: '价格等级',
      detail: '零售、批发和自定义',
    },
    writeOff: {
      title: '报损',
      detail: '损坏、过期或丢失的商品',
    },
    printSettings: {
      title: '打印设置',
      detail: '打印机、格式和内容',
    },
    preferences: {
      title: '偏好设置',
      detail: '主题和语言',
    },
  },
};
