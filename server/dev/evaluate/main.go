// Command evaluate runs the server's CEE evaluator on a JSON request from standard input. The app's
// differential test compares its output with that of the TypeScript evaluator.
package main

import (
	"encoding/json"
	"log"
	"os"

	"adret/server/api"
	"adret/server/internal/cee"
	"adret/server/internal/referencedata"
)

// addressPostcode is the postcode of every address in a request.
const addressPostcode = "69003"

type request struct {
	Today     string                `json:"today"`
	OwnSheets []api.SheetDefinition `json:"ownSheets"`
	Inputs    []cee.Input           `json:"inputs"`
	Addresses []string              `json:"addresses"`
}

type response struct {
	Results     []cee.Result `json:"results"`
	AddressKeys []string     `json:"addressKeys"`
}

func main() {
	var input request
	if err := json.NewDecoder(os.Stdin).Decode(&input); err != nil {
		log.Fatalf("decode the request: %v", err)
	}
	data := cee.OverlaySheets(referencedata.GetBundle().Data, input.OwnSheets)
	var output response
	for _, operation := range input.Inputs {
		output.Results = append(output.Results, cee.Evaluate(operation, data, input.Today))
	}
	for _, address := range input.Addresses {
		output.AddressKeys = append(output.AddressKeys, cee.GetAddressKey(addressPostcode, address))
	}
	if err := json.NewEncoder(os.Stdout).Encode(output); err != nil {
		log.Fatalf("encode the response: %v", err)
	}
}
