package backup

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/mail/mailtest"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

type alertFixture struct {
	t        *testing.T
	database *store.Store
	mailer   *mailtest.Recorder
	admin    store.Tenant
}

func newAlertFixture(t *testing.T) alertFixture {
	database := testdatabase.Open(t)
	return alertFixture{t, database, &mailtest.Recorder{}, testdatabase.CreateOrganisation(t, database)}
}

func (f alertFixture) reportStates(states ...api.BackupState) {
	for _, state := range states {
		require.NoError(f.t, AlertAdmins(f.t.Context(), f.database, f.mailer, state))
	}
}

func (f alertFixture) countMails(recipient store.Tenant) int {
	var member store.Member
	require.NoError(f.t, f.database.AsOwner(f.t.Context()).Take(&member, "user_id = ?", recipient.UserID).Error)
	return len(f.mailer.ListMessages(member.Email))
}

func TestALastingFailureIsMailedOnce(t *testing.T) {
	fixture := newAlertFixture(t)

	fixture.reportStates(api.BackupStateArchiveFailing, api.BackupStateArchiveFailing)

	require.Equal(t, 1, fixture.countMails(fixture.admin))
}

func TestAFailureAfterARecoveryIsMailedAgain(t *testing.T) {
	fixture := newAlertFixture(t)

	fixture.reportStates(api.BackupStateBackupOverdue, api.BackupStateHealthy, api.BackupStateBackupOverdue)

	require.Equal(t, 2, fixture.countMails(fixture.admin))
}

func TestAnUnconfiguredBackupIsNotMailed(t *testing.T) {
	fixture := newAlertFixture(t)

	fixture.reportStates(api.BackupStateNotConfigured)

	require.Zero(t, fixture.countMails(fixture.admin))
}

func TestAnEditorIsNotMailed(t *testing.T) {
	fixture := newAlertFixture(t)
	editor := testdatabase.CreateMember(t, fixture.database, fixture.admin.OrgID, api.RoleEditor)

	fixture.reportStates(api.BackupStateArchiveFailing)

	require.Zero(t, fixture.countMails(editor))
}

func TestAnUnsentAlertIsSentOnTheNextCheck(t *testing.T) {
	fixture := newAlertFixture(t)
	fixture.mailer.SetSendError(errors.New("relay is down"))
	require.Error(t, AlertAdmins(t.Context(), fixture.database, fixture.mailer, api.BackupStateArchiveFailing))

	fixture.mailer.SetSendError(nil)
	fixture.reportStates(api.BackupStateArchiveFailing)

	require.Equal(t, 1, fixture.countMails(fixture.admin))
}
