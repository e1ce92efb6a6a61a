package seed

import (
	"time"

	"zhenhao/server/internal/model"
)

const day = 24 * time.Hour

// sampleListing describes one seeded listing. Prices are in yuan; zero means none.
type sampleListing struct {
	// owner is a nickname.
	owner       string
	category    model.Category
	title       string
	description string
	price       float64
	maxPrice    float64
	unit        model.PriceUnit
	deal        model.PropertyDeal
	area        string
	pictures    string
	age         time.Duration
	// status defaults to approved.
	status       model.Status
	rejectReason string
	products     []sampleProduct
}

var residentListings = []sampleListing{
	{
		owner: residentOwner, category: model.CategorySell, title: "九成新电动车 续航60公里", age: 8 * time.Minute,
		description: "去年三月买的，电池刚换，有发票和牌照。回老家所以转让，可以随时来试骑。",
		price:       1280, unit: model.PriceUnitTotal, area: "利济路", pictures: "motor-scooter key high-voltage",
	},
	{
		owner: productManagerOwner, category: model.CategorySurplus, title: "女童连衣裙 3000件", age: time.Hour,
		description: "夏款纯棉连衣裙，100–140 码齐码，四个花色。独立包装，整单走优先，可来仓库看货。",
		price:       12.5, unit: model.PriceUnitPiece, area: "童装城", pictures: "dress womans-clothes package",
	},
	{
		owner: factoryOwner, category: model.CategoryHire, title: "招熟练平车工 5 名，包吃住", age: 2 * time.Hour,
		description: "做童装卫衣，货源稳定，工资月结。两人间宿舍带空调，夫妻工优先，每月休两天。",
		price:       9000, maxPrice: 12000, unit: model.PriceUnitMonth, area: "珍贝路",
	},
	{
		owner: landlordOwner, category: model.CategoryPropertyOffer, title: "两室一厅精装修 拎包入住", age: 3 * time.Hour,
		description: "三楼朝南，78 平方，家电齐全，楼下就是菜场和小学。押一付三，房东直租无中介费。",
		price:       1800, unit: model.PriceUnitMonth, deal: model.PropertyDealRent, area: "富民路", pictures: "couch-and-lamp bed shower",
	},
	{
		owner: workshopOwner, category: model.CategorySell, title: "杰克A4电脑平车 6 台", age: 4 * time.Hour,
		description: "用了一年半，自动剪线，保养到位。厂里换新机所以处理，单台也卖，可帮忙叫车。",
		price:       1350, unit: model.PriceUnitPiece, area: "阿祥路", pictures: "thread gear",
	},
	{
		owner: repairmanOwner, category: model.CategoryService, title: "空调加氟清洗 半小时上门", age: 5 * time.Hour,
		description: "十五年老师傅，修空调、冰箱、洗衣机。先报价后维修，修不好不收费，保修三个月。",
		price:       80, unit: model.PriceUnitTotal, area: "利济路", pictures: "snowflake toolbox",
	},
	{
		owner: stallOwner, category: model.CategoryHire, title: "童装档口招导购", age: 6 * time.Hour,
		description: "有批发经验优先，每月休四天。早八点到晚六点，底薪加提成，会拍短视频的另有奖金。",
		price:       5500, unit: model.PriceUnitMonth, area: "童装城",
	},
	{
		owner: stallOwner, category: model.CategorySurplus, title: "男童加绒牛仔裤 1800条", age: 7 * time.Hour,
		description: "110–160 码，弹力面料，吊牌齐全。外贸尾单，五百条起批，全清价格再谈。",
		price:       15, unit: model.PriceUnitPiece, area: "珍贝路", pictures: "jeans label package",
	},
	{
		owner: residentOwner, category: model.CategorySell, title: "iPhone 15 128G 国行", age: 9 * time.Hour,
		description: "自用一年，电池健康 91%，一直戴壳贴膜，无拆无修。盒子和充电线都在，当面验机。",
		price:       3200, unit: model.PriceUnitTotal, area: "富民路", pictures: "mobile-phone",
	},
	{
		owner: landlordOwner, category: model.CategoryPropertyOffer, title: "标准厂房 1200平方 带货梯", age: 11 * time.Hour,
		description: "二楼整层，三相电 200 千瓦，消防已验收。大车可进院，另有宿舍十间可一起租。",
		price:       260000, unit: model.PriceUnitYear, deal: model.PropertyDealRent, area: "晟舍", pictures: "factory building-construction",
	},
	{
		owner: workerOwner, category: model.CategorySeekJob, title: "八年平车工 找长期活", age: 13 * time.Hour,
		description: "做过羽绒服、棉衣和卫衣，手快返工少。想找包吃住的厂，随时可以上岗。",
		price:       9000, unit: model.PriceUnitMonth, area: "珍贝路",
	},
	{
		owner: repairmanOwner, category: model.CategoryService, title: "厢式货车搬家拉货", age: 16 * time.Hour,
		description: "四米二厢货，镇内搬家、送货到物流园都可以。带两名搬运工，明码标价不加价。",
		price:       150, maxPrice: 400, unit: model.PriceUnitTotal, area: "阿祥路", pictures: "delivery-truck package",
	},
	{
		owner: workshopOwner, category: model.CategoryWantBuy, title: "高价回收布头 库存面料", age: 20 * time.Hour,
		description: "常年上门收棉布、卫衣布、牛仔布头，拉链纽扣等辅料也要。当场过磅，现金结清。",
		area:        "棉布城", pictures: "yarn",
	},
	{
		owner: factoryOwner, category: model.CategoryHire, title: "裁剪师傅，会用电脑排版", age: 26 * time.Hour,
		description: "自有厂房，常年有活，提供夫妻房。要求三年以上童装裁剪经验，会算用料。",
		price:       12000, unit: model.PriceUnitMonth, area: "阿祥路",
	},
	{
		owner: workshopOwner, category: model.CategoryHire, title: "大烫、包装工各两名", age: 30 * time.Hour,
		description: "计件，多劳多得。生手可以教，车间有空调，中午管一顿饭，十五号准时发工资。",
		price:       7000, unit: model.PriceUnitMonth, area: "富民路",
	},
	{
		owner: stallOwner, category: model.CategoryCooperation, title: "找直播团队合作 一件代发", age: 34 * time.Hour,
		description: "自有童装工厂，每周上新二十款，提供样衣和直播间。佣金月结，售后由我们负责。",
		area:        "童装城",
	},
	{
		owner: workerOwner, category: model.CategoryPropertyWant, title: "求租单间 带独立卫生间", age: 40 * time.Hour,
		description: "一个人住，作息规律。想在珍贝路附近找个单间，有空调和热水器，能长租。",
		price:       600, maxPrice: 900, unit: model.PriceUnitMonth, deal: model.PropertyDealRent, area: "珍贝路",
	},
	{
		owner: landlordOwner, category: model.CategoryPropertyOffer, title: "学区房三室两厅 满五唯一", age: 2 * day,
		description: "118 平方，电梯房中间楼层，带一个车位。步行到实验小学五分钟，看房提前联系。",
		price:       1380000, unit: model.PriceUnitTotal, deal: model.PropertyDealSale, area: "吴兴大道", pictures: "houses door couch-and-lamp",
	},
	{
		owner: workerOwner, category: model.CategorySell, title: "儿童滑板车 几乎全新", age: 2 * day,
		description: "三轮闪光款，高度三档可调，适合三到八岁。孩子不爱玩，只骑过几次，自提。",
		price:       45, unit: model.PriceUnitTotal, area: "晟舍", pictures: "kick-scooter",
	},
	{
		owner: factoryOwner, category: model.CategorySurplus, title: "儿童棉袜 两万双清仓", age: 2 * day,
		description: "春秋款中筒袜，三个尺码，五双一包。仓库搬迁低价处理，两千双起拿。",
		price:       0.8, unit: model.PriceUnitPiece, area: "棉布城", pictures: "socks package",
	},
	{
		owner: neighborOwner, category: model.CategorySeekJob, title: "会计找兼职 可代账", age: 3 * day,
		description: "有中级职称，做过六年服装厂全盘账。可以晚上和周末上门，熟悉开票报税。",
		price:       500, maxPrice: 1500, unit: model.PriceUnitMonth, area: "利济路",
	},
	{
		owner: repairmanOwner, category: model.CategoryService, title: "缝纫机上门维修", age: 3 * day,
		description: "平车、拷边机、双针车、锁眼机都能修，常用配件随车带。厂里可以包年保养。",
		price:       50, unit: model.PriceUnitTotal, area: "珍贝路", pictures: "hammer-and-wrench gear",
	},
	{
		owner: stallOwner, category: model.CategoryHire, title: "急招临时打包工 日结", age: 3 * day,
		description: "电商仓库打包贴单，下午一点到晚上九点，当天结账。手脚麻利就行，不限经验。",
		price:       22, unit: model.PriceUnitHour, area: "吴兴大道",
	},
	{
		owner: neighborOwner, category: model.CategorySell, title: "三人布艺沙发 带落地灯", age: 4 * day,
		description: "搬家带不走，用了两年，布套可拆洗，没有破损。在二楼，需要自己找车来拉。",
		price:       380, unit: model.PriceUnitTotal, area: "富民路", pictures: "couch-and-lamp",
	},
	{
		owner: landlordOwner, category: model.CategoryPropertyOffer, title: "临街门面 60平方 可做餐饮", age: 4 * day,
		description: "路口位置，上下水和排烟都通，周边全是工厂。无转让费，可免一个月装修期。",
		price:       68000, unit: model.PriceUnitYear, deal: model.PropertyDealRent, area: "利济路", pictures: "convenience-store",
	},
	{
		owner: neighborOwner, category: model.CategoryWantBuy, title: "求购二手电动三轮车", age: 5 * day,
		description: "拉货用，车斗一米五以上，电池要能跑三十公里。有牌照的优先，镇上可以看车。",
		price:       1500, maxPrice: 2500, unit: model.PriceUnitTotal, area: "轧村", pictures: "auto-rickshaw",
	},
	{
		owner: workshopOwner, category: model.CategoryCooperation, title: "绣花厂找合伙人", age: 5 * day,
		description: "现有电脑绣花机八台，客户稳定，想再添四台。希望对方懂业务，账目公开，按股分红。",
		area:        "晟舍",
	},
	{
		owner: factoryOwner, category: model.CategoryPropertyWant, title: "求租一楼仓库 300平方", age: 6 * day,
		description: "放成衣用，要干燥不漏水，货车能到门口。童装城三公里以内，年付。",
		price:       60000, unit: model.PriceUnitYear, deal: model.PropertyDealRent, area: "童装城",
	},
	{
		owner: neighborOwner, category: model.CategoryService, title: "童装平铺拍摄 当天出图", age: 6 * day,
		description: "平铺、挂拍、小模特都能拍，含精修和详情页排版。十款以上可以上门取样衣。",
		price:       15, maxPrice: 60, unit: model.PriceUnitPiece, area: "童装城", pictures: "camera t-shirt",
	},
	{
		owner: repairmanOwner, category: model.CategorySeekJob, title: "C1 司机 熟悉各物流园", age: 7 * day,
		description: "十年驾龄无事故，能送货也能帮忙装卸。本地人，不用安排住宿，长白班优先。",
		price:       6500, unit: model.PriceUnitMonth, area: "漾西",
	},
	{
		owner: workshopOwner, category: model.CategorySurplus, title: "儿童棒球帽 杂款 5000顶", age: 8 * day,
		description: "二十多个款混装，头围可调，适合摆摊和直播福利。按箱走，一箱两百顶。",
		price:       2.5, unit: model.PriceUnitPiece, area: "阿祥路", pictures: "billed-cap",
	},
	{
		owner: stallOwner, category: model.CategorySell, title: "办公电脑和打印机 一起转", age: 9 * day,
		description: "台式机两套加一台激光打印机，开单做账都流畅。档口升级换下来的，可以试机。",
		price:       1600, unit: model.PriceUnitTotal, area: "童装城", pictures: "desktop-computer printer",
	},
	{
		owner: landlordOwner, category: model.CategoryPropertyOffer, title: "村里独栋小院 整租", age: 10 * day,
		description: "两层五个房间，带院子能停两辆车，适合一家人或做员工宿舍。水电按民用算。",
		price:       2600, unit: model.PriceUnitMonth, deal: model.PropertyDealRent, area: "轧村", pictures: "house-with-garden",
	},
	{
		owner: factoryOwner, category: model.CategoryHire, title: "招样衣工 独立完成整件", age: 12 * day,
		description: "看版做样，主要做女童裙装和外套。长白班，周日休息，做满一年有年终奖。",
		price:       380, unit: model.PriceUnitDay, area: "珍贝路",
	},
	{
		owner: neighborOwner, category: model.CategoryService, title: "家庭保洁 开荒擦玻璃", age: 14 * day,
		description: "自带工具和清洁剂，日常保洁三小时起。厂房宿舍退租清理也做，提前一天预约。",
		price:       40, unit: model.PriceUnitHour, area: "富民路", pictures: "broom",
	},
}

