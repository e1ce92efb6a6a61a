// Package openapi holds the types and the strict Gin server generated from openapi.yaml.
package openapi

//go:generate go run ./bundle ../../api ../../openapi.yaml
//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
