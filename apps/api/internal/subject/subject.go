// Package subject identifies the owner of a quota, a purchase or a live-update stream.
package subject

import "github.com/google/uuid"

// Key is a user or an install. The prefixes keep a guest from claiming a user's id as an install id.
type Key string

// ForInstall returns the key of a guest.
func ForInstall(installID uuid.UUID) Key {
	return Key("install:" + installID.String())
}

// ForUser returns the key of a signed-in user.
func ForUser(userID uuid.UUID) Key {
	return Key("user:" + userID.String())
}
