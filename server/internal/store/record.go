package store

import (
	"time"

	"github.com/google/uuid"
)

// Record holds the columns of every synchronised table. On insert, the database fills a zero ID
// with a random one and a zero OrgID with the transaction's organisation.
type Record struct {
	ID          uuid.UUID `gorm:"primaryKey;default:gen_random_uuid()"`
	OrgID       uuid.UUID `gorm:"default:current_org_id()"`
	SyncVersion int64     `gorm:"->"`
	CreatedAt   time.Time `gorm:"->;autoCreateTime:false"`
	UpdatedAt   time.Time `gorm:"->;autoUpdateTime:false"`
}
