package seed

import (
	"time"

	"zhenhao/server/internal/model"
)

// The keys of the test logins among the news authors.
const (
	residentAuthor  = "resident"
	moderatorAuthor = "moderator"
)

// newsAvatarsByNickname lists the sample authors. An empty name leaves the default avatar.
var newsAvatarsByNickname = map[string]string{
	"爱逛街的小敏": "woman-curly-hair", "老吴看织里": "old-man", "裁床阿斌": "man-beard", "朵朵妈妈": "woman",
	"夜跑的阿凯": "man-curly-hair", "晟舍陈阿姨": "old-woman", "平车小芳": "", "货运老马": "",
}

type sampleComment struct {
	author, text string
	// status is approved when empty.
	status model.Status
}

type samplePost struct {
	author, text string
	age          time.Duration
	pictures     []string
	likeCount    int
	comments     []sampleComment
	// status is approved when empty.
	status       model.Status
	rejectReason string
}

var samplePosts = []samplePost{
	{
		author: "爱逛街的小敏", age: 18 * time.Minute, likeCount: 8,
		text:     "利济路夜市今晚开张啦！从五点半摆到十一点，烤红薯、关东煮、奶茶都有，下了班的姐妹快来。",
		pictures: []string{"red-paper-lantern", "oden", "bubble-tea"},
		comments: []sampleComment{
			{author: "朵朵妈妈", text: "有适合小朋友玩的吗？想带孩子去看看。"},
			{author: "爱逛街的小敏", text: "有套圈和捞金鱼，在北边路口。"},
			{author: "裁床阿斌", text: "电动车可以停在文化广场，不收钱。"},
			{author: residentAuthor, text: "红薯很甜，五块钱一个，已经吃上了。"},
			{author: "平车小芳", text: "下雨天也出摊吗？", status: model.StatusPending},
		},
	},
	{
		author: moderatorAuthor, age: 55 * time.Minute, likeCount: 5,
		text: "【停电通知】本周四 8:00—12:00，珍贝路（阿祥路至富民路段）线路检修。沿线的厂房和档口请提前安排生产，互相转告。",
		comments: []sampleComment{
			{author: "裁床阿斌", text: "收到，正好给机器做保养。"},
			{author: "晟舍陈阿姨", text: "晟舍这边不停吧？"},
		},
	},
	{
		author: "夜跑的阿凯", age: 3 * time.Hour, likeCount: 7,
		text:     "太湖边的绿道修好了，傍晚跑了五公里，晚霞真不错。周六早上六点半，有人一起吗？",
		pictures: []string{"sunset"},
		comments: []sampleComment{{author: "货运老马", text: "算我一个，就是跑得慢。"}},
	},
	{
		author: "晟舍陈阿姨", age: 6 * time.Hour, likeCount: 4,
		text:     "在晟舍菜场门口捡到一串钥匙和一个蓝色书包，已经交给菜场管理处了，是谁家孩子的快去认领。",
		pictures: []string{"key", "backpack"},
	},
	{
		author: "朵朵妈妈", age: 26 * time.Hour, likeCount: 6,
		text:     "中心公园的儿童乐园换了新滑梯，地上铺了软垫，不收门票。旁边的樱花也开了，周末可以带孩子去。",
		pictures: []string{"playground-slide", "cherry-blossom", "balloon", "kick-scooter"},
		comments: []sampleComment{{author: "平车小芳", text: "谢谢分享，这周休息就去。"}},
	},
	{
		author: "老吴看织里", age: 50 * time.Hour, likeCount: 8,
		text: "今年的春装订货会逛了一整天，说几点感受。\n一是棉麻面料明显多了，颜色以米白、浅绿为主。\n二是小单快返成了常态，" +
			"三百件起订的厂家比去年多了不少。\n三是亲子装问的人很多，现货却不多，做这块的可以留意。\n四是直播带货的档口越来越专业，" +
			"有的一天能出两千单。\n明天是最后一天，下午四点撤展，想去的抓紧。",
		pictures: []string{"dress", "t-shirt", "coat", "jeans", "shorts", "billed-cap"},
		comments: []sampleComment{{author: "裁床阿斌", text: "总结得实在，小单确实多了。"}},
	},
	{author: "货运老马", age: 75 * time.Hour, likeCount: 3, text: "吴兴大道往东的辅路在修，货车走阿祥路绕一下，能省二十分钟。"},
	{
		author: residentAuthor, age: 98 * time.Hour, likeCount: 5,
		text: "来织里三年，今天第一次自己包饺子，样子一般，味道还行。", pictures: []string{"dumpling", "cooking"},
	},
	{author: "平车小芳", age: 120 * time.Hour, likeCount: 2, text: "请问镇上哪里可以办居住证？周末上班吗？"},
	{
		author: "裁床阿斌", age: 12 * time.Minute, status: model.StatusPending,
		text: "周日下午文化广场有篮球赛，童装城队对棉布城队，欢迎来加油。", pictures: []string{"basketball"},
	},
	{author: residentAuthor, age: 2 * time.Hour, status: model.StatusPending, text: "富民路新开的面馆量很足，加面不要钱。"},
	{
		author: residentAuthor, age: 30 * time.Hour, status: model.StatusRejected,
		text: "出一辆九成新电动车，价格好商量。", rejectReason: "买卖信息请发到“二手出售”。",
	},
}
