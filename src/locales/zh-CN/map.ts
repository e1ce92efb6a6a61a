export const map = {
  field: {
    chooseOnMap: '在地图上选',
    locate: '去定位',
    chosen: '已选好',
    change: '更改位置',
    clear: '清除位置',
  },
  picker: {
    title: '选择位置',
    hint: '点一下地图，或按住图钉拖动',
    confirm: '确认位置',
    useMyLocation: '使用我的位置',
    permissionReason: '定位用来把图钉放到你所在的地方，不会在后台使用',
    denied: '定位权限未开启，读取不到你的位置',
    unavailable: '暂时定不到位，请打开手机定位，到空旷处再试',
    offline: '当前没有网络，地图可能显示不全',
    noMap: '这台手机显示不了地图',
    noMapMessage: '人在现场可以直接使用当前位置，也可以返回用文字写清地点。',
    located: '已获取位置',
  },
  preview: { mapOf: '{{title}}的地图', distance: '距你 {{distance}}' },
  navigation: {
    action: '导航',
    title: '选择导航地图',
    apps: { apple: '苹果地图', amap: '高德地图', baidu: '百度地图' },
    appMissing: '没有安装{{app}}，换一个地图试试',
  },
};
