package seed

// storeSample is a store with its menu. An empty picture leaves the store or dish without an image.
type storeSample struct {
	name string
	// ownerNickname is empty for the store of the merchant test login.
	ownerNickname                                      string
	picture, hours, address                            string
	deliveryFeeFen, packagingFeeFen, minOrderFen       int64
	isClosed, isPickupOnly, isDeliveryOnly, hasLicense bool
	dishes                                             []dishSample
}

type dishSample struct {
	name, picture, description string
	priceFen                   int64
	isSetMeal, isSoldOut       bool
}

var storeSamples = []storeSample{
	{
		name: "老街面馆", picture: "steaming-bowl", hours: "10:00–21:00", address: "利济中路 126 号",
		deliveryFeeFen: 300, packagingFeeFen: 100, minOrderFen: 2000, hasLicense: true,
		dishes: []dishSample{
			{name: "工作日套餐", priceFen: 2200, picture: "bento-box", description: "大排面 + 荷包蛋 + 时蔬", isSetMeal: true},
			{name: "双人餐", priceFen: 4200, picture: "pot-of-food", description: "任选两碗面，加一份鲜肉煎饺", isSetMeal: true},
			{name: "雪菜肉丝面", priceFen: 1500, picture: "steaming-bowl", description: "自家腌的雪菜，现炒浇头"},
			{name: "鲜肉煎饺", priceFen: 1000, picture: "dumpling", description: "一份 8 只"},
			{name: "咖喱鸡饭", priceFen: 1800, picture: "curry-rice"},
			{name: "爆鱼面", priceFen: 1800, picture: "fish", description: "湖州老味道"},
			{name: "虾仁干挑面", priceFen: 2400, picture: "shrimp", description: "河虾现剥，每天限量", isSoldOut: true},
			{name: "荷包蛋", priceFen: 250, picture: "cooking"},
			{name: "冰豆浆", priceFen: 400},
		},
	},
	{
		name: "王记快餐", ownerNickname: "王师傅", hours: "10:00–20:30", address: "富民路 58 号（菜场对面）",
		packagingFeeFen: 100, minOrderFen: 1500, isPickupOnly: true,
		dishes: []dishSample{
			{name: "两荤两素", priceFen: 1600, picture: "bento-box", description: "米饭管够", isSetMeal: true},
			{name: "一荤两素", priceFen: 1300, picture: "takeout-box", isSetMeal: true},
			{name: "红烧大排", priceFen: 800, picture: "cut-of-meat"},
			{name: "番茄炒蛋", priceFen: 600, picture: "tomato"},
			{name: "炒青菜", priceFen: 500, picture: "leafy-green"},
			{name: "米饭", priceFen: 150, picture: "cooked-rice"},
		},
	},
	{
		name: "巷口茶铺", ownerNickname: "茶铺小周", picture: "bubble-tea", hours: "09:30–22:00", address: "珍贝路 12 号",
		deliveryFeeFen: 200, minOrderFen: 1800, isDeliveryOnly: true, hasLicense: true,
		dishes: []dishSample{
			{name: "下午茶套餐", priceFen: 2200, picture: "shortcake", description: "珍珠奶茶 + 草莓蛋糕", isSetMeal: true},
			{name: "珍珠奶茶", priceFen: 1000, picture: "bubble-tea", description: "默认半糖，可在备注里调整"},
			{name: "手打柠檬茶", priceFen: 1200, picture: "lemon"},
			{name: "满杯水蜜桃", priceFen: 1400, picture: "peach"},
			{name: "安吉白茶", priceFen: 900, picture: "teacup-without-handle"},
		},
	},
	{
		name: "川妹子小炒", ownerNickname: "川妹子", picture: "hot-pepper", hours: "10:30–14:00，16:30–22:30", address: "阿祥路 301 号",
		packagingFeeFen: 200, minOrderFen: 3000, hasLicense: true,
		dishes: []dishSample{
			{name: "车间四人餐", priceFen: 9800, picture: "pot-of-food", description: "回锅肉、酸菜鱼、鱼香茄子、时蔬，送四份米饭", isSetMeal: true},
			{name: "回锅肉", priceFen: 2800, picture: "shallow-pan-of-food"},
			{name: "酸菜鱼", priceFen: 4800, picture: "fish", description: "两到三人份"},
			{name: "鱼香茄子", priceFen: 1800, picture: "eggplant"},
			{name: "米饭", priceFen: 200, picture: "cooked-rice"},
		},
	},
	{
		name: "麦香面包房", ownerNickname: "麦香小陈", picture: "croissant", hours: "07:00–20:00", address: "吴兴大道 880 号",
		deliveryFeeFen: 300, packagingFeeFen: 50, minOrderFen: 1500,
		dishes: []dishSample{
			{name: "早餐组合", priceFen: 1200, picture: "sandwich", description: "火腿三明治 + 鲜牛奶", isSetMeal: true},
			{name: "黄油可颂", priceFen: 700, picture: "croissant"},
			{name: "全麦吐司", priceFen: 1200, picture: "bread"},
			{name: "蛋挞", priceFen: 450, picture: "custard"},
			{name: "六寸生日蛋糕", priceFen: 12800, picture: "birthday-cake", description: "请提前三小时下单"},
		},
	},
	{
		name: "阿婆馄饨", ownerNickname: "沈阿婆", hours: "06:00–09:30", address: "晟舍老街 7 号",
		deliveryFeeFen: 200, packagingFeeFen: 100, minOrderFen: 1200, isClosed: true, isDeliveryOnly: true,
		dishes: []dishSample{
			{name: "鲜肉小馄饨", priceFen: 800, picture: "bowl-with-spoon"},
			{name: "荠菜大馄饨", priceFen: 1300, picture: "dumpling", description: "一份 12 只"},
			{name: "茶叶蛋", priceFen: 200, picture: "egg"},
		},
	},
	{
		name: "东北老铁烧烤", ownerNickname: "老铁", picture: "oden", hours: "17:30–次日 02:00", address: "棉布城东门",
		deliveryFeeFen: 400, packagingFeeFen: 200, minOrderFen: 3000, isClosed: true,
		dishes: []dishSample{
			{name: "夜班加餐", priceFen: 5800, picture: "meat-on-bone", description: "羊肉串 10 串、鸡翅 2 只、烤玉米 2 根", isSetMeal: true},
			{name: "羊肉串（5 串）", priceFen: 2000, picture: "oden"},
			{name: "烤鸡翅", priceFen: 800, picture: "poultry-leg"},
			{name: "烤玉米", priceFen: 600, picture: "ear-of-corn"},
		},
	},
}
