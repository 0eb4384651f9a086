package evaluation

import (
	"fmt"

	"github.com/google/uuid"

	"adret/server/internal/cee"
	"adret/server/internal/store"
)

type storedProject struct {
	cee.Project
	addressKey string
}

// projectChunk holds projects by id. Projects at one address are never in different chunks.
type projectChunk map[string]storedProject

const selectProjectIDs = `
SELECT DISTINCT project_id FROM operations
WHERE org_id = $1 AND ($2 OR contractor_id = ANY($3) OR sheet_code = ANY($4) OR batch_id = ANY($5))`

const selectProjectsByPostcode = `
SELECT id, postcode, address, departement, housing_type, income_bracket, is_main_residence,
  coalesce(construction_year, 0)
FROM projects
WHERE org_id = $1 AND postcode = ANY($2::text[] || ARRAY(
  SELECT DISTINCT postcode FROM projects WHERE org_id = $1 AND id = ANY($3)))`

// loadProjectChunks returns the projects in scope and those that share an address with one of them.
func loadProjectChunks(tx *store.Tx, scope Scope) ([]projectChunk, error) {
	projectIDs, err := listProjectIDs(tx, scope)
	if err != nil {
		return nil, fmt.Errorf("list projects to evaluate: %w", err)
	}
	if len(projectIDs) == 0 && len(scope.FormerAddresses) == 0 {
		return nil, nil
	}
	isAddressInScope := map[string]bool{}
	var formerPostcodes []string
	for _, address := range scope.FormerAddresses {
		isAddressInScope[cee.GetAddressKey(address.Postcode, address.Street)] = true
		formerPostcodes = append(formerPostcodes, address.Postcode)
	}
	candidates, err := loadProjectsByPostcode(tx, formerPostcodes, projectIDs)
	if err != nil {
		return nil, fmt.Errorf("load projects to evaluate: %w", err)
	}
	for _, id := range projectIDs {
		if project, exists := candidates[id.String()]; exists {
			isAddressInScope[project.addressKey] = true
		}
	}
	return splitByAddress(candidates, isAddressInScope), nil
}

func splitByAddress(candidates map[string]storedProject, isAddressInScope map[string]bool) []projectChunk {
	var chunks []projectChunk
	chunksByAddress := map[string]projectChunk{}
	for id, project := range candidates {
		if !isAddressInScope[project.addressKey] {
			continue
		}
		if chunksByAddress[project.addressKey] == nil {
			if len(chunks) == 0 || len(chunks[len(chunks)-1]) >= maxProjectsPerChunk {
				chunks = append(chunks, projectChunk{})
			}
			chunksByAddress[project.addressKey] = chunks[len(chunks)-1]
		}
		chunksByAddress[project.addressKey][id] = project
	}
	return chunks
}

func listProjectIDs(tx *store.Tx, scope Scope) ([]uuid.UUID, error) {
	if !scope.IncludesAll && len(scope.ContractorIDs)+len(scope.SheetCodes)+len(scope.BatchIDs) == 0 {
		return scope.ProjectIDs, nil
	}
	ids, err := tx.QueryIDs(selectProjectIDs, tx.OrgID, scope.IncludesAll, scope.ContractorIDs, scope.SheetCodes, scope.BatchIDs)
	return append(ids, scope.ProjectIDs...), err
}

// loadProjectsByPostcode returns, by id, the projects in postcodes and in the postcodes of projectIDs.
func loadProjectsByPostcode(tx *store.Tx, postcodes []string, projectIDs []uuid.UUID) (map[string]storedProject, error) {
	rows, err := tx.Query(selectProjectsByPostcode, tx.OrgID, postcodes, projectIDs)
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	projects := map[string]storedProject{}
	for rows.Next() {
		var id, postcode, street string
		var project cee.Project
		err := rows.Scan(&id, &postcode, &street, &project.Departement, &project.HousingType,
			&project.IncomeBracket, &project.IsMainResidence, &project.ConstructionYear)
		if err != nil {
			return nil, err
		}
		projects[id] = storedProject{Project: project, addressKey: cee.GetAddressKey(postcode, street)}
	}
	return projects, rows.Err()
}
