export const more = {
  title: '更多',
  shopDetails: '店铺信息',
  signOut: '退出登录',
  roles: {
    owner: '店主',
    staff: '员工',
  },
  sections: {
    books: '账务',
    selling: '销售',
    stock: '库存',
    data: '数据',
    account: '设置',
  },
  items: {
    reports: {
      title: '报表',
      detail: '销售、利润、库存和账龄',
    },
    funds: {
      title: '资金',
      detail: '账户、支出和转账',
    },
    cashCount: {
      title: '现金盘点',
      detail: '日终核对钱箱',
    },
    debtReminders: {
      title: '催款提醒',
      detail: '谁逾期，欠多少',
    },
    orders: {
      title: '订单',
      detail: '接单、发货或取消',
    },
    members: {
      title: '会员',
      detail: '会员卡、积分和储值',
    },
    priceLevels: {
      title: '价格等级',
      detail: '零售、批发和自定义',
    },
    storefront: {
      title: '微店',
      detail: '通过链接接收订单',
    },
    reorder: {
      title: '补货清单',
      detail: '哪些商品即将售完',
    },
    writeOff: {
      title: '报损',
      detail: '损坏、过期或丢失的商品',
    },
    stockTransfer: {
      title: '调拨',
      detail: '在门店之间调货',
    },
    import: {
      title: '导入',
      detail: '从表格导入商品和往来单位',
    },
    export: {
      title: '导出',
      detail: '将商品、往来单位和单据导出为 CSV',
    },
    backup: {
      title: '备份与恢复',
      detail: '保存一份账本副本',
    },
    sync: {
      title: '同步',
      detail: '让每台设备保持一致',
    },
    printSettings: {
      title: '打印设置',
      detail: '打印机、格式和内容',
    },
    scaleLabels: {
      title: '条码秤标签',
      detail: '从条码读取重量',
    },
    staff: {
      title: '员工与门店',
      detail: '邀请员工、添加门店',
    },
    subscription: {
      title: '订阅',
      detail: '当前套餐和额度',
    },
    preferences: {
      title: '偏好设置',
      detail: '主题和语言',
    },
    deleteAccount: {
      title: '删除账号',
      detail: '永久删除你的账号',
    },
  },
};