var industryListings = []sampleListing{
	{
		owner: productManagerOwner, category: model.CategoryKidswear, title: "林姐童装 女童裙装源头工厂", age: 5*time.Hour + 30*time.Minute,
		description: "做女童装十二年，自有版房和两条生产线。主营 90–150 码连衣裙、汉服和套装，每周上新。一手起批，支持贴牌和一件代发，欢迎来档口看样。",
		price:       18, maxPrice: 68, unit: model.PriceUnitPiece, area: "童装城", pictures: "department-store dress womans-clothes",
		products: girlsWearProducts,
	},
	{
		owner: stallOwner, category: model.CategoryKidswear, title: "小虎队童装 男童运动系列", age: day,
		description: "专做中大童运动套装和卫衣，现货常备五万件。下午四点前下单当天发货，滞销款一个月内可换。",
		price:       22, maxPrice: 55, unit: model.PriceUnitPiece, area: "珍贝路", pictures: "running-shirt running-shoe",
		products: boysWearProducts,
	},
	{
		owner: workerOwner, category: model.CategoryKidswear, title: "棉朵朵婴童 A类纯棉内衣", age: 45 * day,
		description: "新生儿连体衣、包被、口水巾，全部 A 类面料，每批都有检测报告。母婴店可以混批。",
		area:        "棉布城",
	},
	{
		owner: factoryOwner, category: model.CategoryProcessing, title: "建国制衣 承接童装加工", age: 2 * day,
		description: "平车四十台，日产两千件，包工包料或清加工都可以。三百件起接，小单七天交货，出货前全检。",
		price:       3, maxPrice: 15, unit: model.PriceUnitPiece, area: "阿祥路", pictures: "factory scissors thread",
	},
	{
		owner: workshopOwner, category: model.CategoryProcessing, title: "电脑绣花 数码印花加工", age: 90 * day,
		description: "贴布绣、毛巾绣、烫画和数码直喷，免费打样。镇内上门取送裁片，急单可以通宵赶。",
		price:       0.3, maxPrice: 2, unit: model.PriceUnitPiece, area: "晟舍", pictures: "sewing-needle ribbon",
	},
	{
		owner: productManagerOwner, category: model.CategoryProcessing, title: "林姐童装 来样定做园服", age: 20 * day,
		description: "来图来样都可以，三天出样衣。园服、演出服一百套起订，可绣校徽，分班打包。",
		price:       35, maxPrice: 90, unit: model.PriceUnitPiece, area: "童装城", pictures: "scissors lab-coat",
		products: uniformsProducts,
	},
}

