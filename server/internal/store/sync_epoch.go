package store

import "gorm.io/gorm"

// ResetSyncEpoch makes every client pull everything again. Run it as the owner after a restore.
//
// It also moves the version sequence far past any version that the restore lost, so that a delete
// queued against such a version still notices newer children.
func ResetSyncEpoch(owner *gorm.DB) error {
	return owner.Exec(`
		UPDATE sync_epoch SET epoch = gen_random_uuid();
		SELECT setval('sync_versions', nextval('sync_versions') + 1000000000)`).Error
}
