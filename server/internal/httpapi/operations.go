package httpapi

import (
	"fmt"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"zhenhao/server/internal/model"
	"zhenhao/server/internal/openapi"
)

// operation holds the access rules that the OpenAPI document declares for one route.
type operation struct {
	route           *routers.Route
	ignoresToken    bool
	allowsGuests    bool
	allowsSuspended bool
	requiresTerms   bool
	requiredRole    model.Role
	isUpload        bool
}

// operationKey is a method and a Gin path pattern such as /listings/:id.
type operationKey struct {
	method string
	path   string
}

var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

// loadOperations parses the embedded document once per process.
var loadOperations = sync.OnceValues(parseOperations)

func parseOperations() (map[operationKey]operation, error) {
	document, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	operations := map[operationKey]operation{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			route := &routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: definition}
			operations[operationKey{method, ginPathReplacer.Replace(path)}] = newOperation(route)
		}
	}
	return operations, nil
}

func newOperation(route *routers.Route) operation {
	definition := route.Operation
	security := route.Spec.Security
	if definition.Security != nil {
		security = *definition.Security
	}
	isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	role, _ := definition.Extensions["x-role"].(string)
	return operation{
		route:           route,
		ignoresToken:    len(security) == 0,
		allowsGuests:    len(security) == 0 || slices.ContainsFunc(security, isAnonymous),
		allowsSuspended: route.Method == "GET" || definition.Extensions["x-allow-suspended"] == true,
		requiresTerms:   definition.Extensions["x-terms-required"] == true,
		requiredRole:    model.Role(role),
		isUpload:        definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
	}
}
