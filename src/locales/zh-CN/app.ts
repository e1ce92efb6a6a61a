export const app = {
  tabs: { Home: '首页', NewsFeed: '镇上事', FoodHome: '外卖', Me: '我的', post: '发布信息' },
  postOfflineHint: '联网后才能发布',
  sessionExpired: '登录已失效，请重新登录',
  discard: { title: '放弃修改？', keepEditing: '继续编辑' },
  forbidden: {
    title: '没有使用权限',
    message: '如需开通，请联系平台运营方。',
    action: '回到首页',
  },
  crash: {
    title: '出了点问题',
    message: '你的草稿和购物车都还在。',
    action: '重新打开镇好',
  },
  errors: {
    network: '连不上服务器，请检查网络后重试',
    timeout: '网络较慢，请求超时，请重试',
    server: '服务暂时不可用，请稍后再试',
    unknown: '出了点问题，请重试',
  },
};
