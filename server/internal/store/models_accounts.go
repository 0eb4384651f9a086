package store

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"adret/server/api"
	"adret/server/internal/clock"
)

// User is a person who has signed in. The table belongs to no organisation.
type User struct {
	ID        uuid.UUID `gorm:"primaryKey;default:gen_random_uuid()"`
	Email     string
	CreatedAt time.Time
}

// Organisation is the tenant. Its ID equals its OrgID. On insert, a zero value in a field with a
// default tag takes the column's default.
type Organisation struct {
	Record
	Name                 string
	Siren                string
	Address              *string
	Postcode             *string
	City                 *string
	Phone                *string
	Email                *string
	RgeNumber            *string
	Logo                 *string
	BuyPrice             decimal.Decimal `gorm:"default:(-)"`
	BuyPriceDate         clock.Date      `gorm:"default:(-)"`
	SellPrice            decimal.Decimal `gorm:"default:(-)"`
	SellPriceDate        clock.Date      `gorm:"default:(-)"`
	PanelWp              int             `gorm:"default:(-)"`
	SystemLossPct        float64         `gorm:"default:(-)"`
	ProposalValidityDays int             `gorm:"default:(-)"`
	DefaultContractorID  *uuid.UUID
}

// Member is a user in an organisation.
type Member struct {
	Record
	UserID uuid.UUID
	Email  string
	Role   api.Role
}

// Invitation is a pending invitation to join an organisation.
type Invitation struct {
	Record
	Email     string
	Role      api.Role
	InvitedBy uuid.UUID
	ExpiresAt time.Time
	SentAt    *time.Time
}
