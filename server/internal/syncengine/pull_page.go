package syncengine

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"adret/server/internal/store"
)

const (
	tombstonesTable = "tombstones"
	// A proposal carries its HTML, so a page ends early rather than grow to hundreds of megabytes.
	proposalsTable      = "proposals"
	maxProposalsPerPage = 25
)

// pullPage is the range of versions, from since excluded to lastVersion, that one pull returns.
type pullPage struct {
	entities      []*entitySchema
	since         int64
	lastVersion   int64
	hasMore       bool
	changedTables map[string]bool
}

// readCursor returns the epoch and the organisation's latest version.
func (e *Engine) readCursor(tx *store.Tx) (epoch uuid.UUID, version int64, err error) {
	maxima := []string{"(SELECT max(sync_version) FROM tombstones)"}
	for _, entity := range e.contract.entities {
		maxima = append(maxima, "(SELECT max(sync_version) FROM "+entity.table+")")
	}
	err = tx.QueryRow("SELECT epoch, greatest(0, "+strings.Join(maxima, ", ")+") FROM sync_epoch").Scan(&epoch, &version)
	return epoch, version, err
}

// plan finds the tables that changed, and ends the page after limit changes. It reads indexes only.
func (p *pullPage) plan(tx *store.Tx, limit int) error {
	const selectVersions = "(SELECT '%[1]s', sync_version FROM %[1]s WHERE sync_version > $1 AND %[2]s ORDER BY 2 LIMIT $2)"
	branches := []string{fmt.Sprintf(selectVersions, tombstonesTable, p.buildTombstoneFilter())}
	for _, entity := range p.entities {
		branches = append(branches, fmt.Sprintf(selectVersions, entity.table, "true"))
	}
	rows, err := tx.Query(strings.Join(branches, " UNION ALL ")+" ORDER BY 2 LIMIT $2", p.since, limit+1)
	if err != nil {
		return err
	}
	defer rows.Close()

	p.changedTables = map[string]bool{}
	var table string
	var version int64
	for changeCount, proposalCount := 0, 0; rows.Next(); changeCount++ {
		if changeCount == limit || proposalCount == maxProposalsPerPage {
			p.hasMore, p.lastVersion = true, version
			break
		}
		if err := rows.Scan(&table, &version); err != nil {
			return err
		}
		p.changedTables[table] = true
		if table == proposalsTable {
			proposalCount++
		}
	}
	return rows.Err()
}

func (p *pullPage) countRemainingRecords(tx *store.Tx) (recordCount int64, err error) {
	counts := []string{"0"}
	for _, entity := range p.entities {
		counts = append(counts, "(SELECT count(*) FROM "+entity.table+" WHERE sync_version > $1)")
	}
	err = tx.QueryRow("SELECT "+strings.Join(counts, " + "), p.lastVersion).Scan(&recordCount)
	return recordCount, err
}

// buildTombstoneFilter inlines entity names, which come from the OpenAPI document.
func (p *pullPage) buildTombstoneFilter() string {
	names := make([]string, len(p.entities))
	for index, entity := range p.entities {
		names[index] = string(entity.Name)
	}
	return "entity IN ('" + strings.Join(names, "', '") + "')"
}