var unpublishedListings = []sampleListing{
	{
		owner: residentOwner, category: model.CategorySell, title: "儿童自行车 16 寸", age: 2 * time.Minute,
		description: "儿童自行车 16 寸，带辅助轮，骑了半年。刹车灵，送头盔和打气筒。",
		price:       120, unit: model.PriceUnitTotal, area: "利济路", pictures: "bicycle",
		status: model.StatusPending,
	},
	{
		owner: neighborOwner, category: model.CategorySurplus, title: "男童卫衣 2000件 低价清仓", age: 14 * time.Minute,
		description: "90–130 码，纯棉加绒，整单优先。先付定金再发货。",
		price:       9.8, unit: model.PriceUnitPiece, area: "珍贝路", pictures: "t-shirt coat package",
		status: model.StatusPending,
	},
	{
		owner: repairmanOwner, category: model.CategoryHire, title: "招送货司机一名", age: 35 * time.Minute,
		description: "开四米二厢货，镇内各物流园送货，要求会装卸。管午饭，月休三天。",
		price:       7000, unit: model.PriceUnitMonth, area: "漾西",
		status: model.StatusPending,
	},
	{
		owner: landlordOwner, category: model.CategoryPropertyOffer, title: "单间出租 有空调热水器", age: 50 * time.Minute,
		description: "四楼朝南，独立卫生间，可以做饭。楼下能给电动车充电，月付也行。",
		price:       750, unit: model.PriceUnitMonth, deal: model.PropertyDealRent, area: "珍贝路", pictures: "bed shower",
		status: model.StatusPending,
	},
	{
		owner: workerOwner, category: model.CategoryKidswear, title: "暖暖羽绒 儿童羽绒服批发", age: 70 * time.Minute,
		description: "90 白鸭绒，充绒量足，100–160 码。工厂现货，十件起批，可以寄样。",
		price:       85, maxPrice: 160, unit: model.PriceUnitPiece, area: "吴兴大道", pictures: "coat scarf",
		status: model.StatusPending,
	},
	{
		owner: residentOwner, category: model.CategoryHire, title: "招临时工 日结", age: day,
		description: "要几个临时工，有意的打电话详谈。",
		status:      model.StatusRejected, rejectReason: "请写明工作地点和工资。",
	},
	{
		owner: neighborOwner, category: model.CategoryCooperation, title: "在家兼职 轻松日赚五百", age: 2 * day,
		description: "手机操作就能赚钱，交少量押金即可开始，名额有限。",
		status:      model.StatusRejected, rejectReason: "涉嫌刷单诈骗，不能发布。",
	},
	{
		owner: residentOwner, category: model.CategorySell, title: "43 寸液晶电视", age: 18 * day,
		description: "画面正常，带遥控器和挂架，宿舍用正合适。",
		price:       300, unit: model.PriceUnitTotal, area: "利济路", pictures: "television",
		status: model.StatusClosed,
	},
	{
		owner: productManagerOwner, category: model.CategorySurplus, title: "库存童裤 600条", age: 40 * day,
		description: "夏季纯棉短裤，90–120 码，混色装箱，整单处理。",
		price:       5, unit: model.PriceUnitPiece, area: "童装城", pictures: "shorts",
		status: model.StatusClosed,
	},
}
