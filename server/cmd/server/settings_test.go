package main

import (
	"bytes"
	"maps"
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":         "postgres://zhenhao@127.0.0.1/zhenhao",
	"REDIS_URL":            "redis://127.0.0.1",
	"APP_SECRET":           "0123456789abcdef0123456789abcdef",
	"TOWN_NAME":            "织里镇",
	"TOWN_LAT":             "30.86",
	"TOWN_LNG":             "120.25",
	"TOWN_AREAS":           "利济路,富民路",
	"OPERATOR_NAME":        "运营方",
	"OPERATOR_CONTACT":     "operator@example.com",
	"S3_ENDPOINT":          "http://127.0.0.1:8333",
	"S3_BUCKET":            "zhenhao",
	"S3_ACCESS_KEY_ID":     "key",
	"S3_SECRET_ACCESS_KEY": "secret",
	"SMS_GATEWAY_URL":      "http://127.0.0.1:7000",
	"SMS_GATEWAY_SECRET":   "c2VjcmV0",
}

func TestOptionalServicesAreOffByDefault(t *testing.T) {
	_, dependencies, err := loadSettings(requiredVariables)

	require.NoError(t, err)
	for _, service := range []any{dependencies.Payment, dependencies.Push, dependencies.Mailer, dependencies.ChatModel, dependencies.Transcriber} {
		assert.Nil(t, service)
	}
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range requiredVariables {
		t.Run(name, func(t *testing.T) {
			variables := maps.Clone(requiredVariables)
			delete(variables, name)

			_, _, err := loadSettings(variables)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"APP_SECRET":                   "short",
		"TOWN_LAT":                     "120.25",
		"TOWN_LNG":                     "east",
		"TOWN_TIME_ZONE":               "Asia/Zhili",
		"MAP_DATUM":                    "bd09",
		"DATABASE_CONNECTIONS":         "many",
		"LOG_LEVEL":                    "loud",
		"SMS_GATEWAY_SECRET":           "not base64",
		"PAYMENT_GATEWAY_URL":          "pay.example.com",
		"AI_CHAT_BASE_URL":             "http://127.0.0.1:7001",
		"MEDIA_MAX_CONCURRENT_DECODES": "0",
		"METRICS_ADDRESS":              "127.0.0.1:8080",
	} {
		t.Run(name, func(t *testing.T) {
			variables := maps.Clone(requiredVariables)
			variables[name] = value

			_, _, err := loadSettings(variables)

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestOneErrorNamesEachFaultyVariableOnce(t *testing.T) {
	faultyVariables := map[string]string{
		"TOWN_LNG":             "east",
		"DATABASE_CONNECTIONS": "many",
		"REDIS_URL":            "",
		"APP_SECRET":           "",
		"MAP_DATUM":            "bd09",
		"SMS_GATEWAY_URL":      "sms.example.com",
		"SMS_GATEWAY_SECRET":   "not base64",
		"MAIL_FROM":            "sender",
		"MAIL_TO":              "recipient",
	}

	_, _, err := loadSettings(lo.Assign(requiredVariables, faultyVariables, map[string]string{"SMTP_HOST": "127.0.0.1"}))

	require.Error(t, err)
	namedVariables := lo.Map(strings.Split(err.Error(), "\n"), func(line string, _ int) string { return strings.Fields(line)[0] })
	assert.ElementsMatch(t, lo.Keys(faultyVariables), namedVariables)
}

func TestEveryVariableIsDocumented(t *testing.T) {
	manual, err := os.ReadFile("../../../docs/configuration.md")
	require.NoError(t, err)
	fields, err := env.GetFieldParams(&settings{})
	require.NoError(t, err)

	for _, field := range fields {
		assert.True(t, bytes.Contains(manual, []byte("`"+field.Key+"`")), "docs/configuration.md does not describe %s", field.Key)
	}
}
