// Package local assembles a server whose only external service is PostgreSQL.
// The development entry, the tests and the benchmarks share it.
package local

import (
	"maps"

	"zhenhao/server/internal/app"
)

// defaultVariables describes the sample town and lifts the limits that a single machine would hit.
var defaultVariables = map[string]string{
	"DATABASE_URL":             "postgres://postgres@127.0.0.1:5432/zhenhao_dev",
	"APP_SECRET":               "development-secret-never-for-production",
	"TOWN_NAME":                "织里镇",
	"TOWN_LAT":                 "30.8585",
	"TOWN_LNG":                 "120.2465",
	"TOWN_AREAS":               "利济路,富民路,珍贝路,阿祥路,吴兴大道,童装城,棉布城,晟舍,轧村,漾西",
	"OPERATOR_NAME":            "镇好本地生活（开发环境）",
	"OPERATOR_CONTACT":         "operator@example.com",
	"ICP_NUMBER":               "浙ICP备00000000号",
	"AI_PROVIDER_NAME":         "本地模拟模型",
	"CODES_PER_IP_PER_DAY":     "1000000",
	"CODES_PER_DAY":            "1000000",
	"LISTING_DETAILS_PER_HOUR": "100000000",
}

// NewConfig returns the development settings with overrides, keyed by variable name, applied on top.
func NewConfig(overrides map[string]string) (app.Config, error) {
	variables := maps.Clone(defaultVariables)
	maps.Copy(variables, overrides)
	return app.ParseEnvironment[app.Config](variables)
}
