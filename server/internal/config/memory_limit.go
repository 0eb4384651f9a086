package config

import (
	"os"
	"runtime/debug"
)

// defaultMemoryLimit keeps the server under 200 MB during concurrent uploads.
const defaultMemoryLimit = 112 << 20

// ApplyDefaultMemoryLimit sets the runtime's soft memory limit, unless GOMEMLIMIT has set one.
func ApplyDefaultMemoryLimit() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimit)
	}
}
