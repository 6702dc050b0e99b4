export const more = {
  title: '更多',
  shopDetails: '店铺资料、税和包装',
  signOut: '退出登录',
  roles: {
    owner: '店主',
    staff: '员工',
  },
  sections: {
    account: '设置',
  },
  items: {
    preferences: {
      title: '偏好设置',
      detail: '主题和语言',
    },
  },
};
