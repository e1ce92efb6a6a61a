package app

import (
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/caarlos0/env/v11"
)

// ParseEnvironment fills the env-tagged struct T from variables. The error has one line for each malformed
// or missing variable. Their fields keep the default value, so that the caller can still validate the others.
func ParseEnvironment[T any](variables map[string]string) (T, error) {
	var problems []error
	wellFormed := map[string]string{}
	// The library reports a malformed value by its Go field name, so each variable is parsed alone to name it.
	for _, name := range slices.Sorted(maps.Keys(variables)) {
		_, err := env.ParseAsWithOptions[T](env.Options{Environment: map[string]string{name: variables[name]}})
		if parseError, isMalformed := errors.AsType[env.ParseError](err); isMalformed {
			problems = append(problems, fmt.Errorf("%s is not valid: %w", name, parseError.Err))
		} else {
			wellFormed[name] = variables[name]
		}
	}

	var config T
	aggregate, _ := errors.AsType[env.AggregateError](env.ParseWithOptions(&config, env.Options{Environment: wellFormed}))
	for _, err := range aggregate.Errors {
		if empty, isEmpty := errors.AsType[env.EmptyVarError](err); !isEmpty {
			problems = append(problems, err)
		} else if variables[empty.Key] == "" {
			problems = append(problems, fmt.Errorf("%s is required", empty.Key))
		}
	}
	return config, errors.Join(problems...)
}
