// Package referencedata embeds the sheets and tables that ship with a release.
package referencedata

import (
	"crypto/sha256"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"
	"sync"

	"adret/server/api"
)

//go:embed data
var dataFiles embed.FS

// Bundle is the reference data of this release. It is shared, so callers must not modify it.
type Bundle struct {
	Data *api.ReferenceData
	// JSON is the body of GET /reference-data.
	JSON []byte
	// Checksum changes whenever Data does.
	Checksum string
}

// GetBundle returns the embedded data. It panics on a malformed file, which is a build defect.
var GetBundle = sync.OnceValue(func() *Bundle {
	bundle, err := loadBundle()
	if err != nil {
		panic(err)
	}
	return bundle
})

// loadBundle merges the keys of data/*.json, and adds each file of data/sheets as a sheet version.
func loadBundle() (*Bundle, error) {
	data := &api.ReferenceData{}
	if err := decodeFiles("data/*.json", func() any { return data }); err != nil {
		return nil, err
	}
	err := decodeFiles("data/sheets/*.json", func() any {
		data.Sheets = append(data.Sheets, api.SheetDefinition{})
		return &data.Sheets[len(data.Sheets)-1]
	})
	if err != nil {
		return nil, err
	}
	body, err := json.Marshal(data)
	if err != nil {
		return nil, fmt.Errorf("encode reference data: %w", err)
	}
	return &Bundle{Data: data, JSON: body, Checksum: fmt.Sprintf("%x", sha256.Sum256(body))}, nil
}

func decodeFiles(pattern string, getTarget func() any) error {
	paths, err := fs.Glob(dataFiles, pattern)
	if err != nil {
		return fmt.Errorf("list %s: %w", pattern, err)
	}
	for _, path := range paths {
		if err := decodeFile(path, getTarget()); err != nil {
			return fmt.Errorf("decode %s: %w", path, err)
		}
	}
	return nil
}

func decodeFile(path string, target any) error {
	file, err := dataFiles.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	decoder := json.NewDecoder(file)
	decoder.DisallowUnknownFields()
	return decoder.Decode(target)
}
