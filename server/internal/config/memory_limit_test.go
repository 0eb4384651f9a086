package config

import (
	"runtime/debug"
	"testing"

	"github.com/stretchr/testify/assert"
)

const initialMemoryLimit = 1 << 30

// applyWithVariable returns the memory limit that results when GOMEMLIMIT has value.
func applyWithVariable(t *testing.T, value string) int64 {
	t.Setenv("GOMEMLIMIT", value)
	previousLimit := debug.SetMemoryLimit(initialMemoryLimit)
	ApplyDefaultMemoryLimit()
	return debug.SetMemoryLimit(previousLimit)
}

func TestTheMemoryLimitHasADefault(t *testing.T) {
	assert.EqualValues(t, defaultMemoryLimit, applyWithVariable(t, ""))
}

func TestTheDefaultMemoryLimitYieldsToTheEnvironment(t *testing.T) {
	assert.EqualValues(t, initialMemoryLimit, applyWithVariable(t, "1GiB"))
}
