package evaluation

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestProjectsAtOneAddressStayInOneChunk(t *testing.T) {
	const projectsPerAddress = 3
	candidates, isAddressInScope := map[string]storedProject{}, map[string]bool{}
	for index := range projectsPerAddress * maxProjectsPerChunk {
		addressKey := fmt.Sprint(index / projectsPerAddress)
		candidates[fmt.Sprint(index)] = storedProject{addressKey: addressKey}
		isAddressInScope[addressKey] = true
	}

	chunks := splitByAddress(candidates, isAddressInScope)

	require.Greater(t, len(chunks), 1)
	for _, chunk := range chunks {
		countsByAddress := map[string]int{}
		for _, project := range chunk {
			countsByAddress[project.addressKey]++
		}
		for addressKey, projectCount := range countsByAddress {
			require.Equal(t, projectsPerAddress, projectCount, addressKey)
		}
	}
}

func TestProjectsAtOtherAddressesAreLeftOut(t *testing.T) {
	candidates := map[string]storedProject{"a": {addressKey: "1"}, "b": {addressKey: "2"}}

	chunks := splitByAddress(candidates, map[string]bool{"1": true})

	require.Equal(t, []projectChunk{{"a": {addressKey: "1"}}}, chunks)
}
