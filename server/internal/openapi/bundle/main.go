// Command bundle merges the per-area OpenAPI files into one document.
//
// Usage: bundle SOURCE_DIRECTORY OUTPUT_FILE
package main

import (
	"bytes"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"

	"go.yaml.in/yaml/v3"
)

// mergeDepth is the nesting level at which a key defined twice is an error: a path's method or a component's name.
const mergeDepth = 3

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: bundle SOURCE_DIRECTORY OUTPUT_FILE")
	}
	if err := bundleFiles(os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func bundleFiles(sourceDirectory, outputFile string) error {
	paths, err := filepath.Glob(filepath.Join(sourceDirectory, "*.yaml"))
	if err != nil {
		return err
	}
	basePath := filepath.Join(sourceDirectory, "base.yaml")
	paths = append([]string{basePath}, slices.DeleteFunc(paths, func(path string) bool { return path == basePath })...)

	bundled := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range paths {
		if err := mergeFile(bundled, path); err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}
	output := bytes.NewBufferString("# Code generated from api/*.yaml by `npm run generate`. DO NOT EDIT.\n")
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundled); err != nil {
		return err
	}
	return os.WriteFile(outputFile, output.Bytes(), 0o644)
}

func mergeFile(bundled *yaml.Node, path string) error {
	source, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var document yaml.Node
	if err := yaml.Unmarshal(source, &document); err != nil {
		return err
	}
	return mergeMappings(bundled, document.Content[0], 1)
}

// mergeMappings adds the entries of source to target. A mapping node's Content alternates keys and values.
func mergeMappings(target, source *yaml.Node, depth int) error {
	for entry := range slices.Chunk(source.Content, 2) {
		key, value := entry[0], entry[1]
		existing := findValue(target, key.Value)
		switch {
		case existing == nil:
			target.Content = append(target.Content, key, value)
		case depth == mergeDepth || existing.Kind != yaml.MappingNode:
			return fmt.Errorf("line %d: %q is already defined in another file", key.Line, key.Value)
		default:
			if err := mergeMappings(existing, value, depth+1); err != nil {
				return err
			}
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for entry := range slices.Chunk(mapping.Content, 2) {
		if entry[0].Value == key {
			return entry[1]
		}
	}
	return nil
}
