package seed

import "zhenhao/server/internal/model"

// sampleProduct describes one seeded product. Prices are in yuan; zero means none.
type sampleProduct struct {
	name        string
	description string
	minPrice    float64
	maxPrice    float64
	pictures    string
	// status defaults to approved.
	status       model.Status
	rejectReason string
}

var girlsWearProducts = []sampleProduct{
	{
		name: "碎花吊带连衣裙", minPrice: 26, maxPrice: 32, pictures: "dress womans-clothes ribbon",
		description: "100% 纯棉，90–140 码，四个花色。一手五件起批，现货当天发。",
	},
	{
		name: "儿童纱布浴袍", minPrice: 48, maxPrice: 68, pictures: "kimono shower",
		description: "六层纯棉纱布，吸水透气，100–150 码。系带款，可配干发帽。",
	},
	{
		name: "泡泡袖短袖 T 恤", minPrice: 18, pictures: "womans-clothes t-shirt",
		description: "精梳棉，不起球不掉色，90–150 码，六色可选。",
	},
	{
		name: "女童毛呢外套", minPrice: 58, maxPrice: 66, pictures: "coat scarf",
		description: "双面呢，牛角扣，110–150 码。秋冬主推款，支持贴牌。",
	},
	{
		name: "连体泳衣 防晒速干", minPrice: 21, maxPrice: 25, pictures: "one-piece-swimsuit",
		description: "高弹锦纶，100–140 码，独立包装，配同色泳帽。",
	},
	{
		name: "软底舞蹈鞋", pictures: "ballet-shoes",
		description: "真皮软底，24–36 码，舞蹈班团购价格另议。",
	},
	{
		name: "高腰弹力牛仔裤", minPrice: 29, maxPrice: 35, pictures: "jeans",
		description: "水洗棉弹面料，松紧腰，100–150 码。",
		status:      model.StatusPending,
	},
	{
		name: "针织围巾手套套装", minPrice: 15, pictures: "scarf gloves",
		description: "仿羊绒，均码，礼盒装。",
		status:      model.StatusRejected, rejectReason: "请补充面料成分和起批数量。",
	},
	{
		name: "夏季纯棉短裤", minPrice: 9.9, pictures: "shorts",
		description: "薄款透气，90–130 码，五色混批。",
		status:      model.StatusClosed,
	},
}

var boysWearProducts = []sampleProduct{
	{
		name: "速干篮球背心套装", minPrice: 22, maxPrice: 28, pictures: "running-shirt shorts",
		description: "网眼速干面料，120–170 码，可以印号码。",
	},
	{
		name: "纯棉圆领 T 恤", minPrice: 16, maxPrice: 19, pictures: "t-shirt",
		description: "210 克重磅纯棉，110–160 码，八个颜色。",
	},
	{
		name: "轻便网面跑鞋", minPrice: 42, maxPrice: 55, pictures: "running-shoe",
		description: "魔术贴，28–38 码，一箱二十双。",
	},
}

var uniformsProducts = []sampleProduct{
	{
		name: "幼儿园夏季园服", minPrice: 35, maxPrice: 45, pictures: "t-shirt shorts",
		description: "珠地棉翻领上衣配短裤，可绣园徽，一百套起订。",
	},
	{
		name: "小小科学家演出服", minPrice: 28, pictures: "lab-coat",
		description: "涤棉白大褂，100–150 码，五十件起订。",
	},
}
